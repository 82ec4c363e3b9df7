import { rmSync } from 'node:fs';

import { checkResult } from '@/operations/checkResult';
import { completeEntry } from '@/operations/completeEntry';
import { deleteEntry } from '@/operations/deleteEntry';
import { sweepLeftovers } from '@/operations/launch';
import { logPurchase } from '@/operations/logPurchase';
import { saveEdit } from '@/operations/saveEdit';
import { getBackupState, saveLastExport } from '@/storage/backupStorage';
import { saveToJournal } from '@/storage/draftJournal';
import { getDraft } from '@/storage/draftsStorage';
import { getEntry } from '@/storage/entriesStorage';
import { starPhoto } from '@/utils/draftPhotoUtils';

import {
  exportBytes,
  getPhotoPath,
  getState,
  importBytes,
  listPhotoFiles,
  listRemoved,
  seedFullDiary
} from '../support/archives';
import { createPhoto, openTestServices, seedEntry, seedWeek } from '../support/diary';
import { resetPhone } from '../support/phone';

let services, archive, archived;
beforeEach(async () => {
  services = await openTestServices();
  await seedFullDiary(services);
  [archive, archived] = [await exportBytes(services), await getState(services)];
});

const getBackup = () => services.database.read(getBackupState);

const read = (get, date) => services.database.read((sql) => get(sql, date));
const getRemovals = async () =>
  (await listRemoved(services)).map(({ date, reason, body }) => [date, reason, body]);
const NOTHING = { added: [], updated: [], setAside: [], logged: [], lostLines: [], mendedCount: 0 };

const reinstall = async () => {
  resetPhone();
  services = await openTestServices();
};

test('Keep adds what the new phone lacks, and sets aside what meets its own days', async () => {
  await reinstall();
  await seedEntry(services, '2026-12-27', { ball: 34, body: 'Other writing, and Monday’s ball' });
  await seedEntry(services, '2027-01-06', { ball: 9, body: 'Today' });
  const photos = [await createPhoto(services)];
  saveToJournal({ '2027-01-05': { date: '2027-01-05', body: 'Half a sent', photos } });
  await logPurchase(services, {
    weekId: '2026-11-01',
    bought: true,
    tickets: 1,
    spent: 1000,
    won: 0
  });
  const own = await getState(services);

  expect(await importBytes(services, archive, 'keep')).toEqual({
    ...NOTHING,
    added: ['2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-04'],
    setAside: ['2026-12-27', '2026-12-28', '2027-01-05'],
    logged: ['2026-12-27'],
    lostLines: ['2026-12-27']
  });

  const state = await getState(services);
  expect(state).toMatchObject({
    entries: [own.entries[0], ...archived.entries.slice(2), own.entries[1]],
    drafts: [archived.drafts[0], ...own.drafts],
    purchases: [...own.purchases, archived.purchases[1]],
    drawResults: archived.drawResults,
    deliveries: [],
    theme: 'retail',
    reminderOn: false
  });
  expect(await getRemovals()).toEqual([
    ['2026-12-27', 'unplaced', 'Written on 2026-12-27'],
    ['2026-12-28', 'unplaced', 'Written on 2026-12-28'],
    ['2027-01-05', 'unplaced', '']
  ]);
  expect(JSON.stringify(state)).not.toContain('"fileUri":null');
  expect(await getBackup()).toEqual({
    lastExport: { exportedAt: '2027-01-06T12:00:00.000Z', via: 'import' },
    unexportedDays: 2
  });

  // The same import again changes nothing, and what was set aside lasts, also through an export.
  expect(await importBytes(services, archive, 'keep')).toEqual({
    ...NOTHING,
    lostLines: ['2026-12-27']
  });
  await sweepLeftovers(await openTestServices({ at: '2030-01-01T12:00' }));
  expect(await getState(services)).toEqual(state);
  const second = await exportBytes(services);
  await reinstall();
  await importBytes(services, second);
  expect([await getState(services), listPhotoFiles().length]).toEqual([state, 14]);
});

