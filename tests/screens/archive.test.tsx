import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseDocument } from 'expo-document-picker';
import { Directory, getContentUri } from 'expo-file-system';
import { shareAsync, sharedFiles } from 'expo-sharing';
import { Platform } from 'react-native';

import { logPurchase } from '@/operations/logPurchase';
import { addDays } from '@/utils/dateUtils';

import {
  getPhotoPath,
  getState,
  listLeftovers,
  listPhotoFiles,
  seedFullDiary
} from '../support/archives';
import { seedEntry } from '../support/diary';
import { createFakeReminderScheduler } from '../support/fakeReminderScheduler';
import { phone, resetPhone } from '../support/phone';
import { press, renderApp } from '../support/renderApp';

const ARCHIVE = readFileSync(join(__dirname, '../fixtures/version-1/archive.zip'));

const expectStatus = (text) =>
  waitFor(() => expect(screen.getByTestId('export-status')).toHaveTextContent(text));

/** Takes the first way out that the platform offers, and returns the file. */
const keepExport = async () => {
  if (Platform.OS === 'ios') {
    await press('export-share');
    await expectStatus(/cannot tell whether it was kept/);
    await press('export-arrived');
    await expectStatus(/Noted as your last export/);
    return sharedFiles[0].bytes;
  }
  const folder = join(phone.root, 'Download');
  mkdirSync(folder);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(getContentUri(folder)));
  await press('export-folder');
  await expectStatus(/Saved to the folder/);
  return readFileSync(join(folder, 'lucky-diary-2027-01-06-210000.zip'));
};

test('acceptance check 11: export, delete the app’s data and import restores everything', async () => {
  const first = await renderApp({
    path: 'settings',
    seed: seedFullDiary,
    reminderScheduler: createFakeReminderScheduler()
  });
  const before = await getState(first.services);
  await press('settings-export');
  await expectStatus(/not a backup until/);
  fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));
  const archive = await keepExport();
  await waitFor(() => expect(screen.getByTestId('export-close')).toBeEnabled());
  await press('export-close');
  expect(listLeftovers()).toEqual([]);
  expect(screen.getByTestId('last-export')).toHaveTextContent(/Last export: Jan 6, 2027No day/);

  screen.unmount();
  resetPhone();
  const reminderScheduler = createFakeReminderScheduler();
  const second = await renderApp({ reminderScheduler });
  expect(await screen.findByTestId('slot-2027-01-04')).toHaveAccessibleName(/backfillable$/);
  await press('tab-Settings');
  chooseDocument(archive, '내 일기 (1).bin');
  await press('settings-import');
  expect(await screen.findByTestId('import-archive')).toHaveTextContent(
    /8 entries, the latest on Jan 4, 2027/
  );
  expect(screen.getByTestId('import-present')).toHaveTextContent(/No entries/);
  await press('import-confirm');
  await press('import-done');

  expect(await getState(second.services)).toEqual(before);
  expect(screen.getByTestId('theme-night')).toBeChecked();
  await waitFor(() => expect(reminderScheduler.pending).not.toEqual([]));
  await press('tab-ThisWeek');
  expect(await screen.findByTestId('slot-2027-01-04')).toHaveAccessibleName(/ball 45$/);
});

test('Keep is offered beside a single purchase, says what it adds, and leaves the settings', async () => {
  const purchase = { weekId: '2027-01-03', bought: true, tickets: 1, spent: 1000, won: 0 };
  const { services } = await renderApp({
    path: 'settings',
    seed: (fresh) => logPurchase(fresh, purchase)
  });
  chooseDocument(ARCHIVE);
  await press('settings-import');
  expect(await screen.findByTestId('import-added')).toHaveTextContent(
    'AddedDec 27, 2026 – Jan 2, 2027; Jan 4, 2027 – Jan 5, 2027'
  );
  await press('import-keep');
  await press('import-done');
  expect(screen.getByTestId('theme-retail')).toBeChecked();
  expect((await getState(services)).purchases).toContainEqual(purchase);

  chooseDocument(ARCHIVE);
  await press('settings-import');
  expect(await screen.findByTestId('import-nothing')).toBeOnTheScreen();
  expect(screen.getByTestId('import-keep')).toBeOnTheScreen();
});

