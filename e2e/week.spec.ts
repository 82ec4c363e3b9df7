import { writeDay } from '../scripts/writeDay';
import { getPoint } from './support/getPoint';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install shows seven slots without a ball', async ({
  app,
  page,
  fingers
}) => {
  await app.setTime('2027-01-06T16:30');
  await page.goto('/');
  await expect(page.getByText('1336')).toBeVisible();
  // The second half of a double tap must not answer the question that comes next.
  await fingers.doubleTap(await getPoint(page.getByTestId('welcome-accept')));
  await getPoint(page.getByTestId('reminder-enable'));
  await page.getByTestId('reminder-skip').tap();

  await expect(page.getByTestId(/^slot-/)).toHaveCount(7);
  await expect(page.getByTestId('slot-2027-01-04')).toHaveAccessibleName(/backfillable$/);
  await expect(page.getByTestId('slot-2027-01-06')).toHaveAccessibleName(/empty$/);
  await expect(page.getByTestId('slot-2027-01-07')).toHaveAccessibleName(/locked$/);
  await expect(page.getByTestId('ball')).toHaveCount(0);
  await expect(page.getByText('Envelope in 3 d 4 h')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId(/^slot-/)).toHaveCount(7);
});

test('acceptance check 4: on Saturday an empty Tuesday is locked and says why', async ({
  app,
  page
}) => {
  await app.launch({ at: '2027-01-08T23:58' });
  const tuesday = page.getByTestId('slot-2027-01-05');
  await expect(tuesday).toHaveAccessibleName(/backfillable$/);

  await app.setTime('2027-01-09T00:00');
  await expect(tuesday).toHaveAccessibleName(/locked$/);
  await tuesday.tap();
  await expect(page.getByRole('alert')).toContainText('Tuesday is locked');
  await expect(page.getByText('No line this week')).toBeVisible();
});

test('acceptance check 5: at 320 points and 200% text, the seventh day and 21:00 bring the envelope', async ({
  app,
  page
}) => {
  const days = [26, 24, 3, 11, 38, 43].map((ball, index) => ({
    date: `2027-01-0${3 + index}`,
    body: 'A day with more to say than two lines can hold. '.repeat(3),
    ball
  }));
  // What a 390×844 phone leaves between its status bar and its home bar.
  await page.setViewportSize({ width: 390, height: 763 });
  await app.launch({ at: '2027-01-09T19:00', diary: { days } });
  await expect(page.getByTestId('slot-2027-01-09')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  const bonus = await writeDay(page, '2027-01-09');
  await expect(page.getByTestId('week-status')).toContainText('Sales close today at 20:00');

  await app.setTime('2027-01-09T21:00');
  await page.getByTestId('week-envelope').tap();
  await page.getByTestId('envelope-open').tap();
  const getBalls = (testID) => page.getByTestId(testID).getByTestId('ball');
  await expect(getBalls('receipt-main')).toHaveText(['3', '11', '24', '26', '38', '43']);
  await expect(getBalls('receipt-bonus')).toHaveText(String(bonus));
});

test('a malformed address leads home', async ({ app, page }) => {
  await app.launch();
  for (const path of [
    '/write/2027-02-30',
    '/read/x',
    '/envelope/2027-01-04',
    '/result/2002-11-24',
    '/nowhere'
  ]) {
    await page.goto(path);
    await expect(page.getByTestId(/^slot-/).first()).toBeVisible();
  }
});

test('a second tab says that the diary is open elsewhere, until the first closes', async ({
  app,
  page,
  context
}) => {
  await app.launch();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).tap();
  await expect(second.getByTestId(/^slot-/)).toHaveCount(7);
});
