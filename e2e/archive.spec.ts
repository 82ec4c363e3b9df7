import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { importArchive, passWelcome } from '../scripts/driveApp';
import { readZip, withMethod, writeZip } from '../tests/support/zips';
import { expect, test } from './support/test';

const NOW = '2027-01-06T21:00';
const FIXTURE = 'tests/fixtures/version-1/archive.zip';

const exportArchive = async (page, path) => {
  await page.getByTestId('settings-export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-download').click()
  ]);
  expect(download.suggestedFilename()).toMatch(/^lucky-diary-2027-01-06-21\d{4}\.zip$/);
  await download.saveAs(path);
  await page.getByTestId('export-close').click();
};

const readArchive = async (path) => {
  const { 'diary.json': json, 'diary.html': _page, ...files } = await readZip(readFileSync(path));
  return { records: { ...JSON.parse(json.toString()), exportedAt: undefined }, files };
};

const chooseFile = async (page, buffer) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('settings-import').click()
  ]);
  await chooser.setFiles({ name: 'renamed.bin', mimeType: 'application/octet-stream', buffer });
};

const listTemporaryZips = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('archives');
    return Array.fromAsync(folder.keys());
  });

test('acceptance check 11: export, delete the app’s data and import restores everything', async ({
  app,
  page,
  server
}, testInfo) => {
  // Past the blocks in which the browser reads and writes a zip.
  const original = await readArchive(FIXTURE);
  const large = Buffer.concat([original.files['drafts/2027-01-05-0.jpg'], randomBytes(5_000_000)]);
  original.files['drafts/2027-01-05-0.jpg'] = large;
  original.records.files['drafts/2027-01-05-0.jpg'] = {
    bytes: large.length,
    sha256: createHash('sha256').update(large).digest('hex')
  };
  original.records.settings.reminderOn = false;
  const [seed, first, second] = ['seed', 'first', 'second'].map((name) =>
    testInfo.outputPath(`${name}.zip`)
  );
  const json = JSON.stringify({ ...original.records, exportedAt: '2027-01-06T12:00:00Z' });
  writeFileSync(seed, await writeZip({ 'diary.json': json, ...original.files }));

  await app.launch({ at: NOW, path: '/settings' });
  await importArchive(page, seed);
  await page.getByTestId('import-done').click();
  await exportArchive(page, first);

  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'all' });
  await page.goto('/');
  await passWelcome(page);
  await expect(page.getByTestId('slot-2027-01-04')).toHaveAccessibleName(/backfillable$/);

  await page.getByTestId('tab-Settings').click();
  await importArchive(page, first);
  await page.getByTestId('import-done').click();
  await expect(page.getByTestId('theme-night')).toBeChecked();
  await exportArchive(page, second);
  for (const path of [first, second]) {
    const { records, files } = await readArchive(path);
    expect(records).toEqual(original.records);
    expect(Object.keys(files).sort()).toEqual(Object.keys(original.files).sort());
    expect(Object.keys(files).filter((name) => !files[name].equals(original.files[name]))).toEqual(
      []
    );
  }

  await page.getByTestId('tab-ThisWeek').click();
  const monday = page.getByTestId('slot-2027-01-04');
  await expect(monday).toHaveAccessibleName(/ball 45$/);
  await expect(monday.locator('img').first()).toHaveJSProperty('naturalWidth', 64);

  await page.reload();
  await expect.poll(() => listTemporaryZips(page)).toEqual([]);
});

test('an unpacked export reads in a browser without the app', async ({
  app,
  page,
  browser
}, testInfo) => {
  const body = '<b>한강</b> &amp; </p>\n둘째 줄';
  await app.launch({
    at: NOW,
    diary: { days: [{ date: '2027-01-05', ball: 7, body }] },
    path: '/settings'
  });
  const zip = testInfo.outputPath('export.zip');
  await exportArchive(page, zip);
  mkdirSync(testInfo.outputPath('unpacked', 'photos'), { recursive: true });
  for (const [name, content] of Object.entries(await readZip(readFileSync(zip)))) {
    writeFileSync(testInfo.outputPath('unpacked', name), content);
  }

  const reader = await browser.newPage({ javaScriptEnabled: false });
  await reader.goto(pathToFileURL(testInfo.outputPath('unpacked', 'diary.html')).href);
  await expect(reader.getByRole('heading', { name: 'Tuesday, Jan 5, 2027 ball 7' })).toBeVisible();
  expect(await reader.locator('p').innerText()).toBe(body);
  await expect(reader.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await reader.close();
});

test('bad files change nothing and say why, and a zip as people keep it imports', async ({
  app,
  page
}) => {
  await app.launch({ at: NOW, diary: { days: [{ date: '2026-06-01' }] }, path: '/settings' });
  const bytes = readFileSync(FIXTURE);
  const files = await readZip(bytes);
  const flipped = Buffer.from(bytes);
  flipped[bytes.indexOf('drafts/2027-01-05-0.jpg', bytes.indexOf('PK\x03\x04', 9)) + 300] ^= 1;
  const climbing = (await writeZip({ ...files, 'xx/note': 'x' })).toString('latin1');
  const million = { ...JSON.parse(files['diary.json'].toString()), entries: Array(1e6).fill({}) };
  // Only its count is raised, so the limit can be named only if the list is not read first.
  const crowded = await writeZip(files, { zip64: true });
  const end = crowded.lastIndexOf('PK\x06\x06', undefined, 'latin1');
  for (const field of [24, 32]) crowded.writeBigUInt64LE(200_001n, end + field);

  for (const [file, cause] of [
    [await withMethod(bytes, 9), 'compressed in a way that the app cannot read'],
    [await writeZip({ 'backup.zip': bytes }), 'holds another zip'],
    [await writeZip({ 'diary.json': JSON.stringify(million) }), 'An entry cannot be read'],
    [crowded, 'past the limit of 200,000 files'],
    [Buffer.from('Dear diary'), 'not a zip'],
    [bytes.subarray(0, 4000), 'cut short'],
    [await writeZip({ 'Journal.json': '{}' }), 'not a Lucky Diary export'],
    [flipped, 'A photo is damaged: Jan 5, 2027'],
    [Buffer.from(climbing.replaceAll('xx/note', '../note'), 'latin1'), 'leads outside']
  ]) {
    await chooseFile(page, file);
    const alert = page.getByRole('dialog').getByRole('alert');
    await expect(alert).toContainText('Import failed, nothing changed');
    await expect(alert).toContainText(cause);
    await page.getByTestId('backup-close').click();
  }

  const indented = JSON.stringify(JSON.parse(files['diary.json'].toString()), null, 2);
  const resaved = { ...files, 'diary.json': `\uFEFF${indented.replaceAll('\n', '\r\n')}` };
  const inFolder = Object.entries(resaved).map(([name, content]) => [
    `내 일기/${name.toUpperCase()}`,
    content
  ]);
  const junk = { '__MACOSX/내 일기/._diary.json': 'junk', '내 일기/.DS_Store': 'junk' };
  await chooseFile(
    page,
    await writeZip({ ...junk, ...Object.fromEntries(inFolder) }, { level: 6 })
  );
  await expect(page.getByTestId('import-present')).toContainText(
    '1 entry, the latest on Jun 1, 2026'
  );
  await expect(page.getByTestId('import-archive')).toContainText(
    '8 entries, the latest on Jan 4, 2027'
  );
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-done').click();

  await page.getByTestId('settings-export').click();
  await page.getByTestId('export-close').click();
  await expect.poll(() => listTemporaryZips(page)).toEqual([]);
});
