import { createSampleDiary } from '../scripts/sampleDiary/createSampleDiary';
import { expect, test } from './support/test';

const getCentre = async (locator) => {
  // A trial waits until the sheet has stopped sliding.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

test.beforeEach(async ({ app }) => {
  const diary = createSampleDiary({ days: 1, lastDate: '2027-01-05', seed: 1, fullSizeDays: 0 });
  await app.launch({ at: '2027-01-06T21:00', diary, path: '/read/2027-01-05' });
});

test('a menu closes by a pull, a tap outside or Escape, and springs back from a short pull', async ({
  page,
  fingers
}) => {
  const grabber = page.getByTestId('sheet-grabber');
  const open = async () => {
    await page.getByTestId('reader-menu').tap();
    await expect(page.getByTestId('reader-delete')).toBeInViewport({ ratio: 1 });
    return getCentre(grabber);
  };

  const [x, y] = await open();
  await fingers.drag([x, y], [x, y + 40]);
  await expect.poll(async () => (await getCentre(grabber))[1]).toBeLessThanOrEqual(y);
  await fingers.drag(await getCentre(grabber), [x, 830]);
  await expect(grabber).toBeHidden();

  await open();
  await fingers.tap([60, 30]);
  await expect(grabber).toBeHidden();
  await expect(page.getByTestId('reader-menu')).toBeVisible();

  await open();
  await page.keyboard.press('Escape');
  await expect(grabber).toBeHidden();
  await expect(page.getByTestId('reader-menu')).toBeVisible();
});

test('a sheet stays up through a double tap on its button, and a turn of the phone', async ({
  page,
  fingers
}) => {
  await fingers.doubleTap(await getCentre(page.getByTestId('reader-menu')));

  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await getCentre(page.getByTestId('sheet-grabber'));
  // Lower than the menu is tall.
  await page.setViewportSize({ width: 640, height: 280 });
  await expect(page.getByTestId('reader-dark')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  const map = page.getByTestId('reader-map');
  await expect.poll(async () => (await getCentre(map))[1]).toBeGreaterThan(760);
  await map.tap();
  await expect(page).toHaveURL(/\/map\//);
});

test('Escape closes a sheet that is a screen, and not the reader beneath it', async ({ page }) => {
  await page.getByTestId('reader-date').tap();
  await page.getByTestId('find-field').tap();

  await page.keyboard.press('Escape');

  await expect(page.getByTestId('find-field')).toBeHidden();
  await expect(page).toHaveURL(/\/read\//);
});
