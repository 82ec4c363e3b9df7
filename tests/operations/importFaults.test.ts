import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';
import { zipper } from 'react-native-zip-archive';

import { discardImport } from '@/operations/archive/stageImport';
import { sweepLeftovers } from '@/operations/launch';
import { getSetting, saveSetting } from '@/storage/settingsStorage';

import {
  createTask,
  exportBytes,
  getState,
  importBytes,
  listLeftovers,
  listPhotoFiles,
  openArchive,
  packArchive,
  seedFullDiary,
  stageBytes
} from '../support/archives';
import { openTestServices, seedEntry } from '../support/diary';
import { runWithFault } from '../support/faults';
import { phone, resetPhone } from '../support/phone';

jest.mock('@/storage/settingsStorage', () => {
  const real = jest.requireActual('@/storage/settingsStorage');
  return {
    ...real,
    saveSetting: (key, value) => {
      require('../support/faults').reachStep(`set ${key}`);
      real.saveSetting(key, value);
    }
  };
});

const POSITION = { date: '2026-06-01', block: 0, fraction: 0.5 };

let services, archive, newDiary, oldDiary, oldFiles;

beforeEach(async () => {
  services = await openTestServices();
  await seedFullDiary(services);
  [archive, newDiary] = [await exportBytes(services), await getState(services)];
  resetPhone();
  services = await openTestServices();
  await seedEntry(services, '2026-06-01', { photos: [{}, {}] });
  saveSetting('readingPosition', POSITION);
  [oldDiary, oldFiles] = [await getState(services), listPhotoFiles()];
});

const expectUntouched = async () => {
  expect(await getState(services)).toEqual(oldDiary);
  expect(getSetting('readingPosition')).toEqual(POSITION);
  expect(listPhotoFiles()).toEqual(oldFiles);
};

test.each([
  ['a failure', false, 'replace'],
  ['a kill', true, 'keep']
])('%s at every step leaves the old diary or the new one, whole', async (_name, isKill, choice) => {
  const [oldDatabase, oldDocuments] = [databaseFile.read(), join(phone.root, 'documents')];
  const startOver = async () => {
    resetPhone();
    await databaseFile.write(oldDatabase.slice());
    cpSync(oldDocuments, join(phone.root, 'documents'), { recursive: true });
    saveSetting('readingPosition', POSITION);
    services = await openTestServices();
  };
  await startOver();
  const { steps } = await runWithFault({}, () => importBytes(services, archive, choice));
  const [imported, fileCount] = [await getState(services), choice === 'keep' ? 13 : 11];
  expect(imported.entries).toEqual(expect.arrayContaining(newDiary.entries));
  expect(steps).toEqual(expect.arrayContaining(['list zip', 'COMMIT']));
  expect(steps.includes('set theme')).toBe(choice === 'replace');

  for (let at = 0; at < steps.length; at++) {
    await startOver();
    const isSwitched = at > steps.indexOf('COMMIT');
    const { error } = await runWithFault({ at, isKill }, () =>
      importBytes(services, archive, choice)
    );
    // A failure to tidy is no failure to import, and "nothing changed" is said only when true.
    const isNew = isKill ? isSwitched : error === null;
    if (isSwitched) expect(error).toBeNull();
    if (!isKill && !isNew) await expectUntouched();

    databaseFile.rollBack();
    services = await openTestServices();
    await sweepLeftovers(services);
    if (isNew) {
      expect(await getState(services)).toEqual(imported);
      expect(getSetting('readingPosition')).toEqual(choice === 'keep' ? POSITION : null);
      expect(listPhotoFiles()).toHaveLength(fileCount);
    } else {
      await expectUntouched();
    }
    expect(listLeftovers().filter((path) => path.startsWith('cache'))).toEqual([]);
  }
});

test('imported settings are applied once, and not again at the next launch', async () => {
  await importBytes(services, archive);
  saveSetting('theme', 'grid');
  await sweepLeftovers(await openTestServices());
  expect(getSetting('theme')).toBe('grid');
});

