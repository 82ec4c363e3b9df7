import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unescape } from 'es-toolkit/string';
import { Directory, File, getCloudUri, getContentUri } from 'expo-file-system';
import { sharedFiles } from 'expo-sharing';
import { Platform } from 'react-native';
import { zipper } from 'react-native-zip-archive';

import { exportDiary } from '@/operations/archive/exportDiary';
import { deleteEntry } from '@/operations/deleteEntry';
import { eraseRemoved } from '@/operations/eraseRemoved';
import { sweepLeftovers } from '@/operations/launch';
import { saveDrafts } from '@/storage/draftsStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';

import {
  createTask,
  exportBytes,
  getPhotoPath,
  getState,
  hash,
  importBytes,
  listLeftovers,
  listPhotoFiles,
  openArchive,
  packArchive,
  seedFullDiary,
  stageBytes
} from '../support/archives';
import { openTestServices, seedEntry } from '../support/diary';
import { runWithFault } from '../support/faults';
import { phone, resetPhone } from '../support/phone';
import { listFiles, readZip } from '../support/zips';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const reinstall = async () => {
  resetPhone();
  services = await openTestServices();
  saveSetting('disclaimerAccepted', true);
};

test('export, wipe, import and export again gives equal records and identical photos', async () => {
  await seedFullDiary(services);
  const before = await getState(services);
  const first = await exportBytes(services);

  await reinstall();
  saveSetting('readingPosition', { date: '2020-01-01', block: 0, fraction: 0 });
  await importBytes(services, first);

  expect(await getState(services)).toEqual(before);
  expect(getSetting('readingPosition')).toBeNull();
  expect(listLeftovers()).toEqual([]);
  // The edit's draft still shares one file with its entry.
  expect(listPhotoFiles()).toHaveLength(11);
  expect(await openArchive(await exportBytes(services))).toEqual(await openArchive(first));
});

test('an export is laid out as docs/archive.md says', async () => {
  await seedFullDiary(services);
  const { records, files } = await openArchive(await exportBytes(services));

  expect(records).toMatchObject({
    format: 'lucky-diary-lottery',
    schemaVersion: 1,
    exportedAt: '2027-01-06T12:00:00.000Z',
    settings: { theme: 'night', reminderOn: true, disclaimerAccepted: true },
    weeks: [
      { id: '2026-11-01', status: 'incomplete', mainNumbers: [], bonus: null, deliveredAt: null },
      { id: '2026-12-27', status: 'delivered', mainNumbers: [3, 7, 18, 28, 34, 41], bonus: 12 },
      { id: '2027-01-03', status: 'open', mainNumbers: [], bonus: null, deliveredAt: null }
    ],
    drawResults: [{ drawNo: 1257, rank: 2, bonusMatched: true }]
  });
  expect(Object.keys(files)).toEqual([
    'drafts/2027-01-04-1.jpg',
    'drafts/2027-01-05-0.jpg',
    ...records.photos.map(({ id }) => `photos/${id}.jpg`).sort()
  ]);
  for (const [name, content] of Object.entries(files)) {
    expect(records.files[name]).toEqual({ bytes: content.length, sha256: hash(content) });
  }
});

test('diary.html shows each day in order, from the files beside it, and its text stays text', async () => {
  await seedFullDiary(services);
  const hostile = '<script>alert(1)</script> &amp; "><img src=x onerror=alert(1)>';
  const { photos } = await seedEntry(services, '2020-05-05', {
    body: hostile,
    photos: [{ caption: hostile }, { caption: 'No file' }]
  });
  rmSync(getPhotoPath(photos[1].fileUri));
  await deleteEntry(services, '2026-12-31');

  const files = await readZip(await exportBytes(services));
  const page = files['diary.html'].toString();
  const findAll = (pattern) => [...page.matchAll(pattern)].map((match) => match[1]);

  expect(findAll(/<h2>(.*)<\/small>/g).map((title) => title.replace('<small>', ''))).toEqual([
    'Tuesday, May 5, 2020 ball 3',
    'Sunday, Dec 27, 2026 ball 7',
    'Monday, Dec 28, 2026 ball 34',
    'Tuesday, Dec 29, 2026 ball 28',
    'Wednesday, Dec 30, 2026 ball 18',
    'Friday, Jan 1, 2027 ball 41',
    'Saturday, Jan 2, 2027 ball 12',
    'Monday, Jan 4, 2027 ball 45',
    'Tuesday, Jan 5, 2027 draft'
  ]);
  const sources = findAll(/<img src="?([^" ]*)/g);
  expect([sources.length, sources.filter((source) => !files[source])]).toEqual([10, []]);
  expect(page).not.toMatch(/<script|https?:/);
  expect(unescape(page).split(hostile)).toHaveLength(3);
  expect(page).toMatch(/file is missing.*No file[^]*바람이 좋았다[^]*집으로 가는 길/);
});