test('an export’s morning draft does not become an edit of the day that was completed since', async () => {
  const photos = [await createPhoto(services)];
  await completeEntry(services, { date: '2027-01-05', body: 'Rewritten', photos });

  expect(await importBytes(services, archive, 'keep')).toEqual({
    ...NOTHING,
    setAside: ['2027-01-05']
  });
  expect(await read(getDraft, '2027-01-05')).toBeNull();
});

test.each([
  ['new words', (entry) => ({ ...entry, body: 'Edited' })],
  ['a removed photo', (entry) => ({ ...entry, photos: entry.photos.slice(1) })],
  ['a moved star', (entry) => ({ ...entry, photos: starPhoto(entry.photos, entry.photos[0].id) })]
])('of two versions the later wins whole, on either side: %s', async (_name, edit) => {
  const date = '2027-01-04';
  // An edit is later than its entry whatever the clock says.
  services.device.clock.set('2020-01-01T12:00');
  await saveEdit(services, edit(await read(getEntry, date)));
  const [newer, { entries, photos }] = [await exportBytes(services), await getState(services)];

  expect(await importBytes(services, archive, 'keep')).toEqual({ ...NOTHING, setAside: [date] });
  expect(await getState(services)).toMatchObject({ entries, photos });

  await importBytes(services, archive);
  expect(await listRemoved(services)).toEqual([]);
  expect(await importBytes(services, newer, 'keep')).toEqual({
    ...NOTHING,
    updated: [date],
    setAside: [date]
  });
  expect(await getState(services)).toMatchObject({ entries, photos, drafts: [archived.drafts[1]] });
  expect(await getRemovals()).toEqual([
    [date, 'replaced', archived.entries.at(-1).body],
    [date, 'replaced', 'An edit']
  ]);
  // Both versions share the files of the photos that they share.
  expect(listPhotoFiles()).toHaveLength(11);
});

test.each([
  ['whose line is whole', async () => undefined],
  ['whose line was withdrawn', () => deleteEntry(services, '2026-12-29')]
])('Keep alters no rank of a checked week %s', async (_name, prepare) => {
  await reinstall();
  await seedWeek(services, '2026-12-27', [1, 2, 4, 5, 6, 8, 9]);
  await checkResult(services, '2026-12-27', { winning: [1, 2, 4, 5, 44, 45], winningBonus: 43 });
  await prepare();
  const { entries, drawResults } = await getState(services);

  await importBytes(services, archive, 'keep');

  expect(drawResults).toMatchObject([{ rank: 4 }]);
  expect(await getState(services)).toMatchObject({
    entries: [...entries, archived.entries.at(-1)],
    drawResults
  });
});

test('ids that another day has here are no obstacle, and the second import adds nothing', async () => {
  await reinstall();
  await seedEntry(services, '2026-06-01', {
    id: archived.entries[0].id,
    photos: [{ id: archived.photos[0].id }]
  });
  await importBytes(services, archive, 'keep');
  expect((await getState(services)).entries).toHaveLength(9);
  expect(await importBytes(services, archive, 'keep')).toEqual(NOTHING);
});

test('an older export does not take the place of the last one', async () => {
  const lastExport = { exportedAt: '2027-02-01T00:00:00.000Z', via: 'folder' };
  await services.database.write((sql) => saveLastExport(sql, lastExport));
  await seedEntry(services, '2027-01-06', { ball: 9 });
  await importBytes(services, archive, 'keep');
  expect(await getBackup()).toEqual({ lastExport, unexportedDays: 1 });
});

test('a copy that arrived without some photos is mended by an export', async () => {
  listPhotoFiles().forEach((fileUri, index) => index % 2 && rmSync(getPhotoPath(fileUri)));
  expect(await importBytes(services, archive, 'keep')).toEqual({ ...NOTHING, mendedCount: 5 });
  expect(await getState(services)).toEqual(archived);
});
