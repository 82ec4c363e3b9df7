import { loadAsync } from 'expo-font';

import { fonts } from '@/device/fonts/fonts';
import { BALL_FONT, ICON_FONT } from '@/lib/constants/fonts';
import { THEMES } from '@/lib/constants/themes';

test("every theme's fonts are loaded at launch, so that a change of theme finds them", async () => {
  await fonts.load([BALL_FONT]);

  const used = Object.values(THEMES).flatMap((theme) => Object.values(theme.fonts));
  expect(new Set(Object.keys(loadAsync.mock.lastCall[0]))).toEqual(
    new Set([...used, BALL_FONT, ICON_FONT])
  );
});

test('a font that will not load is a failure', async () => {
  loadAsync.mockRejectedValueOnce(new Error('Font registration was unsuccessful'));

  await expect(fonts.load([BALL_FONT])).rejects.toThrow('unsuccessful');
});
