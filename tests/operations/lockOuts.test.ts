import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Directory, getContentUri } from 'expo-file-system';
import { sharedFiles } from 'expo-sharing';
import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';
import { createMMKV } from 'react-native-mmkv';

import { diaryFiles } from '@/device/diaryFiles/diaryFiles';
import { saveDamagedFiles, setDiaryAside } from '@/operations/damagedDiary';
import { sweepLeftovers } from '@/operations/launch';
import { getDayCount } from '@/storage/dayCount';
import { saveToJournal } from '@/storage/draftJournal';
import { getDraft, saveDrafts } from '@/storage/draftsStorage';
import { getSetting } from '@/storage/settingsStorage';
import { isDamage } from '@/utils/errorUtils';

import { createTask, getPhotoPath, hash, listPhotoFiles } from '../support/archives';
import { createTestDevice, openTestServices, seedEntry } from '../support/diary';
import { runWithFault } from '../support/faults';
import { fillDisk, phone, resetPhone } from '../support/phone';
import { listFiles, readZip } from '../support/zips';

const DAY = '2027-01-06';
const FIXTURES = join(__dirname, '../fixtures/version-1');
const NOT_A_DATABASE = new Uint8Array(4096).fill(7);

const countDays = ({ database }) => database.read(getDayCount);
const getFailure = () => openTestServices().catch((error) => error);

test('a journal or a setting that is cut short anywhere costs only itself', async () => {
  const { database } = await openTestServices();
  const stored = { date: DAY, body: '저녁에 걸었다', photos: [] };
  await database.write((sql) => saveDrafts(sql, [stored]));
  saveToJournal({ [DAY]: { ...stored, body: '저녁에 걸었다. "바람"' } });
  const journal = createMMKV({ id: 'draftJournal' });
  const whole = journal.getString('journal');

  await fc.assert(
    fc.asyncProperty(fc.nat(whole.length - 1), async (length) => {
      journal.set('journal', whole.slice(0, length));
      const services = await openTestServices();
      expect(await services.database.read((sql) => getDraft(sql, DAY))).toEqual(stored);
    })
  );

  createMMKV({ id: 'settings' }).set('theme', '"nig');
  expect(getSetting('theme')).toBe('retail');
});

describe('a first-release diary on a full device', () => {
  const { entries } = JSON.parse(readFileSync(join(FIXTURES, 'expected.json'), 'utf8'));
  beforeEach(async () => {
    await databaseFile.write(readFileSync(join(FIXTURES, 'diary.db')));
    cpSync(join(FIXTURES, 'documents'), join(phone.root, 'documents'), { recursive: true });
  });

  test('gives up its thumbnails to open', async () => {
    mkdirSync(join(phone.root, 'cache/thumbnails'));
    writeFileSync(join(phone.root, 'cache/thumbnails/old.jpg'), new Uint8Array(100_000));
    fillDisk();

    expect(await countDays(await openTestServices())).toBe(entries.length);
  });

  test('says how much to free if it has none, and opens once that is done', async () => {
    const before = databaseFile.read();
    fillDisk();

    expect((await getFailure()).message).toMatch(/Free 7 MB/);
    expect(hash(databaseFile.read())).toBe(hash(before));

    phone.filledAt += 7 * 2 ** 20;
    expect(await countDays(await openTestServices())).toBe(entries.length);
  });
});

describe('a damaged database', () => {
  const damage = async (bytes = NOT_A_DATABASE) => {
    const { photos } = await seedEntry(await openTestServices(), DAY, { photos: [{}, {}] });
    await databaseFile.write(bytes);
    return Object.fromEntries([
      ['SQLite/diary.db', hash(bytes)],
      ...photos.map(({ fileUri }) => [fileUri, hash(readFileSync(getPhotoPath(fileUri)))])
    ]);
  };

  /** Each file's hash, by its last two names. */
  const getHashes = (files) =>
    Object.fromEntries(
      files.map(([path, bytes]) => [path.split('/').slice(-2).join('/'), hash(bytes)])
    );

  const save = async (which) => {
    const folder = join(phone.root, `chosen-${which}`);
    mkdirSync(folder);
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(getContentUri(folder)));
    expect(await saveDamagedFiles(createTestDevice(), which, createTask())).toBe(true);
    const zip = sharedFiles.at(-1)?.bytes ?? readFileSync(join(folder, listFiles(folder)[0]));
    return readZip(zip);
  };

  test('is saved as it is, before and after it is set aside, and no sweep touches it', async () => {
    const files = await damage();
    saveToJournal({ [DAY]: { date: DAY, body: 'Typed last', photos: [] } });
    expect(isDamage(await getFailure())).toBe(true);

    const { 'unsaved.json': unsaved, ...saved } = await save('current');
    expect(getHashes(Object.entries(saved))).toEqual(files);
    expect(String(unsaved)).toContain('Typed last');

    await setDiaryAside(createTestDevice());
    const services = await openTestServices();
    await sweepLeftovers(services);
    expect(await countDays(services)).toBe(0);
    expect(getHashes(Object.entries(await save('setAside')))).toEqual(files);
  });

  test.each([
    ['emptied', () => undefined],
    ['lost', () => rmSync(getPhotoPath('SQLite'), { recursive: true })]
  ])('is not taken for a new diary if its file was %s', async (_name, finish) => {
    await damage(new Uint8Array());
    finish();

    expect(isDamage(await getFailure())).toBe(true);
    expect(listPhotoFiles()).toHaveLength(2);
  });

  test('loses no file to a kill at any step of setting it aside', async () => {
    for (let at = 0, isKilled = true; isKilled; at++) {
      resetPhone();
      const files = await damage();
      const { error } = await runWithFault({ at, isKill: true }, () =>
        setDiaryAside(createTestDevice())
      );
      isKilled = error !== null;
      if (isDamage(await getFailure())) await setDiaryAside(createTestDevice());
      await sweepLeftovers(await openTestServices());

      const kept = await diaryFiles.listSetAside();
      expect(getHashes(kept.map((path) => [path, readFileSync(getPhotoPath(path))]))).toEqual(
        files
      );
    }
  });
});
