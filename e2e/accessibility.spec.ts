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

test('axe finds nothing serious at first launch', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('welcome-accept').waitFor();
  expect(await findFaults(page, 'disclaimer')).toEqual([]);
  await page.getByTestId('welcome-accept').click();
  await page.getByTestId('reminder-skip').waitFor();
  expect(await findFaults(page, 'reminder')).toEqual([]);
});

for (const theme of ['retail', 'night', 'grid']) {
  test(`a tour of every screen in ${theme} stays on its own origin, and axe finds nothing serious`, async ({
    app,
    page
  }) => {
    test.slow();
    await app.launch({ at: TOUR_TIME, diary: createTourDiary(theme, 0) });
    const faults = [];

    await takeTour(page, async (name) => void faults.push(...(await findFaults(page, name))));

    expect(faults).toEqual([]);
  });
}
