import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { launcher, setAppIcon } from '@howincodes/expo-dynamic-app-icon';
import { act, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { getFontFamily } from '@/lib/constants/fonts';
import { saveSetting } from '@/storage/settingsStorage';

import { seedEntry } from '../support/diary';
import { phone } from '../support/phone';
import { press, renderApp, setAppState } from '../support/renderApp';

const NIGHT_TITLE = { color: '#ECE6D8', fontFamily: getFontFamily('GowunBatangBold') };

const findTitle = () => screen.findByRole('heading', { name: 'Settings' });

test('acceptance check 12: night changes the colours, fonts and app icon at once', async () => {
  const app = await renderApp({ path: 'settings' });
  expect(await findTitle()).toHaveStyle({ color: '#2B2118', fontFamily: getFontFamily('DoHyeon') });
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');

  await press('theme-night');

  expect(await findTitle()).toHaveStyle(NIGHT_TITLE);
  expect(screen.getByTestId('theme-night')).toBeChecked();
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  await waitFor(() => expect(setAppIcon).toHaveBeenLastCalledWith('night', false));

  await app.restart('settings');
  expect(await findTitle()).toHaveStyle(NIGHT_TITLE);
  launcher.leaveApp();
  expect(launcher.icon).toBe('night');
  expect(launcher.alerts).toBeLessThanOrEqual(1);
});

test('the icon follows a theme that an import sets, and a refusal is shown and retried', async () => {
  await renderApp({ path: 'settings' });
  await findTitle();
  launcher.isRefusing = true;
  await act(async () => saveSetting('theme', 'grid'));
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not change the app icon/);

  launcher.isRefusing = false;
  await setAppState('active');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  launcher.leaveApp();
  expect(launcher.icon).toBe('grid');
});

test('a diary copied to a new phone without some photos opens, and brings its icon', async () => {
  await renderApp({
    seed: async (services) => {
      saveSetting('theme', 'night');
      const { photos } = await seedEntry(services, '2027-01-05', { photos: [{}, {}] });
      rmSync(join(phone.root, 'documents', photos[0].fileUri));
    }
  });

  await press('slot-2027-01-05');

  expect(await screen.findByTestId('reader-menu')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  launcher.leaveApp();
  expect(launcher.icon).toBe('night');
});
