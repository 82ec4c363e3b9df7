import { rmSync } from 'node:fs';

import { logPurchase } from '@/operations/logPurchase';
import { saveEdit } from '@/operations/saveEdit';
import { getBackupState } from '@/storage/backupStorage';
import { saveToJournal } from '@/storage/draftJournal';

import {
  exportBytes,
  getPhotoPath,
  getState,
  importBytes,
  listPhotoFiles,
  seedFullDiary,
  stageBytes
} from '../support/archives';
import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { resetPhone } from '../support/phone';

let services, archive, archived;
beforeEach(async () => {
  services = await openTestServices();
  await seedFullDiary(services);
  [archive, archived] = [await exportBytes(services), await getState(services)];
});

const getBackup = () => services.database.read(getBackupState);

test('an import keeps the new phone’s days: whole where they fit, else as drafts', async () => {
  resetPhone();
  services = await openTestServices();
  const today = await seedEntry(services, '2027-01-06', { ball: 9, body: 'Today' });
  await seedEntry(services, '2027-01-03', { ball: 45, body: 'The same ball' });
  await seedEntry(services, '2027-01-04', { ball: 2, body: 'Other writing' });
  const photos = [await createPhoto(services)];
  saveToJournal({ '2027-01-05': { date: '2027-01-05', body: 'Half a sent', photos } });
  await logPurchase(services, {
    weekId: '2027-01-03',
    bought: true,
    tickets: 1,
    spent: 1000,
    won: 0
  });
  const kept = [
    { date: '2027-01-03', as: 'ballTaken' },
    { date: '2027-01-04', as: 'otherWriting' },
    { date: '2027-01-05', as: 'draft' },
    { date: '2027-01-06', as: 'entry' }
  ];

  expect((await stageBytes(services, archive)).lacked).toEqual(kept);
  expect(await importBytes(services, archive, 'keep')).toEqual(kept);

  const state = await getState(services);
  expect(state.entries).toEqual([...archived.entries, { ...today, photos: undefined }]);
  expect(state.drafts.map(({ body, photos }) => [body, photos.length])).toEqual([
    ['The same ball', 1],
    ['Other writing\n\nAn edit', 3],
    ['Half a sent', 2]
  ]);
  expect(state).toMatchObject({ deliveries: archived.deliveries, theme: 'night' });
  expect(state.purchases).toHaveLength(3);
  expect(JSON.stringify(state)).not.toContain('"fileUri":null');
  expect(listPhotoFiles()).toHaveLength(15);
  expect(await getBackup()).toEqual({
    lastExport: { exportedAt: '2027-01-06T12:00:00.000Z', via: 'import' },
    // Today, and the entry that now has an edit which the export lacks.
    unexportedDays: 2
  });

  // The same import again changes nothing more, and what was kept can be exported.
  await importBytes(services, archive, 'keep');
  expect(await getState(services)).toEqual(state);
  await importBytes(services, await exportBytes(services));
  expect(await getState(services)).toEqual(state);
});

test('a diary’s own export lacks nothing until a day is edited, whatever the clock says', async () => {
  expect((await stageBytes(services, archive)).lacked).toEqual([]);
  await importBytes(services, archive);
  expect(await getBackup()).toMatchObject({ unexportedDays: 0 });

  services.device.clock.set('2020-01-01T12:00');
  const photos = [await createPhoto(services)];
  for (const body of ['Edited', 'Edited twice']) {
    await saveEdit(services, { date: '2026-12-29', body, photos });
  }
  expect(await getBackup()).toMatchObject({ unexportedDays: 1 });
  expect((await stageBytes(services, archive)).lacked).toEqual([
    { date: '2026-12-29', as: 'otherWriting' }
  ]);
});

test('a copy that arrived without a photo is mended by an export, with no false draft', async () => {
  listPhotoFiles().forEach((fileUri, index) => index % 2 && rmSync(getPhotoPath(fileUri)));
  expect(await importBytes(services, archive, 'keep')).toEqual([]);
  expect(await getState(services)).toEqual(archived);
});
