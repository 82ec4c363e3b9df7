import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFile } from 'expo-sqlite';
import fc from 'fast-check';

import { advanceSearchIndex } from '@/operations/advanceSearchIndex';
import { deleteEntry } from '@/operations/deleteEntry';
import { saveEdit } from '@/operations/saveEdit';
import { getWholeDiary } from '@/storage/diaryStorage';
import { getEntry } from '@/storage/entriesStorage';
import { getAnniversaries } from '@/storage/findStorage';
import { addDays } from '@/utils/dateUtils';
import { searchDays } from '@/utils/find/searchDays';

import { openTestServices, seedEntry } from '../support/diary';

const readWhole = async (database, previous = undefined) => {
  let index = await advanceSearchIndex(database, previous);
  while (index.unreadDates.length > 0) index = await advanceSearchIndex(database, index);
  return index;
};
const getDates = ({ days }) => days.map(({ day }) => day.date);

test('the index follows any run of writing, edits and deletion, even half built', async () => {
  const services = await openTestServices();
  const { database } = services;
  const word = fc.constantFrom('북한산에', '바다', 'Café', '🌇', 'rain');
  const step = fc.record({
    act: fc.constantFrom('write', 'write', 'delete'),
    date: fc.nat(5).map((day) => addDays('2026-12-28', day)),
    // Two long days fill a batch.
    body: fc.tuple(word, fc.constantFrom(0, 45_000)).map(([text, size]) => text.padEnd(size, '.')),
    caption: word
  });
  let index;

  for (const [minute, { act, date, body, caption }] of fc
    .sample(step, { seed: 15, numRuns: 40 })
    .entries()) {
    services.device.clock.set(`2027-01-06T12:${10 + minute}`);
    const entry = await database.read((sql) => getEntry(sql, date));
    if (act === 'delete') await deleteEntry(services, date);
    else if (!entry) await seedEntry(services, date, { body, photos: [{ caption }] });
    else await saveEdit(services, { ...entry, body, photos: [{ ...entry.photos[0], caption }] });

    index = await advanceSearchIndex(database, index);
    const { entries, photos } = await database.read(getWholeDiary);
    const expected = entries
      .map(({ id, date, body }) => [date, body, photos.find((one) => one.entryId === id).caption])
      .reverse();
    const describe = ({ days }) => days.map((day) => [day.date, day.body, day.captions[0].text]);
    expect(expected).toEqual(expect.arrayContaining(describe(index)));
    expect(describe(await readWhole(database, index))).toEqual(expected);
  }
});

test('days are read newest first in short jobs, and an edit reads only its own day again', async () => {
  const services = await openTestServices();
  const dates = ['2027-01-05', '2027-01-04', '2027-01-03', '2027-01-02'];
  for (const date of dates) await seedEntry(services, date, { body: '산'.repeat(50_000) });

  const begun = await advanceSearchIndex(services.database, undefined);
  expect(getDates(searchDays(begun.days, '산'))).toEqual(dates.slice(0, 2));
  const whole = await readWhole(services.database, begun);

  const entry = await services.database.read((sql) => getEntry(sql, dates[2]));
  await saveEdit(services, { ...entry, body: '바다' });
  const edited = await advanceSearchIndex(services.database, whole);
  expect(edited.days.map((day, at) => day === whole.days[at])).toEqual([true, true, false, true]);
  expect(getDates(searchDays(edited.days, '바다'))).toEqual([dates[2]]);
});

test('an old day with the very text that is sought is read before its turn', async () => {
  const services = await openTestServices();
  const { database } = services;
  const dates = Array.from({ length: 170 }, (_, index) => addDays('2027-01-05', -index));
  for (const date of dates)
    await seedEntry(services, date, { body: date === dates[169] ? '하루방' : '하루', photos: [] });

  const begun = await advanceSearchIndex(database, undefined);
  const next = await advanceSearchIndex(database, begun, '하루방');
  expect(getDates(searchDays(next.days, '하루방 '))).toEqual([dates[169]]);
  expect(next.days).toHaveLength(begun.days.length + 1);
  expect(getDates(searchDays((await readWhole(database, next)).days, '하루'))).toEqual(dates);
});

test.each([
  ['2029-02-28', ['2028-02-29', '2028-02-28', '2024-02-29']],
  ['2028-02-28', []],
  ['2028-02-29', ['2024-02-29']],
  ['2029-03-01', []]
])('the anniversaries of %s are %j', async (today, dates) => {
  const services = await openTestServices();
  for (const date of ['2024-02-29', '2028-02-28', '2028-02-29']) await seedEntry(services, date);
  const found = await services.database.read((sql) => getAnniversaries(sql, today));
  expect(found.map(({ date }) => date)).toEqual(dates);
});

test('a diary of version 1 is searchable whole', async () => {
  const readFixture = (name) => readFileSync(join(__dirname, '../fixtures/version-1', name));
  const { entries } = JSON.parse(readFixture('expected.json'));
  await databaseFile.write(new Uint8Array(readFixture('diary.db')));

  const { days } = await readWhole((await openTestServices()).database);

  expect(days).toHaveLength(entries.length);
  for (const { date, body } of entries) expect(getDates(searchDays(days, body))).toContain(date);
});
