import '../support/inKorean';

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { saveSetting } from '@/storage/settingsStorage';
import { checkArchive } from '@/utils/archive/parseArchive';
import { getErrorMessage } from '@/utils/errorUtils';

import { exportBytes, getState, importBytes, openArchive } from '../support/archives';
import { openTestServices } from '../support/diary';

const FIXTURES = join(__dirname, '../fixtures/version-1');
const ENGLISH_ARCHIVE = readFileSync(join(FIXTURES, 'archive.zip'));

test('an export made in English imports the same in Korean, and is written back the same', async () => {
  const services = await openTestServices();
  saveSetting('disclaimerAccepted', true);
  await importBytes(services, ENGLISH_ARCHIVE);
  expect(await getState(services)).toEqual(
    JSON.parse(readFileSync(join(FIXTURES, 'expected.json'), 'utf8'))
  );
  expect(await openArchive(await exportBytes(services))).toEqual(
    await openArchive(ENGLISH_ARCHIVE)
  );
});

test('whichever value of an archive is wrong, the cause has no English in it', async () => {
  const { records } = await openArchive(ENGLISH_ARCHIVE);
  const causes = new Set([getErrorMessage(new TypeError('undefined is not a function'))]);
  const spoilEach = (parent) => {
    for (const key of Array.isArray(parent)
      ? Object.keys(parent).slice(0, 1)
      : Object.keys(parent)) {
      const value = parent[key];
      for (const wrong of [undefined, 'x', 99]) {
        parent[key] = wrong;
        try {
          checkArchive(records);
        } catch (error) {
          causes.add(getErrorMessage(error));
        }
      }
      parent[key] = value;
      if (value && typeof value === 'object') spoilEach(value);
    }
  };
  spoilEach(records);
  expect(causes).toContain(
    '일기장 일부가 손상됐어요. 2026년 12월 27일 일기의 공 번호를 읽을 수 없어요.'
  );
  expect([...causes].filter((cause) => /[a-z]/i.test(cause))).toEqual([]);
});
