import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { provider } from 'expo-file-system';
import { Platform } from 'react-native';
import { zipper } from 'react-native-zip-archive';

import { getErrorMessage } from '@/utils/errorUtils';

import {
  createTask,
  exportBytes,
  getState,
  importBytes,
  listLeftovers,
  listPhotoFiles,
  openArchive,
  packArchive,
  stageBytes
} from '../support/archives';
import { openTestServices, seedEntry } from '../support/diary';
import { phone } from '../support/phone';
import { readZip, withMethod, writeZip } from '../support/zips';

const FIXTURES = join(__dirname, '../fixtures/version-1');
const ARCHIVE = readFileSync(join(FIXTURES, 'archive.zip'));
const EXPECTED = JSON.parse(readFileSync(join(FIXTURES, 'expected.json'), 'utf8'));
const DRAFT_PHOTO = 'drafts/2027-01-05-0.jpg';

let services;
beforeEach(async () => {
  services = await openTestServices();
  await seedEntry(services, '2026-06-01');
});

const change = (edit) => async () => {
  const archive = await openArchive(ARCHIVE);
  edit(archive.records, archive.files);
  return packArchive(archive);
};

const rezip =
  (getName, extras = {}, options = {}) =>
  async () => {
    const files = Object.entries(await readZip(ARCHIVE));
    const renamed = files.flatMap(([name, bytes]) =>
      [getName(name)].flat().map((to) => [to, bytes])
    );
    return writeZip({ ...extras, ...Object.fromEntries(renamed) }, options);
  };

const resave = (write) => async () => {
  const { records, files } = await openArchive(ARCHIVE);
  return writeZip({ ...files, 'diary.json': write(records) });
};

const reverseKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

// The zip writer refuses such names, so they are patched in afterwards.
const withName = (name) => async () => {
  const standIn = 'x'.repeat(name.length);
  const bytes = await rezip((same) => same, { [standIn]: 'text' })();
  return Buffer.from(bytes.toString('latin1').replaceAll(standIn, name), 'latin1');
};

test.each([
  ['compressed', rezip((name) => name, {}, { level: 9 })],
  ['as ZIP64', rezip((name) => name, {}, { zip64: true })],
  [
    'zipped again on a Mac, inside a folder',
    rezip((name) => `내 일기 100% #2 (copy)/${name}`, {
      '내 일기 100% #2 (copy)/': '',
      '내 일기 100% #2 (copy)/.DS_Store': 'junk',
      '내 일기 100% #2 (copy)/photos/.DS_Store': 'junk',
      '__MACOSX/내 일기 100% #2 (copy)/._diary.json': 'junk'
    })
  ],
  ['zipped again on Windows', rezip((name) => `backup\\${name.replace('/', '\\')}`)],
  ['with its names in capitals', rezip((name) => `Backup/${name.toUpperCase()}`)],
  ['beside an older copy in a folder', rezip((name) => name, { 'old/diary.json': '{}' })],
  [
    're-saved by an editor',
    resave(
      (records) => `\uFEFF${JSON.stringify(records, reverseKeys, 4).replaceAll('\n', '\r\n')}\r\n`
    )
  ],
  [
    'with keys that this version does not know',
    change((records) =>
      [records, records.entries[0], records.settings].forEach((record) => (record.mood = 3))
    )
  ],
  ['with a rank that is not its line’s', change((records) => (records.drawResults[0].rank = 1))],
  ['with 0/0 for a place', change(({ photos }) => Object.assign(photos[0], { lat: 0, lng: 0 }))],
  [
    'with a delivery for a week that has no line',
    change((records) => (records.weeks[2].deliveredAt = records.exportedAt))
  ]
])('an archive %s imports the same', async (_name, create) => {
  await importBytes(services, await create());
  expect(await getState(services)).toEqual(EXPECTED);
  expect(listLeftovers()).toEqual([]);
});

test('another program’s archive needs no drafts, and its envelopes are sealed', async () => {
  const create = change((records) => {
    delete records.drafts;
    records.weeks.forEach((week) => delete week.isOpened);
    records.entries[0].body = 'Cut\0 here\ud800';
    records.entries[0].writtenAt = '2026-12-27T21:00+0900';
    records.entries[0].updatedAt = '2026-12-27 12:00:00Z';
  });
  await importBytes(services, await create());
  const { entries, drafts, deliveries } = await getState(services);
  expect(entries[0]).toMatchObject({
    body: 'Cut here\uFFFD',
    ball: 7,
    writtenAt: '2026-12-27T21:00:00+09:00',
    updatedAt: '2026-12-27T12:00:00Z'
  });
  expect(drafts).toEqual([]);
  expect(deliveries).toMatchObject([{ id: '2026-12-27', isOpened: false }]);
});