test.each([
  ['an empty diary', async () => undefined],
  [
    'a result whose line was withdrawn',
    () =>
      seedFullDiary(services)
        .then(() => deleteEntry(services, '2026-12-29'))
        .then((id) => eraseRemoved(services, [id]))
  ],
  [
    'the longest entry, and a draft past the limits',
    async () => {
      const { photos } = await seedEntry(services, '2027-01-04', {
        body: '🌇'.repeat(50_000),
        photos: [{ caption: '🌇'.repeat(2000) }]
      });
      const draft = {
        date: '2027-01-04',
        body: 'x'.repeat(60_000),
        photos: [{ ...photos[0], caption: 'x'.repeat(3000) }]
      };
      await services.database.write((sql) => saveDrafts(sql, [draft]));
    }
  ]
])('%s comes back the same, in place of another diary', async (_name, seed) => {
  await seed();
  const before = await getState(services);
  const fileCount = listPhotoFiles().length;
  const archive = await exportBytes(services);
  await reinstall();
  await seedFullDiary(services);

  await importBytes(services, archive);
  expect(await getState(services)).toEqual(before);
  expect(listPhotoFiles()).toHaveLength(fileCount);
});

test('1,200 photos are restored under another document path', async () => {
  await seedEntry(services, '2027-01-04');
  const { records } = await openArchive(await exportBytes(services));
  const [[entry], [photo]] = [records.entries, records.photos];
  const files = {};
  Object.assign(records, { entries: [], photos: [], weeks: [], files: {} });
  for (let day = 0; day < 12; day++) {
    const date = new Date(Date.UTC(2026, 0, 4 + day * 7)).toISOString().slice(0, 10);
    records.entries.push({ ...entry, id: date, date, weekId: date, ballIndex: 0 });
    for (let index = 0; index < 100; index++) {
      const id = `${date}-${index}`;
      const fileUri = `photos/${id}.jpg`;
      records.photos.push({ ...photo, id, entryId: date, fileUri, isCover: index === 0 });
      records.files[fileUri] = { bytes: id.length, sha256: hash(id) };
      files[fileUri] = id;
    }
  }
  await importBytes(services, await packArchive({ records, files }));
  const archive = await exportBytes(services);

  const oldRoot = phone.root;
  await reinstall();
  rmSync(oldRoot, { recursive: true });
  await importBytes(services, archive);
  const { photos } = await getState(services);
  expect(photos.map(({ id, fileUri }) => `${id} ${fileUri}`)).toEqual(
    records.photos.map(({ id }) => `${id} ${hash(id)}`)
  );
});

test.each([
  ['missing', (path) => rmSync(path)],
  ['empty', (path) => writeFileSync(path, '')],
  ['unreadable', () => jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('EIO'))]
])('a photo file that is %s is named, and the archive still imports', async (_name, spoil) => {
  const { photos } = await seedEntry(services, '2027-01-04', { photos: [{}, {}] });
  spoil(getPhotoPath(photos[0].fileUri));
  const ready = await exportDiary(services, createTask());
  expect(ready.missingPhotos).toMatchObject([{ id: photos[0].id, date: '2027-01-04' }]);

  await ready.deliver('share');
  const [{ bytes }] = sharedFiles;
  await reinstall();
  expect((await stageBytes(services, bytes)).missingPhotos).toHaveLength(1);
  await importBytes(services, bytes);
  expect((await getState(services)).photos.map(({ fileUri }) => fileUri)).toEqual([
    null,
    expect.any(String)
  ]);
});

