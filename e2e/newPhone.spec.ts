import { importArchive, passWelcome } from '../scripts/driveApp';
import { writeArchive } from '../scripts/sampleDiary/writeArchive';
import { test } from './support/killable';
import { expect } from './support/test';

const NOW = '2027-01-06T21:00';
const FIXTURE = 'tests/fixtures/version-1/archive.zip';

const choose = async (page, testID, path) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(testID).click()
  ]);
  await chooser.setFiles(path);
};

test('a first launch restores, an older export spares today, and only a download counts', async ({
  app,
  page
}, testInfo) => {
  const today = testInfo.outputPath('today.zip');
  await writeArchive(today, { days: [{ date: '2027-01-06', ball: 9 }] });
  await app.setTime(NOW);
  await page.goto('/settings');
  await choose(page, 'welcome-restore', today);
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-done').click();
  await passWelcome(page);

  await choose(page, 'settings-import', FIXTURE);
  await page.getByTestId('import-cancel').click();
  await expect(page.getByTestId('import-cancelled')).toHaveText(/nothing changed/);

  await choose(page, 'settings-import', FIXTURE);
  await expect(page.getByTestId('import-added')).toContainText('Dec 27, 2026');
  await page.getByTestId('import-keep').click();
  await expect(page.getByText('Diary imported')).toBeVisible();
  await page.getByTestId('import-done').click();
  const lastExport = page.getByTestId('last-export');
  await expect(lastExport).toContainText('Last export: Jan 6, 2027');

  await page.getByTestId('settings-export').click();
  await page.getByTestId('export-close').click();
  await expect(lastExport).toContainText('Last export: Jan 6, 2027');

  await page.getByTestId('settings-export').click();
  await page.getByTestId('export-download').click({ trial: true });
  await page.touchscreen.tap(195, 60);
  await page.keyboard.press('Escape');
  await Promise.all([page.waitForEvent('download'), page.getByTestId('export-download').click()]);
  await page.getByTestId('export-close').click();
  await expect(lastExport).toContainText('download started on Jan 6, 2027No day written');

  await page.getByTestId('tab-ThisWeek').click();
  await expect(page.getByTestId('slot-2027-01-04')).toHaveAccessibleName(/ball 45$/);
  await expect(page.getByTestId('slot-2027-01-06')).toHaveAccessibleName(/ball 9$/);
});

test('an imported theme outlives a kill, and does not overrule a later choice', async ({
  killable
}) => {
  test.slow();
  let page = await killable.start('/settings', NOW);
  await passWelcome(page);
  await killable.quit();

  page = await killable.start('/settings', NOW);
  // To be sure that the settings lag, as they do for seconds, they are not written at all.
  await page.getByTestId('settings-import').waitFor();
  await page.evaluate(() => void (Storage.prototype.setItem = () => undefined));
  await importArchive(page, FIXTURE);
  await killable.kill();

  page = await killable.start('/settings', NOW);
  await expect(page.getByTestId('theme-night')).toBeChecked();
  await page.getByTestId('theme-grid').click();
  await page.reload();
  await expect(page.getByTestId('theme-grid')).toBeChecked();
});