const expectRefusal = async (run, cause) => {
  const before = [await getState(services), listPhotoFiles()];
  expect(await run().then(() => 'Imported', getErrorMessage)).toMatch(cause);
  expect([await getState(services), listPhotoFiles()]).toEqual(before);
  expect(listLeftovers()).toEqual([]);
};

test.each([
  ['an empty file', async () => Buffer.alloc(0), /not a zip/],
  ['a text file', async () => Buffer.from('Dear diary'), /not a zip/],
  ['half an archive', async () => ARCHIVE.subarray(0, ARCHIVE.length / 2), /cut short/],
  ['another app’s zip', () => writeZip({ 'Journal.json': '{}' }), /not a Lucky Diary export/],
  [
    'an export inside another zip',
    () => writeZip({ '__MACOSX/._내 일기.ZIP': 'junk', '내 일기.ZIP': ARCHIVE }),
    /holds another zip, “내 일기.ZIP”. Unzip it/
  ],
  ['Deflate64', () => withMethod(ARCHIVE, 9), /compressed in a way that the app cannot read/],
  ['bzip2', () => withMethod(ARCHIVE, 12), /compressed in a way/],
  ['LZMA', () => withMethod(ARCHIVE, 14), /compressed in a way/],
  ['two diaries', rezip((name) => [`a/${name}`, `b/${name}`]), /more than one diary/],
  ['a password', rezip((name) => name, {}, { password: 'x', zipCrypto: true }), /has a password/],
  ['a name that climbs out', withName('photos/../../note.txt'), /leads outside/],
  ['a name that climbs out on Windows', withName('..\\note.txt'), /leads outside/],
  ['an absolute name', withName('/data/note.txt'), /“\/data\/note.txt” leads outside/]
])('%s is refused before anything is unpacked', async (_name, create, cause) => {
  await expectRefusal(async () => importBytes(services, await create()), cause);
  expect(zipper.extracted).toEqual([]);
});

test.each([
  ['another app’s diary.json', resave(() => '[{"text":"hello"}]'), /not a Lucky Diary export/],
  [
    'a newer version',
    resave(({ format }) => JSON.stringify({ format, schemaVersion: 2 })),
    /Update the app/
  ],
  ['cut JSON', resave((records) => JSON.stringify(records).slice(0, -9)), /records cannot be read/],
  [
    'another encoding',
    resave((records) => Buffer.from(JSON.stringify(records).replace('Written', 'Café'), 'latin1')),
    /saved again in another form/
  ],
  [
    'a broken record',
    change(({ entries }) => (entries[2].ball = 46)),
    /The entry of Dec 29, 2026 has a ball that cannot be read. Choose the file/
  ],
  ['a missing photo', change((_, files) => delete files[DRAFT_PHOTO]), /missing .* Jan 5, 2027/],
  [
    'a photo that the zip’s own checksum gives away',
    async () => {
      const bytes = await rezip((name) => name)();
      bytes[bytes.indexOf((await readZip(ARCHIVE))[DRAFT_PHOTO]) + 99] ^= 1;
      return bytes;
    },
    /^A photo is damaged: Jan 5, 2027 at \d\d:\d\d\. Copy/
  ],
  ['a shorter photo', change((_, files) => (files[DRAFT_PHOTO] = 'x')), /damaged: Jan 5, 2027/],
  ['an altered photo', change((_, files) => files[DRAFT_PHOTO][99]++), /damaged: Jan 5, 2027/]
])('%s is refused with its cause', (_name, create, cause) =>
  expectRefusal(async () => importBytes(services, await create()), cause)
);

test('an archive that does not fit is refused before anything is unpacked', async () => {
  phone.freeBytes = 5000;
  await expectRefusal(() => importBytes(services, ARCHIVE), /not enough space: this needs/);
  expect(zipper.extracted).toEqual([]);
});

test('a disk that fills meanwhile is not blamed on the archive', async () => {
  const fill = ({ activity }) =>
    activity === 'unpacking' && Object.assign(phone, { isDiskFull: true, freeBytes: 0 });
  await expectRefusal(() => stageBytes(services, ARCHIVE, createTask(fill)), /out of space/);
});

test('space that iOS would purge counts as free', async () => {
  Object.assign(phone, { freeBytes: 1e9, purgeableBytes: 1e9 - 100 });
  await importBytes(services, ARCHIVE);
  await importBytes(services, await exportBytes(services));
  expect(await getState(services)).toEqual(EXPECTED);
});

test('a file that its provider streams is read whole, or refused for that', async () => {
  provider.isStreaming = true;
  await importBytes(services, ARCHIVE);
  expect(await getState(services)).toEqual(EXPECTED);

  // iOS fetches the file before the picker closes.
  if (Platform.OS === 'ios') return;
  provider.breaksAt = 4000;
  await expectRefusal(() => importBytes(services, ARCHIVE), /not be read in full from where/);
});
