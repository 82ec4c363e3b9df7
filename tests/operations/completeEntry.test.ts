import fc from 'fast-check';
import { DateTime } from 'luxon';

import { ALL_DATES } from '@/lib/constants/dates';
import { completeEntry } from '@/operations/completeEntry';
import { deleteEntry } from '@/operations/deleteEntry';
import { saveEdit } from '@/operations/saveEdit';
import { settleWeek } from '@/operations/settleWeek';
import { getDraft, saveDrafts } from '@/storage/draftsStorage';
import { getEntriesBetween, getEntry } from '@/storage/entriesStorage';
import { getDrawResult, saveDrawResults } from '@/storage/resultsStorage';
import { saveSetting } from '@/storage/settingsStorage';
import { addDays, getWeekDates } from '@/utils/dateUtils';

import { createPhoto, openTestServices, seedWeek } from '../support/diary';
import { resetPhone } from '../support/phone';

const WEEK = '2027-01-03';
const DAY = '2027-01-06';

const createDraft = async (services, date = DAY, body = 'A day') => ({
  date,
  body,
  photos: [await createPhoto(services)]
});
const getEntries = ({ database }) => database.read((sql) => getEntriesBetween(sql, ...ALL_DATES));

test('what is missing or past a limit is named, and nothing is stored', async () => {
  const services = await openTestServices();
  const draft = await createDraft(services);
  const [photo] = draft.photos;
  const refusals = [
    [{ body: ' \n\u3000\0' }, /Write a few words first/],
    [{ photos: [] }, /at least one photo/],
    [{ body: 'x'.repeat(50_001) }, /50,000 characters/],
    [{ photos: [{ ...photo, caption: 'x'.repeat(2001) }] }, /caption of photo 1 to 2,000/],
    [{ photos: Array(101).fill(photo) }, /holds 100 photos/],
    [{ photos: [{ ...photo, fileUri: 'photos/gone.jpg' }] }, /file of photo 1 is missing/],
    [{ date: '2027-01-07' }, /Thursday has not come yet/],
    [{ date: '2027-01-02' }, /Saturday is locked/]
  ];
  for (const [fields, message] of refusals)
    await expect(completeEntry(services, { ...draft, ...fields })).rejects.toThrow(message);
  expect(await getEntries(services)).toEqual([]);
});

test("an entry takes its draft's room, so Complete does not grow the file", async () => {
  const services = await openTestServices();
  const draft = await createDraft(services, DAY, 'x'.repeat(50_000));
  const countPages = () => services.database.read((sql) => sql.getFirstAsync('PRAGMA page_count'));
  await services.database.write((sql) => saveDrafts(sql, [draft]));
  const before = await countPages();
  await completeEntry(services, draft);
  expect(await countPages()).toEqual(before);
});

test('text at its limit is stored whole, less NUL and lone surrogates, in the last reading mode', async () => {
  const services = await openTestServices();
  saveSetting('lastReadMode', 'scroll');
  const suns = '🌇'.repeat(49_998);

  await completeEntry(services, await createDraft(services, DAY, `\0'\uD800${suns}`));

  expect(await getEntries(services)).toMatchObject([
    { body: `'\uFFFD${suns}`, readMode: 'scroll' }
  ]);
});

test('two taps and a later retry give one entry and one ball', async () => {
  const services = await openTestServices();
  const draft = await createDraft(services);

  const balls = await Promise.all([1, 2].map(() => completeEntry(services, draft)));
  services.device.clock.set('2027-01-10T09:00');
  balls.push(await completeEntry(services, draft));

  const entries = await getEntries(services);
  expect(entries).toHaveLength(1);
  expect(balls).toEqual(Array(3).fill(entries[0].ball));
});

test.each(['INSERT ON entries', 'INSERT ON photos', 'DELETE ON drafts', 'INSERT ON drawResults'])(
  'a failure at %s keeps the draft, and the retry scores the line that is whole again',
  async (step) => {
    const services = await openTestServices();
    const { database } = services;
    await seedWeek(services, WEEK, [1, 2, 3, null, 5, 6, 7]);
    const draft = await createDraft(services);
    const draw = { weekId: WEEK, drawNo: 1258, winning: [1, 2, 3, 5, 6, 7], winningBonus: 8 };
    const stale = { matchedMain: [], bonusMatched: false, rank: null, checkedAt: `${DAY}T00:00Z` };
    await database.write(async (sql) => {
      await saveDrafts(sql, [draft]);
      await saveDrawResults(sql, [{ ...draw, ...stale }]);
      await sql.execAsync(
        `CREATE TRIGGER fault BEFORE ${step} BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`
      );
    });

    await expect(completeEntry(services, draft)).rejects.toThrow('disk I/O error');
    expect(await database.read((sql) => getEntry(sql, DAY))).toBeNull();
    expect(await database.read((sql) => getDraft(sql, DAY))).toEqual(draft);

    await database.write((sql) => sql.execAsync('DROP TRIGGER fault'));
    const ball = await completeEntry(services, draft);
    expect(await database.read((sql) => getDrawResult(sql, WEEK))).toMatchObject({
      ...draw,
      matchedMain: [1, 2, 3, 5, 6],
      rank: ball === 8 ? 2 : 3
    });
  }
);

