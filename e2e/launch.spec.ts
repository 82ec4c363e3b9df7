import { readFileSync } from 'node:fs';

import { passWelcome } from '../scripts/driveApp';
import { writeArchive } from '../scripts/sampleDiary/writeArchive';
import { readZip } from '../tests/support/zips';
import { expect, test } from './support/test';

const NOW = '2027-01-06T21:00';
const DIARY = { days: [{ date: '2027-01-04', ball: 7, photos: [{}, {}] }] };
// A little over what the build evaluates. Raise it only for something that This Week shows.
const MOST_MODULES = 940;

/** Writes bytes into the database's file while the app is not running. With no position they replace it. */
const writeDatabase = async (page, bytes, position) => {
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(
      async ([bytes, position]) => {
        const root = await navigator.storage.getDirectory();
        for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
          if (!(await (await handle.getFile()).text()).startsWith('/diary.db\0')) continue;
          const file = await handle.createWritable({ keepExistingData: position !== null });
          const header = (await handle.getFile()).slice(0, 4096);
          await file.write(header);
          await file.write({
            type: 'write',
            position: 4096 + position,
            data: new Uint8Array(bytes)
          });
          await file.close();
        }
      },
      [[...bytes], position]
    )
  ).toPass();
};

test('This Week shows after no more modules than it needs', async ({ app, page }) => {
  await app.launch({ at: NOW, diary: DIARY });
  // Metro defines each module by passing its factory to this function.
  await page.addInitScript(() => {
    let define;
    let count = 0;
    const defineCounted = (factory, ...rest) =>
      define((...parts) => (count++, factory(...parts)), ...rest);
    Object.defineProperty(globalThis, '__d', {
      get: () => define && defineCounted,
      set: (metro) => (define = metro)
    });
    new MutationObserver(() => {
      if (document.querySelector('[data-testid^="slot-"]')) globalThis.moduleCount ??= count;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.getByTestId('slot-2027-01-04').waitFor();

  const count = await page.evaluate('moduleCount');
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThanOrEqual(MOST_MODULES);
});

for (const [part, position] of [
  ['header', 0],
  ['entries', 4096]
]) {
  test(`a database with damaged ${part} is saved as it is, and an export restored`, async ({
    app,
    page
  }, testInfo) => {
    const save = async () => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByTestId('damage-save').click()
      ]);
      await page.getByTestId('damage-saved').click();
      return Object.entries(await readZip(readFileSync(await download.path())))
        .filter(([name]) => name.includes('/'))
        .map(([name, bytes]) => [name.split('/').at(-1), bytes])
        .sort();
    };
    const garbage = Buffer.alloc(4096, 7);
    await app.launch({ at: NOW, diary: DIARY });
    await writeDatabase(page, garbage, position);
    await page.goto('/');
    await expect(page.getByRole('alert')).toHaveText(/is damaged/);

    const saved = await save();
    expect(saved).toHaveLength(3);
    expect(Object.fromEntries(saved)['diary.db'].indexOf(garbage)).toBe(position);

    await page.getByTestId('damage-restore').click();
    await page.getByTestId('damage-confirm').click();
    await expect(page.getByTestId('welcome-absent')).toContainText('set aside');
    const archive = testInfo.outputPath('export.zip');
    await writeArchive(archive, DIARY);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByTestId('welcome-restore').click()
    ]);
    await chooser.setFiles(archive);
    await page.getByTestId('import-confirm').click();
    await page.getByTestId('import-done').click();
    await passWelcome(page);
    await expect(page.getByTestId('slot-2027-01-04')).toHaveAccessibleName(/ball 7$/);

    await page.goto('/settings');
    expect(await save()).toEqual(saved);
  });
}

test('a first-release diary on a full device says how much to free, and that is enough', async ({
  app,
  page,
  server
}) => {
  await app.launch({ at: NOW });
  await writeDatabase(page, readFileSync('tests/fixtures/version-1/diary.db'), null);
  const session = await page.context().newCDPSession(page);
  const origin = server.url;
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });

  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveText(/Free 7 MB/);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 7 * 2 ** 20 });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('slot-2027-01-04')).toHaveAccessibleName(/ball 45$/);
});
