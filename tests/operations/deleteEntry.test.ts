import { writeFileSync } from 'node:fs';

import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';
import { createMMKV } from 'react-native-mmkv';

import { exportDiary } from '@/operations/archive/exportDiary';
import { storeJournal } from '@/operations/autosave';
import { bringBack } from '@/operations/bringBack';
import { completeEntry } from '@/operations/completeEntry';
import { deleteEntry } from '@/operations/deleteEntry';
import { discardDraft } from '@/operations/discardDraft';
import { eraseRemoved } from '@/operations/eraseRemoved';
import { sweepLeftovers } from '@/operations/launch';
import { saveEdit } from '@/operations/saveEdit';
import { saveToJournal } from '@/storage/draftJournal';
import { getDraft } from '@/storage/draftsStorage';
import { getEntry } from '@/storage/entriesStorage';

import {
  createTask,
  exportBytes,
  getPhotoPath,
  getState,
  listPhotoFiles,
  listRemoved,
  openArchive,
  seedFullDiary
} from '../support/archives';
import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { runWithFault } from '../support/faults';
import { gallery } from '../support/gallery';
import { fillDisk, phone, resetPhone } from '../support/phone';
import { listFiles } from '../support/zips';

const MONDAY = '2027-01-04';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const read = (get, ...rest) => services.database.read((sql) => get(sql, ...rest));
const type = (body, photos = []) => saveToJournal({ [MONDAY]: { date: MONDAY, body, photos } });
const wipe = (body) => {
  const removal = {
    reason: 'wiped',
    removedAt: '2027-01-06T12:00:00.000Z',
    entry: null,
    editOf: null
  };
  const draft = { date: MONDAY, body: 'x', photos: [] };
  saveToJournal({ [MONDAY]: draft }, { ...draft, ...removal, body });
};
const getBodies = async () => (await listRemoved(services)).map(({ body }) => body);
const bringBackLast = async () => bringBack(services, (await listRemoved(services)).at(-1).id);

test('any deletions, brought back in any order after a restart, leave the diary as it was', async () => {
  await seedFullDiary(services);
  const before = [await getState(services), listPhotoFiles()];
  const dates = ['2026-12-27', '2026-12-30', '2027-01-02', MONDAY];
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(dates, { minLength: 1 }), order, async (chosen, turns) => {
      const ids = [];
      for (const date of chosen) ids.push(await deleteEntry(services, date));
      expect((await getState(services)).entries).toHaveLength(8 - chosen.length);
      services = await openTestServices();
      await sweepLeftovers(services);
      for (const turn of turns.filter((index) => index < ids.length)) {
        expect(await bringBack(services, ids[turn])).toBe('entry');
      }
      expect([await getState(services), listPhotoFiles()]).toEqual(before);
    }),
    { numRuns: 12 }
  );
});

test.each([
  [
    'it is erased',
    async () =>
      eraseRemoved(
        services,
        (await listRemoved(services)).map(({ id }) => id)
      )
  ],
  [
    'it has had its 30 days',
    async () => {
      await sweepLeftovers(await openTestServices({ at: '2027-02-05T20:59' }));
      expect([await getBodies(), listPhotoFiles().length]).toEqual([
        ['A secret', 'A secret, edited'],
        2
      ]);
      await sweepLeftovers(await openTestServices({ at: '2027-02-05T21:01' }));
    }
  ]
])('nothing of a day stays behind once %s', async (_name, end) => {
  const { photos } = await seedEntry(services, MONDAY, { body: 'A secret' });
  await services.device.photoFiles.getUri(photos[0].fileUri, 'thumbnail');
  gallery.picks.push({ path: getPhotoPath(photos[0].fileUri) });
  await services.device.photoLibrary.browse('Asia/Seoul');
  const ready = await exportDiary(services, createTask());
  await ready.deliver('share');
  await ready.close();
  type('A secret, edited', [await createPhoto(services)]);
  await deleteEntry(services, MONDAY);

  await end();

  expect(await read(getDraft, MONDAY)).toBeNull();
  expect(listFiles(phone.root).filter((path) => !/spare-room|mmkv/i.test(path))).toEqual([]);
  expect(Buffer.from(databaseFile.read()).includes('A secret')).toBe(false);
  expect(createMMKV({ id: 'draftJournal' }).readFile()).not.toContain('secret');
});

test('writing begun in a deleted day’s slot becomes an edit that starts from the entry', async () => {
  const entry = await seedEntry(services, MONDAY, { body: 'Whole', photos: [{ caption: 'Noon' }] });
  const id = await deleteEntry(services, MONDAY);
  type('x');

  expect(await bringBack(services, id)).toBe('entry');
  expect(await read(getEntry, MONDAY)).toEqual(entry);
  expect(await read(getDraft, MONDAY)).toEqual({
    date: MONDAY,
    body: 'Whole\n\nx',
    photos: entry.photos
  });
  await expect(bringBack(services, id)).rejects.toThrow(/no longer/);
});

test.each([
  ['addedToEntry', MONDAY, 9, 'The second\n\nThe first', 2],
  ['ballTaken', '2027-01-05', 7, 'The first', 1]
])('bringing back after a refill (%s) takes nothing away', async (as, date, ball, body, count) => {
  await seedEntry(services, MONDAY, { ball: 7, body: 'The first', photos: [{ id: 'same' }] });
  const id = await deleteEntry(services, MONDAY);
  const photos = [{ id: date === MONDAY ? 'same' : 'other' }];
  const refill = await seedEntry(services, date, { ball, body: 'The second', photos });

  expect(await bringBack(services, id)).toBe(as);
  expect(await read(getEntry, date)).toEqual(refill);
  const draft = await read(getDraft, MONDAY);
  expect([draft.body, new Set(draft.photos.map((photo) => photo.id)).size]).toEqual([body, count]);
  expect(await listRemoved(services)).toEqual([]);
});