test('imported settings that a kill kept from the disk are applied at the next launch', async () => {
  await importBytes(services, archive);
  saveSetting('theme', 'retail');
  saveSetting('appliedImport', null);
  await openTestServices();
  expect(getSetting('theme')).toBe('night');
});

test('the sweep spares an import that waits for its answer, and a no removes it', async () => {
  const staged = await stageBytes(services, archive);
  await sweepLeftovers(services);
  expect(listPhotoFiles()).toHaveLength(oldFiles.length + 11);
  await discardImport(services, staged);
  await expectUntouched();
});

test.each(['opening', 'unpacking', 'checking'])('stopping while %s changes nothing', async (at) => {
  const controller = new AbortController();
  const task = createTask(({ activity }) => activity === at && controller.abort(), controller);
  await expect(stageBytes(services, archive, task)).rejects.toThrow('Stopped');
  await expectUntouched();
  expect(listLeftovers()).toEqual([]);
});

test('an extraction that reports success and leaves a photo out is caught', async () => {
  zipper.drops = 'drafts/2027-01-05-0.jpg';
  await expect(importBytes(services, archive)).rejects.toThrow(/damaged: Jan 5, 2027/);
  await expectUntouched();
});

/** Damage that misses all that matters may pass, but then the archive must be read as it was. */
const expectRefusedOrIntact = async (bytes, isIntact) => {
  const staged = await stageBytes(services, bytes).catch((error) => {
    expect(error).toMatchObject({ name: 'DiaryError' });
  });
  if (staged) {
    await isIntact(staged);
    await discardImport(services, staged);
  }
  await expectUntouched();
  expect(listLeftovers()).toEqual([]);
};

test('seeded damage to the zip is refused with a cause, or harmless', async () => {
  const { records } = await openArchive(archive);
  const position = fc.noBias(fc.nat(archive.length - 1));
  // The list at the end is a small part of the file, and the part that steers the reader.
  const spot = fc.oneof(
    position,
    fc.noBias(fc.integer({ min: archive.length - 1200, max: archive.length - 1 }))
  );
  const damage = fc.oneof(
    position.map((end) => archive.subarray(0, end)),
    spot.map((start) => Buffer.concat([archive.subarray(0, start), archive.subarray(start + 9)])),
    fc.tuple(spot, fc.uint8Array({ minLength: 1, maxLength: 8 })).map(([start, noise]) => {
      const copy = Buffer.from(archive);
      Buffer.from(noise).copy(copy, start);
      return copy;
    })
  );
  await fc.assert(
    fc.asyncProperty(damage, (bytes) =>
      expectRefusedOrIntact(bytes, (staged) => {
        expect(staged.archive.entries).toEqual(records.entries);
        expect(staged.missingPhotos).toEqual([]);
      })
    ),
    { numRuns: 60 }
  );
});

test('seeded damage to the records is refused with a cause, or can be stored and exported', async () => {
  const { records, files } = await openArchive(archive);
  const getPaths = (value) =>
    value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => [
          [key],
          ...getPaths(value[key]).map((rest) => [key, ...rest])
        ])
      : [];
  const paths = getPaths(records);
  const readAt = (root, path) => path.reduce((value, key) => value[key], root);
  const somePath = fc.noBias(fc.constantFrom(...paths));
  const replacement = fc.oneof(
    fc.constantFrom(undefined, null, '', 0, -1, 46, 1e300, 'a\0b', '\ud800', [], {}),
    somePath.map((path) => readAt(records, path))
  );
  await fc.assert(
    fc.asyncProperty(somePath, replacement, async (path, value) => {
      const changed = JSON.parse(JSON.stringify(records));
      readAt(changed, path.slice(0, -1))[path.at(-1)] = value;
      const before = await getState(services);
      const error = await importBytes(
        services,
        await packArchive({ records: changed, files })
      ).then(
        () => null,
        (thrown) => thrown
      );
      if (!error) return void (await stageBytes(services, await exportBytes(services)));
      expect(error).toMatchObject({ name: 'DiaryError' });
      expect(error.message).not.toMatch(/undefined|NaN|[[_]|[a-z][A-Z]/);
      expect(await getState(services)).toEqual(before);
    }),
    { numRuns: 60 }
  );
});
