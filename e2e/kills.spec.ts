import { passWelcome } from '../scripts/driveApp';
import { addPhotos } from '../scripts/writeDay';
import { test } from './support/killable';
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
