import AxeBuilder from '@axe-core/playwright';

import { createTourDiary, takeTour, TOUR_TIME } from '../scripts/tour';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const findFaults = async (page, name) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 240)}`));
};

/** Latin words that are shown or read out, but for units and the names of the app and its export. */
const findEnglish = async (page, name) => {
  const texts = await page.evaluate(() => [
    document.body.innerText,
    ...[
      'aria-label',
      'aria-valuetext',
      'aria-roledescription',
      'placeholder',
      'alt',
      'title'
    ].flatMap((key) =>
      [...document.querySelectorAll(`[${key}]`)].map((each) => each.getAttribute(key))
    )
  ]);
  const words = texts
    .join(' ')
    .replace(/Lucky Diary|lucky-diary-\S+\.zip|\d ?(km|[KMG]B)/gi, '')
    .match(/[a-z]{2,}/gi);
  return (words ?? []).map((word) => `${name}: ${word}`);
};

const withKoreanWriting = ({ days, ...diary }) => ({
  ...diary,
  days: days.map(({ photos, ...day }) => ({
    ...day,
    body: '바람이 좋았다.\n오래 기억하고 싶은 하루.',
    photos: photos.map((photo) => ({ ...photo, caption: '집으로 가는 길' }))
  }))
});

const TOURS = [
  { theme: 'retail', locale: 'ko-KR', checks: [findFaults, findEnglish] },
  { theme: 'night', locale: 'en-US', checks: [findFaults] },
  { theme: 'grid', locale: 'en-US', checks: [findFaults] }
];

for (const { theme, locale, checks } of TOURS) {
  test.describe(`${theme}, ${locale}`, () => {
    test.use({ locale });

    test('a tour of every screen keeps to its language, and axe finds nothing serious', async ({
      app,
      page
    }) => {
      test.slow();
      const faults = [];
      const inspect = async (name) => {
        for (const check of checks) faults.push(...(await check(page, name)));
      };
      await page.goto('/');
      for (const step of ['welcome-accept', 'reminder-skip']) {
        await page.getByTestId(step).waitFor();
        await inspect(step);
        await page.getByTestId(step).click();
      }
      await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
      await page.evaluate(() => localStorage.clear());
      await app.launch({ at: TOUR_TIME, diary: withKoreanWriting(createTourDiary(theme, 0)) });

      await takeTour(page, inspect);

      expect(faults).toEqual([]);
    });
  });
}
