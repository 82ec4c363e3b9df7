import { launcher } from '@howincodes/expo-dynamic-app-icon';

import { appIcon } from '@/device/appIcon/appIcon';

test.each([
  [['night'], 'night'],
  [['night', 'grid'], 'grid'],
  [['night', 'retail'], 'DEFAULT']
])('after quick changes to %j the home screen shows %s', async (themes, icon) => {
  await Promise.all(themes.map(appIcon.show));
  launcher.leaveApp();

  expect(launcher.icon).toBe(icon);
});

test('asking for the icon that is showing raises no alert', async () => {
  await appIcon.show('retail');
  launcher.icon = 'grid';
  await appIcon.show('grid');

  expect(launcher.alerts).toBe(0);
});

test('a refusal, which the library only returns, is a failure', async () => {
  launcher.isRefusing = true;

  await expect(appIcon.show('night')).rejects.toThrow();
});
