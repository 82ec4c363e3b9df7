import { importArchive, passWelcome } from '../scripts/driveApp';
import { writeArchive } from '../scripts/sampleDiary/writeArchive';
import { addPhotos } from '../scripts/writeDay';
import { test } from './support/killable';
import { getStoredPhotos } from './support/storedPhotos';
import { expect } from './support/test';

const DAY = '2027-01-06';
const EDITOR = `/write/${DAY}`;
const AT = `${DAY}T21:00`;
const JOURNAL = 'draftJournal\\journal';
const TEXT = 'We left before the others woke, and the wind was kind. '.repeat(2);

const getJournal = (page) => page.evaluate((key) => localStorage[key] ?? '[]', JOURNAL);

test('after a kill, a journal that lags neither shortens a draft nor brings one back', async ({
  killable
}) => {
  test.slow();
  let page = await killable.start(EDITOR, AT);
  await passWelcome(page);
  await addPhotos(page);
  // A browser writes `localStorage` when it sees fit. To be sure of a lag, the journal is taken
  // from the middle of a sentence, reaches the disk by a clean exit, and is written no more.
  const lagging = await page.getByTestId('editor-body').evaluate((field, key) => {
    field.focus();
    document.execCommand('insertText', false, 'We left');
    return localStorage[key];
  }, JOURNAL);
  expect(lagging).toContain('We left');
  await expect.poll(() => getJournal(page)).toBe('[]');
  const freezeJournal = () =>
    page.evaluate(
      ([key, value]) => {
        localStorage[key] = value;
        Storage.prototype.setItem = (name, text) => name === key && (window.lastWritten = text);
        Storage.prototype.removeItem = () => undefined;
      },
      [JOURNAL, lagging]
    );
  await freezeJournal();
  await killable.quit();

  const startWithLag = async (path) => {
    page = await killable.start(path, AT);
    expect(await getJournal(page)).toBe(lagging);
    await freezeJournal();
    await page.getByTestId('editor-body').waitFor({ timeout: 30_000 });
  };

  await startWithLag(EDITOR);
  await page.getByTestId('editor-body').fill(TEXT);
  // The journal is emptied once the database has the text.
  await expect.poll(() => page.evaluate(() => window.lastWritten)).toBe('[]');
  await killable.kill();

  await startWithLag(EDITOR);
  await expect(page.getByTestId('editor-body')).toHaveValue(TEXT);
  await page.getByTestId('editor-complete').tap();
  await page.getByTestId('ball-arrival').waitFor();
  await killable.kill();

  await startWithLag(EDITOR);
  await expect(page.getByTestId('editor-body')).toHaveValue(TEXT);
  await expect(page.getByText('Editing. The ball stays')).toBeVisible();
  await expect(page.getByTestId('editor-photo').locator('img').last()).toBeVisible();
});

test('a kill as writing is set aside, brought back or erased leaves the old state or the new', async ({
  killable
}, testInfo) => {
  test.slow();
  const [own, other] = ['own.zip', 'other.zip'].map((name) => testInfo.outputPath(name));
  await writeArchive(own, { days: [{ date: DAY, ball: 7, body: TEXT }] });
  await writeArchive(other, { days: [{ date: DAY, ball: 9, body: 'Other writing' }] });
  let page = await killable.start('/settings', AT);
  await passWelcome(page);
  await importArchive(page, own);
  await killable.quit();
  page = await killable.start('/', AT);

  const tap = async (...testIDs) => {
    for (const testID of testIDs) await page.getByTestId(testID).first().tap();
  };
  /** The day's ball, or that it has none, and then the reason of each row in Recently removed. */
  const getState = async () => {
    const slot = await page.getByTestId(`slot-${DAY}`).getAttribute('aria-label');
    await tap('tab-Settings', 'settings-removed');
    const rows = page.getByTestId('removed-row');
    await rows.or(page.getByText('Recently removed is empty')).first().waitFor();
    const reasons = (await rows.allInnerTexts())
      .join()
      .match(/Deleted|Discarded|Removed|Set aside/g);
    return [slot.match(/ball \d+$|empty$/)[0], ...(reasons ?? []).sort()].join();
  };
  let before = 'ball 7';
  /** Kills the browser during the write, and then later each time until the write has held. */
  const killDuring = async (path, write, after) => {
    for (let delay = 40; before !== after; delay *= 20) {
      await page.goto(path);
      await write();
      await page.waitForTimeout(delay);
      await killable.kill();
      page = await killable.start('/', AT);
      const state = await getState();
      expect([before, after]).toContain(state);
      before = state;
    }
  };

  await killDuring(
    `/read/${DAY}`,
    () => tap('reader-menu', 'reader-delete', 'delete-confirm'),
    'empty,Deleted'
  );
  await killDuring('/removed', () => tap('removed-row', 'removed-restore'), 'ball 7');
  const wipe = async () => {
    await expect(page.getByTestId('editor-body')).toHaveValue(TEXT);
    await page.getByTestId('editor-body').fill('x');
  };
  await killDuring(EDITOR, wipe, 'ball 7,Removed');
  await killDuring(
    EDITOR,
    () => tap('editor-discard', 'editor-agree'),
    'ball 7,Discarded,Discarded'
  );
  const keep = async () => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('settings-import')]);
    await chooser.setFiles(other);
    await tap('import-keep');
  };
  await killDuring('/settings', keep, 'ball 7,Discarded,Discarded,Set aside');
  const erase = async () => {
    await page.getByTestId('removed-row').filter({ hasText: 'Set aside' }).tap();
    await tap('removed-erase', 'removed-erase-confirm');
  };
  await killDuring('/removed', erase, 'ball 7,Discarded,Discarded');

  await expect.poll(async () => (await getStoredPhotos(page)).size).toBe(1);
  await page.goto(EDITOR);
  await expect(page.getByTestId('editor-body')).toHaveValue(TEXT);
});