test('a discarded edit returns as it was, or after its entry once that has changed', async () => {
  const entry = await seedEntry(services, MONDAY, { body: 'First' });
  type('First, and more', entry.photos);
  await discardDraft(services, MONDAY);
  expect(await bringBackLast()).toBe('edit');
  expect((await read(getDraft, MONDAY)).body).toBe('First, and more');

  await discardDraft(services, MONDAY);
  await saveEdit(services, { ...entry, body: 'Second' });
  expect(await bringBackLast()).toBe('addedToEntry');
  expect(await read(getDraft, MONDAY)).toEqual({
    date: MONDAY,
    body: 'Second\n\nFirst, and more',
    photos: entry.photos
  });
});

test('what would take its day past a limit stays in the list', async () => {
  await seedEntry(services, MONDAY, { body: 'a'.repeat(30_000) });
  const id = await deleteEntry(services, MONDAY);
  await seedEntry(services, MONDAY, { body: 'b'.repeat(30_000) });
  const before = await getState(services);

  await expect(bringBack(services, id)).rejects.toThrow(/more than an entry can hold/);
  expect(await getState(services)).toEqual(before);
});

test('a day’s longest wiped text outlives a kill, and goes when that writing is completed', async () => {
  ['The middle one', 'The longest one of all', 'Short'].forEach(wipe);
  type('xy');
  services = await openTestServices();
  await sweepLeftovers(services);
  expect(await getBodies()).toEqual(['The longest one of all']);

  await completeEntry(services, {
    date: MONDAY,
    body: 'xy',
    photos: [await createPhoto(services)]
  });
  expect(await getBodies()).toEqual([]);
});

test('text wiped from a discarded draft outlives the next writing of that day', async () => {
  wipe('Wiped');
  await discardDraft(services, MONDAY);
  await completeEntry(services, {
    date: MONDAY,
    body: 'New',
    photos: [await createPhoto(services)]
  });
  expect(await getBodies()).toEqual(['Wiped', 'x']);
});

test('an envelope is not brought back for another line, whose result is scored again', async () => {
  await seedFullDiary(services);
  const sunday = await deleteEntry(services, '2026-12-27');
  await deleteEntry(services, '2026-12-28');
  await seedEntry(services, '2026-12-28', { ball: 1 });

  await bringBack(services, sunday);
  expect(await getState(services)).toMatchObject({ deliveries: [], drawResults: [{ rank: 4 }] });
});

test('an export lacks what the diarist removed', async () => {
  await seedEntry(services, MONDAY);
  await deleteEntry(services, MONDAY);
  const { records, files } = await openArchive(await exportBytes(services));
  expect([records.entries, records.removed, files]).toEqual([[], undefined, {}]);
});

test.each([
  ['deleting', () => deleteEntry(services, MONDAY)],
  ['discarding', () => discardDraft(services, MONDAY)],
  ['storing wiped text', () => storeJournal(services)],
  ['bringing back', (id) => bringBack(services, id)],
  ['erasing', (id) => eraseRemoved(services, [id])]
])('a kill at any step of %s leaves the old state or the new', async (_name, write) => {
  const run = async (fault) => {
    resetPhone();
    services = await openTestServices();
    await seedEntry(services, MONDAY, { id: 'monday', photos: [{ id: 'first' }] });
    await seedEntry(services, '2027-01-05', { id: 'tuesday', photos: [{ id: 'second' }] });
    const id = await deleteEntry(services, '2027-01-05');
    wipe('Wiped');
    const { steps } = await runWithFault(fault, () => write(id));
    databaseFile.rollBack();
    services = await openTestServices();
    await sweepLeftovers(services);
    return { steps, state: [await getState(services), listPhotoFiles().length] };
  };
  const before = await run({ at: 0, isKill: true });
  const after = await run({});
  expect(before.state[0].removed.map(({ body }) => body)).toContain('Wiped');

  for (let at = 1; at < after.steps.length; at++) {
    const expected = at > after.steps.indexOf('COMMIT') ? after : before;
    expect((await run({ at, isKill: true })).state).toEqual(expected.state);
  }
});

describe('with storage full', () => {
  test('a day can be deleted, brought back and erased, though there is no cache to give up', async () => {
    const entry = await seedEntry(services, MONDAY);
    await sweepLeftovers(services);

    fillDisk();
    const id = await deleteEntry(services, MONDAY);
    expect(await read(getEntry, MONDAY)).toBeNull();
    fillDisk();
    await bringBack(services, id);
    expect(await read(getEntry, MONDAY)).toEqual(entry);
    fillDisk();
    await eraseRemoved(services, [await deleteEntry(services, MONDAY)]);
    expect([await listRemoved(services), listPhotoFiles()]).toEqual([[], []]);
  });

  test('an export takes the room of the thumbnails', async () => {
    const { photos } = await seedEntry(services, MONDAY);
    const thumbnail = await services.device.photoFiles.getUri(photos[0].fileUri, 'thumbnail');
    writeFileSync(new URL(thumbnail), Buffer.alloc(200_000));
    fillDisk();

    expect((await openArchive(await exportBytes(services))).records.entries).toHaveLength(1);
  });
});