test('written on Sunday 00:30 in Seoul, the date, week and ball stay in Los Angeles', async () => {
  const services = await openTestServices({ at: '2027-01-03T00:30' });
  const draft = await createDraft(services, WEEK);
  const ball = await completeEntry(services, draft);

  services.device.clock.travelTo('America/Los_Angeles');
  await saveEdit(services, { ...draft, body: 'Edited on what is now Saturday' });

  expect(await getEntries(services)).toMatchObject([
    { date: WEEK, weekId: WEEK, ball, ballIndex: 0, body: 'Edited on what is now Saturday' }
  ]);
});

test('fills, deletions, clock jumps and zones keep balls distinct and statuses right', async () => {
  // The second week begins with Berlin's 25-hour day.
  const weeks = ['2025-10-19', '2025-10-26'];
  const dates = weeks.flatMap(getWeekDates);
  const anyDate = fc.constantFrom(...dates);
  const zones = ['Asia/Seoul', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'];
  const anyTime = fc.constantFrom('00:00', '12:00', '20:59', '21:00', '23:59');
  const anyStep = fc.oneof(
    anyDate.map((date) => [{ fill: date }]),
    anyDate.map((date) => [{ remove: date }]),
    fc.tuple(anyDate, anyTime).map((parts) => [{ jump: parts.join('T') }]),
    fc.constantFrom(...zones).map((zone) => [{ zone }]),
    // Single steps alone would hardly ever make a week whole.
    fc
      .tuple(fc.constantFrom(...weeks), anyTime)
      .map(([weekId, time]) => [
        { jump: `${addDays(weekId, 5)}T12:00` },
        ...getWeekDates(weekId).map((date) => ({ fill: date })),
        { jump: `${addDays(weekId, 6)}T${time}` },
        { fill: addDays(weekId, 6) }
      ])
  );
  const statusesSeen = new Set();

  const run = async (steps) => {
    resetPhone();
    const services = await openTestServices({ at: '2025-10-22T12:00' });
    const { clock } = services.device;
    const balls = new Map();
    const delivered = new Set();

    for (const { fill, remove, jump, zone } of steps.flat()) {
      if (jump) clock.set(jump);
      if (zone) clock.travelTo(zone);
      const moment = clock.getMoment();
      const now = DateTime.fromMillis(moment.instant, { zone: moment.zone });
      const today = now.toISODate();
      const sunday = now.minus({ days: now.weekday % 7 }).toISODate();

      if (fill) {
        const isOpen = fill === today || (now.weekday !== 6 && fill >= sunday && fill < today);
        const outcome = completeEntry(services, await createDraft(services, fill));
        if (balls.has(fill)) expect(await outcome).toBe(balls.get(fill));
        else if (isOpen) balls.set(fill, await outcome);
        else await expect(outcome).rejects.toThrow(/locked|not come/);
      }
      if (remove) {
        await deleteEntry(services, remove);
        if (balls.delete(remove)) delivered.delete(weeks.findLast((weekId) => weekId <= remove));
      }

      for (const [index, weekId] of weeks.entries()) {
        const days = dates.slice(index * 7, index * 7 + 7);
        const slots = days.map((date) => balls.get(date) ?? null);
        const issued = slots.filter(Boolean);
        const isWhole = issued.length === 7;
        if (isWhole && now.toFormat("yyyy-MM-dd'T'HH") >= `${days[6]}T21`) delivered.add(weekId);
        const [status] = [
          ['delivered', delivered.has(weekId)],
          ['complete', isWhole],
          ['incomplete', today > days[6]],
          ['open', true]
        ].find(([, applies]) => applies);

        const week = await services.database.read((sql) => settleWeek(sql, weekId, moment));
        expect([week.status, week.balls]).toEqual([status, slots]);
        expect(new Set(issued.filter((ball) => ball >= 1 && ball <= 45)).size).toBe(issued.length);
        statusesSeen.add(status);
      }
    }
  };

  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 10 }), run), {
    numRuns: 20
  });
  expect(statusesSeen.size).toBe(4);
});
