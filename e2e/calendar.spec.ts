import { expect, test } from './support/test';

const HARBOUR = { lat: -16.8, lng: 179.9 };
const diary = {
  days: [
    { date: '2026-11-20' },
    { date: '2026-12-15', ball: 33, photos: [HARBOUR, { lat: -16.7, lng: -179.8 }, HARBOUR] }
  ]
};

test('the calendar turns by swipe, by drag and by button, and opens a day', async ({
  app,
  page,
  fingers
}) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: '/calendar' });
  const period = page.getByTestId('calendar-period');
  const day = (date) => page.getByTestId(`calendar-day-${date}`);
  await expect(day('2027-01-06')).toBeInViewport({ ratio: 1 });

  await fingers.drag([40, 300], [340, 300]);
  await expect(period).toHaveText('December 2026');
  await expect(day('2026-12-15').locator('img')).toBeInViewport({ ratio: 1 });

  // A mouse that lets go over the day on which it started must not open that day.
  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 8 });
  await page.mouse.up();
  await expect(period).toHaveText('January 2027');
  await page.getByTestId('calendar-previous').tap();
  await expect(day('2026-12-15')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toHaveCount(0);

  await day('2026-12-15').tap();
  await expect(page).toHaveURL('/read/2026-12-15');
  await page.goBack();
  await page.getByTestId('calendar-view-week').tap();
  await expect(period).toHaveText('Dec 13 – Dec 19, 2026');
  await page.getByTestId('calendar-view-month').tap();
  await page.getByTestId('calendar-today').tap();

  await page.setViewportSize({ width: 375, height: 667 });
  await day('2027-01-02').tap();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await day('2027-01-04').tap();
  await expect(page).toHaveURL('/write/2027-01-04');
});

test('an arrow counts straight after a flick, and the calendar follows the reader', async ({
  app,
  page,
  fingers
}) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: '/calendar' });
  const period = page.getByTestId('calendar-period');
  const { x, y } = await page.getByTestId('calendar-previous').boundingBox();
  await fingers.flick([60, 300], [260, 300]);
  await fingers.tap([x + 22, y + 22]);
  await expect(period).toHaveText('November 2026');
  const day = page.getByTestId('calendar-day-2026-11-20');
  await expect(day).toBeInViewport({ ratio: 1 });

  await day.tap();
  await page.getByTestId('reader-menu').waitFor();
  await expect(async () => {
    await page.keyboard.press('ArrowRight');
    await expect(page.getByTestId('reader-date')).toContainText('Dec 15', { timeout: 1000 });
  }).toPass();
  await page.goBack();
  await expect(page.getByTestId('calendar-day-2026-12-15')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('calendar-view-week').tap();
  await expect(period).toHaveText('Dec 13 – Dec 19, 2026');
});

test('pins across the date line fit the plot, and each photo can be reached', async ({
  app,
  page
}) => {
  await app.launch({ at: '2027-01-06T12:00', diary, path: '/map/2026-12-15' });
  const photo = (index) => page.getByTestId(`map-photo-2026-12-15-${index}`).locator('img');
  const [harbour, island] = [0, 1].map((index) => page.getByTestId('map-pin').nth(index));
  await expect(harbour).toBeInViewport({ ratio: 1 });
  await expect(island).toBeInViewport({ ratio: 1 });
  expect((await harbour.boundingBox()).x).toBeLessThan((await island.boundingBox()).x);
  await expect(page.getByText('10 km')).toBeVisible();

  await harbour.tap();
  await expect(photo(2)).toBeVisible();
  await page.getByTestId('map-row').nth(1).tap();
  await expect(photo(1)).toBeVisible();
});
