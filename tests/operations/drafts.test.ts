import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';
import { createMMKV } from 'react-native-mmkv';

import { ALL_DATES } from '@/lib/constants/dates';
import { photoSchema } from '@/lib/photoSchema';
import { createAutosave, storeJournal } from '@/operations/autosave';
import { completeEntry } from '@/operations/completeEntry';
import { deleteEntry } from '@/operations/deleteEntry';
import { discardDraft } from '@/operations/discardDraft';
import { moveWriting } from '@/operations/moveWriting';
import { createFileHold, deleteUnusedPhotoFiles, sweepPhotoFiles } from '@/operations/photoStore';
import { saveEdit } from '@/operations/saveEdit';
import { getJournal, saveToJournal } from '@/storage/draftJournal';
import { getDraft, getDraftsBetween, saveDrafts } from '@/storage/draftsStorage';
import { getEntriesBetween, getEntry } from '@/storage/entriesStorage';

import { exportBytes, importBytes } from '../support/archives';
import { createPhoto, openTestServices, seedEntry } from '../support/diary';
import { phone, resetPhone } from '../support/phone';

const DAY = '2027-01-06';
const FIXTURES = join(__dirname, '../fixtures/version-1');

const journalFile = createMMKV({ id: 'draftJournal' });

const type = (date, body, photos = []) => saveToJournal({ [date]: { date, body, photos } });
const readDraft = ({ database }, date = DAY) => database.read((sql) => getDraft(sql, date));
const getBodies = async ({ database }) =>
  Object.fromEntries(
    (await database.read((sql) => getDraftsBetween(sql, ...ALL_DATES))).map(({ date, body }) => [
      date,
      body
    ])
  );

/** Starts again after a kill that left the journal's file as it was at some earlier moment. */
const restartWith = (journal) => {
  journalFile.set('journal', journal ?? '[]');
  return openTestServices();
};

test('a change is readable at once, and leaves the journal only when the database has it', async () => {
  const services = await openTestServices();
  const onOutcome = jest.fn();
  const autosave = createAutosave(services, DAY, onOutcome);
  const getRows = () => services.database.read((sql) => sql.getAllAsync('SELECT body FROM drafts'));
  const draft = { date: DAY, body: 'One', photos: [] };

  phone.isDiskFull = true;
  autosave.change(draft);
  await autosave.flush();
  expect(String(onOutcome.mock.lastCall)).toMatch(/full/);
  expect(await readDraft(services)).toEqual(draft);

  phone.isDiskFull = false;
  const saving = autosave.flush();
  autosave.change({ ...draft, body: 'Two' });
  await saving;
  expect(await getRows()).toEqual([{ body: 'One' }]);
  expect(getJournal()[DAY].body).toBe('Two');

  await autosave.flush();
  expect([await getRows(), getJournal()]).toEqual([[{ body: 'Two' }], {}]);
});

test('however far the journal lags, the newest text wins and an ended draft stays gone', async () => {
  const anyStep = fc.record({
    action: fc.constantFrom('type', 'type', 'type', 'store', 'finish', 'discard', 'delete', 'kill'),
    date: fc.constantFrom('2027-01-05', DAY),
    lag: fc.nat(4)
  });
  const run = async (steps) => {
    resetPhone();
    let services = await openTestServices();
    // What the diarist should see, and the journal's file, after each step since the last launch.
    let drafts = {};
    let history = [{ drafts, file: undefined }];
    let storedAt = 0;

    for (const [index, { action, date, lag }] of [...steps, { action: 'kill', lag: 2 }].entries()) {
      const { [date]: body, ...others } = drafts;
      const isFilled = Boolean(date && (await services.database.read((s) => getEntry(s, date))));
      if (action === 'kill') {
        const at = Math.max(0, history.length - 1 - lag);
        services = await restartWith(history[at].file);
        drafts = history[Math.max(at, storedAt)].drafts;
        [history, storedAt] = [[], 0];
      } else if (action === 'type') {
        drafts = { ...drafts, [date]: `Text ${index}` };
        type(date, drafts[date]);
      } else {
        if (action === 'store') await storeJournal(services);
        else if (action === 'discard') await discardDraft(services, date);
        else if (action === 'delete' && isFilled) await deleteEntry(services, date);
        else if (action === 'finish' && body) {
          const draft = { date, body, photos: [await createPhoto(services)] };
          await (isFilled ? saveEdit : completeEntry)(services, draft);
        } else continue;
        if (action !== 'store') drafts = others;
        storedAt = history.length;
      }
      history.push({ drafts, file: journalFile.getString('journal') });
      expect(await getBodies(services)).toEqual(drafts);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 16 }), run), {
    numRuns: 30
  });
});

test('a draft that an import replaced does not come back from the journal', async () => {
  const services = await openTestServices();
  await seedEntry(services, '2027-01-04');
  const archive = await exportBytes(services);
  type(DAY, 'Before the import');
  const lagging = journalFile.getString('journal');

  await importBytes(services, archive);

  expect(await getBodies(await restartWith(lagging))).toEqual({});
});

