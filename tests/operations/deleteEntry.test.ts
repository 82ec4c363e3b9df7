import { writeFileSync } from 'node:fs';

import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';

import { exportDiary } from '@/operations/archive/exportDiary';
import { deleteEntry, forgetDay, restoreDay } from '@/operations/deleteEntry';
import { sweepLeftovers } from '@/operations/launch';
import { getBackupState, saveLastExport } from '@/storage/backupStorage';
import { saveToJournal } from '@/storage/draftJournal';
import { getDraft } from '@/storage/draftsStorage';
import { getEntry } from '@/storage/entriesStorage';

import {
  createTask,
  exportBytes,
  getPhotoPath,
  getState,
  listPhotoFiles,
  openArchive,
  seedFullDiary
} from '../support/archives';
import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { gallery } from '../support/gallery';
import { fillDisk, phone } from '../support/phone';
import { listFiles } from '../support/zips';

const MONDAY = '2027-01-04';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const read = (get, ...rest) => services.database.read((sql) => get(sql, ...rest));
const noteExport = (exportedAt) =>
  services.database.write((sql) => saveLastExport(sql, { exportedAt, via: 'folder' }));

test('any deletions, undone in any order past a sweep, leave the diary as it was', async () => {
  await seedFullDiary(services);
  await noteExport('2027-01-06T00:00:00Z');
  services = await openTestServices();
  const before = [await getState(services), listPhotoFiles(), await read(getBackupState)];
  const dates = ['2026-12-27', '2026-12-30', '2027-01-02', MONDAY];
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(dates, { minLength: 1 }), order, async (chosen, turns) => {
      const days = [];
      for (const date of chosen) days.push(await deleteEntry(services, date, days));
      expect((await getState(services)).entries).toHaveLength(8 - chosen.length);
      await sweepLeftovers(services);
      for (const turn of turns.filter((index) => index < days.length)) {
        expect(await restoreDay(services, days[turn])).toBe('entry');
      }
      expect([await getState(services), listPhotoFiles(), await read(getBackupState)]).toEqual(
        before
      );
    }),
    { numRuns: 12 }
  );
});

test.each([
  ['the offer ends', (day) => forgetDay(day)],
  ['the app is killed', async () => sweepLeftovers((services = await openTestServices()))]
])('nothing of a day stays behind once %s', async (_name, end) => {
  const { photos } = await seedEntry(services, MONDAY, { body: 'A secret' });
  await services.device.photoFiles.getUri(photos[0].fileUri, 'thumbnail');
  gallery.picks.push({ path: getPhotoPath(photos[0].fileUri) });
  await services.device.photoLibrary.browse('Asia/Seoul');
  const ready = await exportDiary(services, createTask());
  await ready.deliver('share');
  await ready.close();
  const added = await createPhoto(services);
  saveToJournal({ [MONDAY]: { date: MONDAY, body: 'A secret, edited', photos: [added] } });

  await end(await deleteEntry(services, MONDAY));

  expect(await read(getDraft, MONDAY)).toBeNull();
  expect(listFiles(phone.root).filter((path) => !/spare-room|mmkv/i.test(path))).toEqual([]);
  expect(Buffer.from(databaseFile.read()).includes('A secret')).toBe(false);
});

test('Undo brings back an edit that was only in the journal, beside writing begun since', async () => {
  const entry = await seedEntry(services, MONDAY);
  saveToJournal({ [MONDAY]: { date: MONDAY, body: 'An edit', photos: entry.photos } });
  const day = await deleteEntry(services, MONDAY);
  saveToJournal({ [MONDAY]: { date: MONDAY, body: 'Once more', photos: [] } });

  expect(await restoreDay(services, day)).toBe('entry');
  expect(await read(getEntry, MONDAY)).toEqual(entry);
  expect(await read(getDraft, MONDAY)).toMatchObject({
    body: 'An edit\n\nOnce more',
    photos: entry.photos
  });
});

test.each([
  ['otherWriting', MONDAY, 9],
  ['ballTaken', '2027-01-05', 7]
])('Undo after a refill (%s) takes nothing away, and keeps a draft', async (keptAs, date, ball) => {
  const { body, photos } = await seedEntry(services, MONDAY, { ball: 7, body: 'The first' });
  const day = await deleteEntry(services, MONDAY);
  const refill = await seedEntry(services, date, { ball });

  expect(await restoreDay(services, day)).toBe(keptAs);
  expect((await getState(services)).entries).toMatchObject([{ id: refill.id, ball }]);
  expect(await read(getDraft, MONDAY)).toEqual({ date: MONDAY, body, photos });
  expect(listPhotoFiles()).toHaveLength(2);
});

test('an envelope is not brought back for another line, whose result is scored again', async () => {
  await seedFullDiary(services);
  const sunday = await deleteEntry(services, '2026-12-27');
  await deleteEntry(services, '2026-12-28', [sunday]);
  await seedEntry(services, '2026-12-28', { ball: 1 });

  await restoreDay(services, sunday);
  expect(await getState(services)).toMatchObject({ deliveries: [], drawResults: [{ rank: 4 }] });
});

test('an export during the offer lacks the day, which Undo then counts as not backed up', async () => {
  await seedEntry(services, MONDAY);
  await noteExport('2027-01-05T00:00:00Z');
  const day = await deleteEntry(services, MONDAY);
  expect(await openArchive(await exportBytes(services))).toMatchObject({
    records: { entries: [] },
    files: {}
  });
  await noteExport('2027-01-06T00:00:00Z');

  await restoreDay(services, day);
  expect(await read(getBackupState)).toMatchObject({ unexportedDays: 1 });
  expect(listPhotoFiles()).toHaveLength(1);
});

describe('with storage full', () => {
  test('a day can be deleted and brought back though there is no cache to give up', async () => {
    const entry = await seedEntry(services, MONDAY);
    await sweepLeftovers(services);
    fillDisk();

    const day = await deleteEntry(services, MONDAY);
    expect(await read(getEntry, MONDAY)).toBeNull();
    await restoreDay(services, day);
    expect(await read(getEntry, MONDAY)).toEqual(entry);

    fillDisk();
    await deleteEntry(services, MONDAY);
    expect(await read(getEntry, MONDAY)).toBeNull();
  });

  test('an export takes the room of the thumbnails', async () => {
    const { photos } = await seedEntry(services, MONDAY);
    const thumbnail = await services.device.photoFiles.getUri(photos[0].fileUri, 'thumbnail');
    writeFileSync(new URL(thumbnail), Buffer.alloc(200_000));
    fillDisk();

    expect((await openArchive(await exportBytes(services))).records.entries).toHaveLength(1);
  });
});
