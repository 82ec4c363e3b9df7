import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { formatBytes, formatDates } from '@/utils/archive/formatArchive';
import { checkArchive } from '@/utils/archive/parseArchive';
import { getZipLayout } from '@/utils/archive/zipLayout';
import { getErrorMessage } from '@/utils/errorUtils';

import { readZip } from '../support/zips';

const MB = 2 ** 20;
const RECORDS = { name: 'diary.json', bytes: 1 };

let json;
beforeAll(async () => {
  const files = await readZip(readFileSync(join(__dirname, '../fixtures/version-1/archive.zip')));
  json = files['diary.json'].toString();
});

const addPhotos = ({ photos }, count) => {
  for (let index = 0; index < count; index++) {
    photos.push({ ...photos[0], id: `p${index}`, fileUri: `photos/p${index}.jpg`, isCover: false });
  }
};

const setAside = (records, fields) => {
  const [[entry], [photo]] = [records.entries, records.photos];
  const removal = { reason: 'unplaced', removedAt: records.exportedAt, editOf: null };
  records.removed = [{ ...entry, ...removal, entry, photos: [photo], ...fields }];
};

test.each([
  [
    ({ entries }) => entries.push({ ...entries[0], id: 'x' }),
    'The entry of Dec 27, 2026 is there twice'
  ],
  [({ entries }) => (entries[1].id = entries[0].id), 'The entry of Dec 28, 2026 is there twice'],
  [({ entries }) => (entries[1].ball = 7), 'The week of Dec 27, 2026 has ball 7 twice'],
  [({ entries }) => (entries[1].ballIndex = 2), 'is filed under the wrong week or weekday'],
  [({ entries }) => (entries[1].weekId = '2026-12-20'), 'is filed under the wrong week or weekday'],
  [({ entries }) => (entries[0].date = '2027-02-30'), 'An entry has a date that cannot be read'],
  [({ entries }) => (entries[0].id = '../x'), 'The entry of Dec 27, 2026 cannot be read'],
  [
    ({ entries }) => (entries[0].writtenAt = '2026-12-27T12:00:00'),
    'has a time that cannot be read'
  ],
  [({ entries }) => (entries[0].body = ' \n'), 'has no writing'],
  [({ entries }) => (entries[0].body = 'x'.repeat(50_001)), 'over 50,000 characters'],
  [({ entries }) => entries.pop(), 'belongs to no entry'],
  [({ photos }) => (photos[0].caption = 'x'.repeat(2001)), 'over 2,000 characters'],
  [
    ({ photos }) => (photos[0].lat = 91),
    'The photo of Dec 27, 2026 at 10:00 has a place that cannot be read'
  ],
  [
    ({ photos }) => (photos[0].fileUri = 'photos/../diary.db'),
    'The photo of Dec 27, 2026 at 10:00 cannot be read'
  ],
  [({ photos }) => (photos[0].fileUri = photos[1].fileUri), 'points to another photo’s file'],
  [({ photos }) => photos.push(photos[7]), /The photo of .* is there twice/],
  [({ photos }) => photos.shift(), 'Dec 27, 2026 has no cover photo, or more than one'],
  [({ photos }) => (photos[7].isCover = true), 'Jan 4, 2027 has no cover photo, or more than one'],
  [(records) => addPhotos(records, 100), 'has over 100 photos'],
  [({ weeks }) => (weeks[0].id = '2026-11-02'), 'does not begin on a Sunday'],
  [({ weeks }) => weeks.push(weeks[0]), 'The week of Nov 1, 2026 is there twice'],
  [({ weeks }) => (weeks[1].mainNumbers[0] = 1), 'Dec 27, 2026 has a line that does not match'],
  [({ weeks }) => (weeks[1].bonus = 1), 'Dec 27, 2026 has a line that does not match'],
  [({ weeks }) => weeks.shift(), 'Nov 1, 2026 belongs to no week'],
  [({ drawResults }) => (drawResults[0].winningBonus = 3), 'has the same number twice'],
  [
    ({ drawResults }) => drawResults.push(drawResults[0]),
    'The result for the week of Dec 27, 2026 is there twice'
  ],
  [({ purchases }) => (purchases[0].tickets = 101), 'has an amount that cannot be read'],
  [
    ({ purchases }) => purchases.push(purchases[0]),
    'The purchase for the week of Nov 1, 2026 is there twice'
  ],
  [({ drafts }) => drafts.push(drafts[0]), 'The draft of Jan 4, 2027 is there twice'],
  [({ drafts }) => drafts[0].photos.push(drafts[0].photos[0]), 'has the same photo twice'],
  [(records) => setAside(records, { photos: [] }), 'set aside from Dec 27, 2026 cannot be read'],
  [
    (records) => setAside(records, { reason: 'deleted' }),
    'set aside from Dec 27, 2026 cannot be read'
  ],
  [({ settings }) => (settings.theme = 'pink'), 'A setting cannot be read'],
  [(records) => (records.schemaVersion = 0), 'The export’s version']
])('broken records are refused with their cause (%#)', (edit, cause) => {
  const records = JSON.parse(json);
  edit(records);
  expect(() => checkArchive(records)).toThrow(cause);
});

