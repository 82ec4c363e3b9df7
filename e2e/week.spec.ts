import { passWelcome } from '../scripts/driveApp';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install shows seven slots without a ball', async ({
  app,
  page
}) => {
  await app.setTime('2027-01-06T16:30');
  await page.goto('/');
  await expect(page.getByText('1336')).toBeVisible();
  await passWelcome(page);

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

test('a malformed address leads home', async ({ app, page }) => {
  await app.launch();
  for (const path of ['/write/2027-02-30', '/read/x', '/envelope/2027-01-04', '/nowhere']) {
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
