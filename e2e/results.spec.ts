import { getWeekDates } from '@/utils/dateUtils';

import { expect, test } from './support/test';

const WEEK = '2027-01-03';
const BALLS = [7, 34, 28, 18, 3, 41, 12];
const AFTER = '2027-01-10T10:00';
const diary = { days: getWeekDates(WEEK).map((date, index) => ({ date, ball: BALLS[index] })) };

const logPurchase = async (page, spent, won) => {
  await page.getByTestId('purchase-spent').fill(spent);
  await page.getByTestId('purchase-won').fill(won);
  await page.getByTestId('purchase-save').tap();
  await expect(page.getByTestId('purchase-save')).toHaveCount(0);
};

test('acceptance check 6: five matches and the bonus are 2nd, labelled by weekday', async ({
  app,
  page
}) => {
  await app.launch({ at: AFTER, diary, path: `/result/${WEEK}` });
  await expect(page.getByTestId('result-draw')).toHaveValue('1258');
  await page.getByTestId('result-number-0').tap();
  await page.keyboard.type('3403457 182841\n');

  await expect(page.getByTestId('result-rank')).toHaveText('2nd prize');
  await expect(page.getByTestId('result-yours').getByTestId('result-match')).toContainText([
    '3Thu',
    '7Sun',
    '18Wed',
    '28Tue',
    '34Mon'
  ]);
  await expect(page.getByTestId('result-yours').getByTestId('result-bonus-match')).toHaveText(
    '41Fri'
  );

  // Correcting one number leaves its neighbour alone.
  await page.getByTestId('result-correct').tap();
  await page.getByTestId('result-number-1').tap();
  await page.waitForFunction(() => getSelection().toString() === '7');
  await page.keyboard.type('12');
  await page.keyboard.press('Backspace');
  await expect(page.getByTestId('result-number-1')).toHaveValue('1');
  await expect(page.getByTestId('result-number-2')).toHaveValue('18');

  // A whole line that is typed over it runs on from box to box.
  await page.getByTestId('result-number-0').tap();
  await page.waitForFunction(() => getSelection().toString() === '3');
  await page.keyboard.type('011122334405069', { delay: 20 });
  expect(
    await page
      .getByTestId(/^result-(number-|bonus$)/)
      .evaluateAll((all) => all.map((box) => (box as HTMLInputElement).value))
  ).toEqual(['01', '11', '22', '33', '44', '05', '06']);
  await page.getByTestId('result-cancel').tap();
  await page.getByTestId('form-discard').tap();

  // The record prize passes 32 bits on its way through the browser's SQLite.
  await page.getByTestId('result-purchase').tap();
  await logPurchase(page, '1000원', '40,722,959,400');
  await page.goto('/stats');
  await expect(page.getByTestId('stats-net')).toHaveText('₩40,722,958,400');
  await expect(page.getByRole('img', { name: 'Jan 9, 2027: 5 matches' })).toBeVisible();
});

test('acceptance check 7: a duplicate is refused, and nothing is saved', async ({ app, page }) => {
  await app.launch({ at: AFTER, diary, path: `/result/${WEEK}` });
  await page.getByTestId('result-number-0').fill('3, 7, 7, 28, 34, 45 + 41');
  await page.getByTestId('result-save').tap();
  await expect(page.getByRole('alert')).toHaveText(/7 is there twice/);

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByTestId('form-discard').tap();
  await page.getByTestId('tab-Stats').tap();
  await expect(page.getByText("Check a week's result to see stats")).toBeVisible();
});

test('acceptance check 8: ₩5,000 spent and nothing won on two weeks is a net of −₩10,000', async ({
  app,
  page
}) => {
  await app.launch({ at: AFTER, path: '/calendar' });
  await page.getByTestId('calendar-view-week').tap();
  for (const spent of ['5000', '５，０００']) {
    await page.getByTestId('calendar-previous').tap();
    await page.getByTestId('calendar-purchase').tap();
    await logPurchase(page, spent, '0');
  }

  await page.getByTestId('tab-Stats').tap();
  await expect(page.getByTestId('stats-net')).toHaveText('−₩10,000');
});

test('a pin joins the nearest, and a tapped pin’s row comes into view', async ({ app, page }) => {
  const photos = [
    [37.751875, -119.5220633],
    [37.746765, -119.5298833],
    [37.746375, -119.5308833],
    [37.7461017, -119.5330583],
    [37.7460833, -119.533095],
    [37.7219733, -119.538485]
  ].map(([lat, lng], index) => ({ lat, lng, caption: `Stop ${index + 1}` }));
  await app.launch({ at: AFTER, diary: { days: [{ date: WEEK, photos }] }, path: `/map/${WEEK}` });
  await expect(page.getByLabel('Pin of photos 2, 3, 4, 5')).toBeVisible();
  const lastRow = page.getByText('18:00 · Stop 6');
  await expect(lastRow).not.toBeInViewport();

  await page.getByLabel('Pin of photo 6').tap();
  await expect(lastRow).toBeInViewport({ ratio: 1 });

  await page.goto(`/map/${WEEK}?photoId=${WEEK}-5`);
  await expect(lastRow).toBeInViewport({ ratio: 1 });
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('from the six numbers to a fifth prize, with no typing lost to a pull', async ({
    app,
    page,
    fingers
  }) => {
    const draws = [{ weekId: WEEK, winning: [3, 7, 11, 28, 44, 45], winningBonus: 41 }];
    await app.launch({ at: AFTER, diary: { ...diary, draws }, path: `/numbers/${WEEK}` });
    await expect(page.getByTestId('numbers-mark')).toHaveText(['3', '7', '18', '28', '34', '41']);
    await page.getByTestId('numbers-purchase').tap();

    await page.getByTestId('purchase-tickets').tap();
    await page.keyboard.type('12');
    await expect(page.getByTestId('purchase-bought')).toBeChecked();
    const { x, y } = await page.getByTestId('sheet-grabber').last().boundingBox();
    await fingers.drag([x + 100, y + 10], [x + 100, y + 600]);
    await page.getByTestId('form-stay').tap();
    await expect(page.getByTestId('purchase-spent')).toBeInViewport();
    await expect(page.getByTestId('purchase-spent')).toHaveValue('12000');

    await page.getByTestId('purchase-suggestion').tap();
    await page.getByTestId('purchase-save').tap();
    await expect(page.getByTestId('numbers-logged')).toHaveText(
      '12게임 · 12,000원 · 당첨금 5,000원'
    );

    await page.goto(`/result/${WEEK}`);
    await expect(page.getByTestId('result-rank')).toHaveText('5등');
    await expect(page.getByTestId('result-score')).toHaveText('3개 일치 · 한 게임에 5,000원');
    await page.getByTestId('result-day-2027-01-05').tap();
    await expect(page.getByTestId('reader-photo-2027-01-05-0')).toBeInViewport();
  });
});
