import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { formatBytes } from '@/utils/archive/formatArchive';
import { checkArchive } from '@/utils/archive/parseArchive';
import { checkPhotoSize, getZipLayout } from '@/utils/archive/zipLayout';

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

test.each([
  [
    ({ entries }) => entries.push({ ...entries[0], id: 'x' }),
    'the entry of 2026-12-27 appears twice'
  ],
  [({ entries }) => (entries[1].id = entries[0].id), /entry \S+ appears twice/],
  [({ entries }) => (entries[1].ball = 7), 'ball 7 appears twice in the week of 2026-12-27'],
  [({ entries }) => (entries[1].ballIndex = 2), 'names the wrong week or weekday'],
  [({ entries }) => (entries[1].weekId = '2026-12-20'), 'names the wrong week or weekday'],
  [({ entries }) => (entries[0].date = '2027-02-30'), 'entries[0].date'],
  [({ entries }) => (entries[0].id = '../x'), 'entries[0].id'],
  [({ entries }) => (entries[0].writtenAt = '2026-12-27T12:00:00'), 'entries[0].writtenAt'],
  [({ entries }) => (entries[0].body = ' \n'), 'entries[0].body (blank)'],
  [({ entries }) => (entries[0].body = 'x'.repeat(50_001)), 'over 50,000 characters'],
  [({ entries }) => entries.pop(), 'belongs to no entry'],
  [({ photos }) => (photos[0].caption = 'x'.repeat(2001)), 'over 2,000 characters'],
  [({ photos }) => (photos[0].lat = 91), 'photos[0].lat'],
  [({ photos }) => (photos[0].fileUri = 'photos/../diary.db'), 'photos[0].fileUri'],
  [({ photos }) => (photos[0].fileUri = photos[1].fileUri), 'names another photo’s file'],
  [({ photos }) => photos.push(photos[7]), /photo \S+ appears twice/],
  [({ photos }) => photos.shift(), '2026-12-27 needs exactly one cover'],
  [({ photos }) => (photos[7].isCover = true), '2027-01-04 needs exactly one cover'],
  [(records) => addPhotos(records, 100), 'has over 100 photos'],
  [({ weeks }) => (weeks[0].id = '2026-11-02'), 'not a Sunday'],
  [({ weeks }) => weeks.push(weeks[0]), 'week 2026-11-01 appears twice'],
  [({ weeks }) => (weeks[1].mainNumbers[0] = 1), 'the line of week 2026-12-27'],
  [({ weeks }) => (weeks[1].bonus = 1), 'the line of week 2026-12-27'],
  [({ weeks }) => weeks.shift(), 'unknown week 2026-11-01'],
  [({ drawResults }) => (drawResults[0].winningBonus = 3), 'a number is repeated'],
  [({ drawResults }) => drawResults.push(drawResults[0]), 'the result of 2026-12-27 appears twice'],
  [({ purchases }) => (purchases[0].tickets = 101), 'purchases[0].tickets'],
  [({ purchases }) => purchases.push(purchases[0]), 'the purchase of 2026-11-01 appears twice'],
  [({ drafts }) => drafts.push(drafts[0]), 'the draft of 2027-01-04 appears twice'],
  [({ drafts }) => drafts[0].photos.push(drafts[0].photos[0]), /photo \S+ appears twice/],
  [({ settings }) => (settings.theme = 'pink'), 'settings.theme'],
  [(records) => (records.schemaVersion = 0), 'schemaVersion']
])('broken records are refused with their cause (%#)', (edit, cause) => {
  const records = JSON.parse(json);
  edit(records);
  expect(() => checkArchive(records)).toThrow(cause);
});

test('the limits are kept to the file and the byte', () => {
  const items = [RECORDS, ...Array(199_999).fill({ name: 'x', bytes: 0 })];
  expect(getZipLayout(items).root).toBe('');
  expect(() => getZipLayout([...items, items[1]])).toThrow('past the limit of 200,000 files');
  expect(getZipLayout([{ ...RECORDS, bytes: 256 * MB }]).root).toBe('');
  expect(() => getZipLayout([{ ...RECORDS, bytes: 256 * MB + 1 }])).toThrow('limit of 256 MB');
  expect(() => checkPhotoSize({ name: 'a.jpg', bytes: 64 * MB + 1 })).toThrow('limit of 64 MB');

  const records = JSON.parse(json);
  addPhotos(records, 99);
  expect(checkArchive(records).photos).toHaveLength(108);
});

test('a diary is found in any folder, unless the way there leads outside', () => {
  const folder = fc.constantFrom('a', '일기', '..', '...', '..a', 'a..', 'diary.json', 'photos');
  fc.assert(
    fc.property(fc.array(folder, { maxLength: 4 }), fc.constantFrom('/', '\\'), (parts, slash) => {
      const photo = { name: [...parts, 'photos', 'a.jpg'].join(slash), bytes: 1 };
      const find = () =>
        getZipLayout([photo, { ...RECORDS, name: [...parts, 'diary.json'].join(slash) }]);
      if (parts.includes('..')) expect(find).toThrow('leads outside');
      else expect(find().items.get('photos/a.jpg')).toBe(photo);
    })
  );
});

test('sizes are rounded up, so that the space asked for is enough', () => {
  expect([1, 1.51 * MB, 1536 * MB].map(formatBytes)).toEqual(['0.1 MB', '1.6 MB', '1.5 GB']);
});