test('backing out, a bad file and a failed switch all leave the diary as it was', async () => {
  const { services } = await renderApp({
    path: 'settings',
    seed: (fresh) => seedEntry(fresh, '2026-06-01')
  });
  const before = [await getState(services), listPhotoFiles()];

  await press('settings-import');
  expect(await screen.findByTestId('import-cancelled')).toHaveTextContent(/nothing changed/);

  chooseDocument(Buffer.from('Dear diary'));
  await press('settings-import');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^Import failed, nothing changed\. This is not a zip/
  );
  await press('backup-close');

  chooseDocument(ARCHIVE);
  await press('settings-import');
  expect(await screen.findByTestId('import-present')).toHaveTextContent(
    /1 entry, the latest on Jun 1, 2026/
  );
  await press('import-cancel');
  expect(await screen.findByTestId('import-cancelled')).toBeOnTheScreen();

  chooseDocument(ARCHIVE);
  await press('settings-import');
  await screen.findByTestId('import-confirm');
  phone.isDiskFull = true;
  await press('import-confirm');
  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing changed.* out of space/);
  expect([await getState(services), listPhotoFiles()]).toEqual(before);
});

test('an export names a missing photo, and survives a share sheet that fails', async () => {
  await renderApp({
    path: 'settings',
    seed: async (services) => {
      const { photos } = await seedEntry(services, '2027-01-04', { photos: [{}, {}] });
      rmSync(getPhotoPath(photos[1].fileUri));
    }
  });
  await press('settings-export');
  expect(await screen.findByText(/1 photo has no file.*Jan 4, 2027 at 10:01/)).toBeOnTheScreen();
  expect(Boolean(screen.queryByTestId('export-folder'))).toBe(Platform.OS === 'android');

  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
  await press('export-share');
  expect(await screen.findByRole('alert')).toHaveTextContent(/That did not work/);
  await expectStatus(/not a backup until/);
  await press('export-share');
  await expectStatus(/cannot tell whether it was kept/);
  expect(sharedFiles).toMatchObject([{ options: { mimeType: 'application/zip' } }]);

  // The sheet may have been dismissed, so without the diarist's word it does not count.
  await waitFor(() => expect(screen.getByTestId('export-close')).toBeEnabled());
  await press('export-close');
  expect(screen.getByTestId('last-export')).toHaveTextContent(/No export.*1 day is not backed up/);
});

test('This Week asks for an export at 30 days, can be put off, and stops after one', async () => {
  const seedDays = async (services, from, count) => {
    for (let day = from; day < from + count; day++)
      await seedEntry(services, addDays('2026-10-01', day));
  };
  const { services, restart } = await renderApp({ seed: (fresh) => seedDays(fresh, 0, 29) });
  const isAskingAt = async (from, count) => {
    await seedDays(services, from, count);
    await restart();
    // Settings shows when the count, which This Week shares, has been read.
    await press('tab-Settings');
    await screen.findByTestId('last-export');
    await press('tab-ThisWeek');
    await screen.findByTestId('slot-2027-01-06');
    return screen.queryByTestId('week-export') !== null;
  };
  expect([await isAskingAt(29, 0), await isAskingAt(29, 1)]).toEqual([false, true]);
  await press('week-export-later');
  expect(screen.queryByTestId('week-export')).toBeNull();
  expect([await isAskingAt(30, 13), await isAskingAt(43, 1)]).toEqual([false, true]);

  expect(screen.getByTestId('week-export')).toHaveTextContent(/44 days are not backed up/);
  await press('week-export');
  await keepExport();
  await waitFor(() => expect(screen.queryByTestId('week-export')).toBeNull());
});
