import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFile } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import { bringBack } from '@/operations/bringBack';
import { deleteEntry } from '@/operations/deleteEntry';
import { sweepLeftovers } from '@/operations/launch';
import { getBackupState } from '@/storage/backupStorage';
import { getJournal } from '@/storage/draftJournal';

import { exportBytes, getState, importBytes } from '../support/archives';
import { openTestServices } from '../support/diary';
import { phone } from '../support/phone';

describe.each([
  ['version-1', 8, { '2027-01-05': 'Only in the journal' }],
  ['version-2', 2, { '2027-01-05': '', '2027-01-06': 'Half a sentence, ended in the journal' }]
])('what %s wrote', (version, unexportedDays, newDrafts) => {
  const getPath = (name) => join(__dirname, '../fixtures', version, name);
  const expected = JSON.parse(readFileSync(getPath('expected.json'), 'utf8'));

  test.each(['replace', 'keep'])('its archive imports whole with %s', async (choice) => {
    const services = await openTestServices();
    await importBytes(services, readFileSync(getPath('archive.zip')), choice);
    const settings = choice === 'keep' && { theme: 'retail', reminderOn: false };
    expect(await getState(services)).toEqual({ ...expected, ...settings });
  });

  test('its diary opens whole, with the pending journal and every unsaved edit', async () => {
    await databaseFile.write(new Uint8Array(readFileSync(getPath('diary.db'))));
    cpSync(getPath('documents'), join(phone.root, 'documents'), { recursive: true });
    createMMKV({ id: 'draftJournal' }).set(
      'journal',
      readFileSync(getPath('journal.json'), 'utf8')
    );

    const services = await openTestServices();
    await sweepLeftovers(services);

    const state = await getState(services);
    const { theme: _theme, reminderOn: _reminderOn, drafts: _drafts, ...records } = expected;
    expect(state).toMatchObject(records);
    expect(Object.fromEntries(state.drafts.map(({ date, body }) => [date, body]))).toEqual({
      '2026-12-29': 'Written on 2026-12-29. An edit in the journal',
      '2027-01-04': 'An edit',
      ...newDrafts
    });
    expect(JSON.stringify(state)).not.toContain('"fileUri":null');
    expect(getJournal()).toEqual({});
    expect(await services.database.read(getBackupState)).toMatchObject({ unexportedDays });

    await bringBack(services, await deleteEntry(services, '2026-12-29'));
    await importBytes(services, await exportBytes(services));
    expect(await getState(services)).toEqual(state);
  });
});
