import { getWeekDates } from '@/utils/dateUtils';

import { expect, test } from './support/test';

const WEEK = '2027-01-03';
const BALLS = [7, 34, 28, 18, 3, 41, 12];
const AFTER = '2027-01-10T10:00';
const diary = { days: getWeekDates(WEEK).map((date, index) => ({ date, ball: BALLS[index] })) };

const logPurchase = async (page, spent, won) => {
  await page.getByTestId('purchase-bought').tap();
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
    '34Mon',
    '41FriBonus'
  ]);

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
    await page.getByTestId('calendar-purchase').tap();
    await logPurchase(page, spent, '0');
    await page.getByTestId('calendar-previous').tap();
  }

  await page.getByTestId('tab-Stats').tap();
  await expect(page.getByTestId('stats-net')).toHaveText('−₩10,000');
});
