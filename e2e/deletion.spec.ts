import { getStoredPhotos } from './support/storedPhotos';
import { expect, test } from './support/test';

const NOW = '2027-01-06T21:00';
const OLD_DAY = '2026-12-29';

const getCentre = async (locator) => {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

const countPhotos = async (page) => (await getStoredPhotos(page)).size;

const deleteDay = async (page) => {
  await page.getByTestId('reader-menu').click();
  await page.getByTestId('reader-delete').click();
  await page.getByTestId('delete-confirm').click();
};

test('a double tap deletes nothing and undoes nothing, and Undo brings back a locked day’s envelope', async ({
  app,
  page,
  fingers
}) => {
  const dates = [
    '2026-12-27',
    '2026-12-28',
    OLD_DAY,
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02'
  ];
  const days = dates.map((date, index) => ({ date, ball: index + 1 }));
  await app.launch({ at: NOW, diary: { days }, path: `/read/${OLD_DAY}` });

  await page.getByTestId('reader-menu').click();
  await fingers.doubleTap(await getCentre(page.getByTestId('reader-delete')));
  await expect(page.getByRole('heading', { name: 'Delete Tuesday, Dec 29, 2026?' })).toBeVisible();
  await expect(page.getByText(/ball 3 will go/)).toBeVisible();
  await expect(page.getByTestId('delete-undo')).toHaveCount(0);

  await fingers.doubleTap(await getCentre(page.getByTestId('delete-confirm')));
  await expect(page).toHaveURL(/read\/2026-12-30/);
  await expect(page.getByText('Deleted Tuesday, Dec 29, 2026')).toBeVisible();

  await page.getByTestId('delete-undo').click();
  await expect(page).toHaveURL(new RegExp(`read/${OLD_DAY}`));
  await expect(
    page.getByTestId(`reader-photo-${OLD_DAY}-0`).locator('img').last()
  ).not.toHaveJSProperty('naturalWidth', 0);
  await page.goto('/envelope/2026-12-27');
  await expect(
    page.getByTestId('envelope-open').or(page.getByTestId('receipt-main'))
  ).toBeVisible();
});

test('with storage full a day is deleted, brought back and erased', async ({
  app,
  page,
  server
}) => {
  const date = '2027-01-05';
  await app.launch({ at: NOW, diary: { days: [{ date, ball: 7, photos: [{}, {}] }] } });
  const slot = page.getByTestId(`slot-${date}`);
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const folder = await navigator.storage.getDirectory();
        const handle = await folder.getFileHandle('spare-room').catch(() => null);
        return (await handle?.getFile())?.size;
      })
    )
    .toBeGreaterThan(0);
  const session = await page.context().newCDPSession(page);
  const fillStorage = async () => {
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin: server.url });
    await session.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: usage });
  };
  await fillStorage();

  await slot.click();
  await deleteDay(page);
  await expect(slot).toHaveAccessibleName(/backfillable$/);
  await fillStorage();
  await page.getByTestId('delete-undo').click();
  await expect(slot).toHaveAccessibleName(/ball 7$/);

  await slot.click();
  await deleteDay(page);
  await page.getByTestId('delete-dismiss').click();
  await page.goto('/removed');
  await page.getByTestId('removed-row').click();
  await expect(page.getByTestId('removed-photo').locator('img').first()).toBeInViewport({
    ratio: 1
  });
  await page.getByTestId('removed-erase').click();
  await page.getByTestId('removed-erase-confirm').click();
  await expect(page.getByText('Recently removed is empty.')).toBeVisible();
  await expect.poll(() => countPhotos(page)).toBe(0);
});

test('deleting a day that was found from another week’s reader rests on that week', async ({
  app,
  page
}) => {
  const days = [{ date: '2026-12-08' }, { date: '2027-01-05' }];
  await app.launch({ at: '2027-01-06T12:00', diary: { days }, path: '/read/2026-12-08' });
  for (const testID of ['reader-date', 'find-month-2027-01']) await page.getByTestId(testID).tap();
  const header = page.getByTestId('reader-header').last();
  await expect(header).toContainText('Jan 5');
  for (const testID of ['reader-menu', 'reader-delete', 'delete-confirm'])
    await page.getByTestId(testID).last().tap();

  await page.getByTestId('delete-undo').waitFor();
  await expect(page.getByTestId('reader-header')).toContainText(['Dec 8', 'Dec 8']);
});