test('a save that queues behind a discard does not bring the draft back', async () => {
  const services = await openTestServices();
  type(DAY, 'Unwanted');
  await Promise.all([discardDraft(services, DAY), storeJournal(services)]);
  expect(await readDraft(services)).toBeNull();
});

test('moved writing follows the other draft once, and its photos stay with their day', async () => {
  const services = await openTestServices();
  const [monday, tuesday] = ['2027-01-04', '2027-01-05'];
  const photos = [await createPhoto(services)];
  await seedEntry(services, monday);
  type(tuesday, 'Begun');
  type(DAY, 'Went on', photos);

  await expect(moveWriting(services, DAY, monday)).rejects.toThrow(/written already/);
  await expect(moveWriting(services, DAY, '2027-01-07')).rejects.toThrow(/Thursday/);
  await Promise.all([1, 2].map(() => moveWriting(services, DAY, tuesday)));

  expect(await readDraft(services, tuesday)).toEqual({
    date: tuesday,
    body: 'Begun\n\nWent on',
    photos: []
  });
  expect(await readDraft(services)).toEqual({ date: DAY, body: '', photos });
});

test('an edit cannot gain a photo without its file, but may keep one that it never had', async () => {
  const services = await openTestServices();
  const entry = await seedEntry(services, DAY);
  const added = await createPhoto(services, { isCover: false });
  await services.device.photoFiles.remove([entry.photos[0].fileUri, added.fileUri]);

  await expect(saveEdit(services, { ...entry, photos: [...entry.photos, added] })).rejects.toThrow(
    /file of photo 2 is missing/
  );
  await saveEdit(services, { ...entry, body: 'Edited' });

  expect(await services.database.read((sql) => getEntry(sql, DAY))).toMatchObject({
    body: 'Edited',
    photos: entry.photos
  });
});

test('a held file outlasts any clearing up, and goes with its last hold', async () => {
  const services = await openTestServices();
  const photo = await createPhoto(services);
  const holds = [createFileHold(services), createFileHold(services)];
  holds.forEach((hold) => hold.add([photo]));

  await deleteUnusedPhotoFiles(services, [photo.fileUri]);
  await holds[0].release();
  expect(await services.device.photoFiles.list()).toEqual([photo.fileUri]);

  await holds[1].release();
  expect(await services.device.photoFiles.list()).toEqual([]);
});

test('a malformed photo in a draft costs neither the writing nor the other photos', async () => {
  const services = await openTestServices();
  const photo = await createPhoto(services);
  const photos = [null, { ...photo, width: 'wide' }, photo];
  await services.database.write((sql) => saveDrafts(sql, [{ date: DAY, body: 'Kept', photos }]));
  expect(await readDraft(services)).toEqual({ date: DAY, body: 'Kept', photos: [photo] });
});

describe('a diary of version 1', () => {
  const expected = JSON.parse(readFileSync(join(FIXTURES, 'expected.json'), 'utf8'));
  const install = async (journal) => {
    await databaseFile.write(new Uint8Array(readFileSync(join(FIXTURES, 'diary.db'))));
    cpSync(join(FIXTURES, 'documents'), join(phone.root, 'documents'), { recursive: true });
    return restartWith(JSON.stringify(journal));
  };

  test('is migrated to the photo schema’s columns, with every entry and draft', async () => {
    const services = await install({});
    const [columns, entries, drafts] = await services.database.read(async (sql) => [
      await sql.getAllAsync("SELECT name FROM pragma_table_info('photos')"),
      await getEntriesBetween(sql, ...ALL_DATES),
      await getDraftsBetween(sql, ...ALL_DATES)
    ]);
    const getIds = (records) => records.flatMap(({ photos }) => photos.map(({ id }) => id));

    expect(columns.map(({ name }) => name).sort()).toEqual(
      ['entryId', ...Object.keys(photoSchema.shape)].sort()
    );
    expect(entries).toMatchObject(expected.entries);
    expect(getIds(entries)).toEqual(expected.photos.map(({ id }) => id));
    expect(getIds(drafts)).toEqual(getIds(expected.drafts));
  });

  test('keeps its pending journal with that draft’s photo, and takes it in only once', async () => {
    const photo = await createPhoto(await openTestServices());
    const typed = { date: DAY, body: 'Only in the journal', photos: [photo] };
    const journal = { [DAY]: typed, '2027-01-05': null };
    const services = await install(journal);
    await sweepPhotoFiles(services);

    expect(await getBodies(services)).toEqual({ '2027-01-04': 'An edit', [DAY]: typed.body });
    await completeEntry(services, await readDraft(services));

    const restarted = await restartWith(JSON.stringify(journal));
    expect(await getBodies(restarted)).toEqual({ '2027-01-04': 'An edit' });
  });

  test('is not cut short by a journal that had fallen behind', async () => {
    const [{ date, body }] = expected.entries;
    const services = await install({
      '2027-01-04': { date: '2027-01-04', body: 'An e', photos: [] },
      [date]: { date, body: body.slice(0, 3), photos: [] }
    });
    expect(await getBodies(services)).toEqual({ '2027-01-04': 'An edit', '2027-01-05': '' });
  });
});