test('the limits are kept to the file and the byte', () => {
  const items = [RECORDS, ...Array(199_999).fill({ name: 'x', bytes: 0 })];
  expect(getZipLayout(items).records).toBe(RECORDS);
  expect(() => getZipLayout([...items, items[1]])).toThrow('past the limit of 200,000 files');
  expect(getZipLayout([{ ...RECORDS, bytes: 256 * MB }]).records.bytes).toBe(256 * MB);
  expect(() => getZipLayout([{ ...RECORDS, bytes: 256 * MB + 1 }])).toThrow('limit of 256 MB');

  const records = JSON.parse(json);
  addPhotos(records, 99);
  expect(checkArchive(records).photos).toHaveLength(108);
});

test.each([
  ['entries', (records, items) => (records.entries = items)],
  ['a draft’s photos', (records, items) => (records.drafts[0].photos = items)],
  ['files', (records, items) => (records.files = { ...items })]
])('checking stops at the first bad one of %s', (_name, put) => {
  const seen = new Set();
  const spy = (_, index) => new Proxy({}, { get: () => void seen.add(index) });
  const records = JSON.parse(json);
  put(records, Array.from({ length: 1000 }, spy));
  expect(() => checkArchive(records)).toThrow('Part of the diary is damaged');
  expect([...seen]).toEqual([0]);
});

test('a name’s letter case matters only where two names differ in nothing else', () => {
  const [lower, upper, other] = ['photos/a.jpg', 'photos/A.jpg', 'PHOTOS/B.JPG'].map((name) => ({
    name,
    bytes: 1
  }));
  const { find } = getZipLayout([lower, upper, other, { ...RECORDS, name: 'DIARY.JSON' }]);
  expect(['photos/a.jpg', 'photos/A.jpg', 'photos/b.jpg'].map(find)).toEqual([lower, upper, other]);
});

test.each([
  ['SQLiteErrorException: database or disk is full', /out of space/],
  ['공간이 충분하지 않기 때문에 ‘a.zip’ 파일을 저장할 수 없습니다.', /out of space/],
  ['open failed: EACCES (Permission denied)', /did not give the app access/],
  ['database disk image is malformed', /damaged/],
  ['undefined is not a function', /^That did not work\. Try again/]
])('a library’s “%s” is put in the diarist’s words', (message, words) => {
  expect(getErrorMessage(new Error(message))).toMatch(words);
});

test('a diary is found in any folder, unless the way there leads outside', () => {
  const folder = fc.constantFrom('a', '일기', '..', '...', '..a', 'a..', 'diary.json', 'photos');
  fc.assert(
    fc.property(fc.array(folder, { maxLength: 4 }), fc.constantFrom('/', '\\'), (parts, slash) => {
      const photo = { name: [...parts, 'photos', 'a.jpg'].join(slash), bytes: 1 };
      const find = () =>
        getZipLayout([photo, { ...RECORDS, name: [...parts, 'diary.json'].join(slash) }]);
      if (parts.includes('..')) expect(find).toThrow('leads outside');
      else expect(find().find('photos/a.jpg')).toBe(photo);
    })
  );
});

test('sizes are rounded up, so that the space asked for is enough', () => {
  expect([1, 1.51 * MB, 1536 * MB].map(formatBytes)).toEqual(['0.1 MB', '1.6 MB', '1.5 GB']);
});

test('days in a row are named as a range, and those past the tenth name are counted', () => {
  expect(formatDates(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-03'])).toBe(
    'Dec 30, 2026 – Jan 1, 2027; Jan 3, 2027'
  );
  const years = Array.from({ length: 10 }, (_, index) => `201${index}-01-01`);
  expect(formatDates([...years, '2027-01-01', '2027-01-02'])).toMatch(/2019; and 2 more$/);
});