describe('an export that cannot be whole', () => {
  beforeEach(() => seedEntry(services, '2027-01-04', { photos: [{ id: 'only' }] }));
  afterEach(() => expect(listLeftovers()).toEqual([]));

  test('is refused before anything is written when space is short', async () => {
    phone.freeBytes = 100;
    const { steps, error } = await runWithFault({}, () => exportDiary(services, createTask()));
    expect(error.message).toMatch(/not enough space: this needs 0.1 MB/);
    expect(steps.filter((step) => /^(create|copy|write|zip)/.test(step))).toEqual([]);
  });

  test('is refused when the zip library reports success and leaves a photo out', async () => {
    zipper.drops = 'photos/only.jpg';
    await expect(exportDiary(services, createTask())).rejects.toThrow(/not be written in full/);
  });

  test('is refused when the app could not read it back', async () => {
    await services.database.write((sql) => sql.execAsync('UPDATE photos SET isCover = 0'));
    await expect(exportDiary(services, createTask())).rejects.toThrow(/has no cover photo/);
  });

  test('leaves nothing behind when it is stopped, or the disk fills', async () => {
    const controller = new AbortController();
    const stop = ({ activity }) => activity === 'packing' && controller.abort();
    await expect(exportDiary(services, createTask(stop, controller))).rejects.toThrow('Stopped');
    phone.isDiskFull = true;
    await expect(exportDiary(services, createTask())).rejects.toThrow(/has 0.1 MB to spare/);
  });
});

test('an export needs the photos’ size once on iOS, which clones, and twice on Android', async () => {
  const { photos } = await seedEntry(services, '2027-01-04');
  writeFileSync(getPhotoPath(photos[0].fileUri), Buffer.alloc(1e6));
  const needed = Platform.OS === 'ios' ? 1e6 : 2e6;
  phone.freeBytes = needed - 500_000;
  await expect(exportDiary(services, createTask())).rejects.toThrow(/Free 0.5 MB more/);
  phone.freeBytes = needed * 1.01;
  expect((await exportBytes(services)).length).toBeGreaterThan(1e6);
});

test('a shared zip stays only while the receiver may be reading it', async () => {
  phone.freeBytes = null;
  const ready = await exportDiary(services, createTask());
  await sweepLeftovers(services);
  await ready.deliver('share');
  await ready.close();
  expect(listLeftovers()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await sweepLeftovers(services);
  expect(listLeftovers()).toEqual([]);
});

test('saving to a folder reports only a whole copy, and leaves no other', async () => {
  const ready = await exportDiary(services, createTask());
  expect(await ready.deliver('folder')).toBe(false);

  const folder = join(phone.root, 'Download');
  mkdirSync(folder);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(getContentUri(folder)));
  phone.isDiskFull = true;
  await expect(ready.deliver('folder')).rejects.toThrow(/ENOSPC/);
  expect(listFiles(folder)).toEqual([]);

  phone.isDiskFull = false;
  expect([await ready.deliver('folder'), await ready.deliver('folder')]).toEqual([true, true]);
  await ready.close();
  expect(listFiles(folder)).toEqual(['lucky-diary-2027-01-06-210000.zip']);
  expect(listLeftovers()).toEqual([]);
});

test('in a cloud folder a half-written copy is removed, and no other file ever is', async () => {
  const ready = await exportDiary(services, createTask());
  const folder = join(phone.root, 'Drive');
  mkdirSync(folder);
  writeFileSync(join(folder, 'older.txt'), 'kept');
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(getCloudUri(folder)));

  phone.isDiskFull = true;
  await expect(ready.deliver('folder')).rejects.toThrow(/ENOSPC/);
  expect(listFiles(folder)).toEqual(['older.txt']);

  // Another device's file arrives while a copy fails before its first byte.
  const failAsFileArrives = (name, error) =>
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      writeFileSync(join(folder, name), 'kept');
      throw error;
    });
  failAsFileArrives('synced.txt', new Error('Offline'));
  await expect(ready.deliver('folder')).rejects.toThrow('Offline');

  phone.isDiskFull = false;
  expect(await ready.deliver('folder')).toBe(true);
  const taken = await ready.deliver('folder').catch((error) => error);
  failAsFileArrives('synced later.txt', taken);
  await expect(ready.deliver('folder')).rejects.toThrow(/already exists/);
  expect(listFiles(folder)).toEqual([
    'lucky-diary-2027-01-06-210000.zip',
    'older.txt',
    'synced later.txt',
    'synced.txt'
  ]);
});
