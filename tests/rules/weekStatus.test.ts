import fc from 'fast-check';
import { DateTime } from 'luxon';

import { formatHomeStatus } from '@/utils/week/formatHomeStatus';
import { getHomeStatus, isStatusOfLastWeek } from '@/utils/week/homeStatus';
import { formatLockReason } from '@/utils/week/lockReason';

const BALLS = [7, 34, 28, 18, 3, 41, 12];
const RESULT = { rank: 5, matchedMain: [3, 7, 18] };
const BOUGHT = { bought: true, won: 0 };

const dayOf = (weekId, days) =>
  DateTime.fromISO(weekId, { zone: 'utc' }).plus({ days }).toISODate();

/** `days` has an x for each written day from Sunday, such as 'xx-xx--'. */
const createFacts = (id, days, more = {}) => ({
  id,
  balls: BALLS.map((ball, index) => (days[index] === 'x' ? ball : null)),
  draftDates: [],
  deliveredAt: null,
  isOpened: false,
  result: null,
  purchase: null,
  ...more
});

const say = (
  time,
  days,
  { zone = 'Asia/Seoul', last = undefined, start = '2026-01-01', ...more } = {}
) => {
  const moment = { instant: DateTime.fromISO(`2027-01-${time}`, { zone }).toMillis(), zone };
  const thisWeek = createFacts('2027-01-03', days, more);
  const lastWeek = createFacts('2026-12-27', last ? 'xxxxxxx' : '', last);
  const weeks = { thisWeek, lastWeek, diaryStart: start };
  const status = getHomeStatus(weeks, moment);
  const { label, note } = formatHomeStatus(status, weeks, moment);
  const place = status.target ? Object.values(status.target).join(' ') : 'nowhere';
  return `${label} | ${note} | ${place}`.replaceAll('\u00A0', ' ');
};

// prettier-ignore
test.each([
  ['06T17:00', '', {}, 'Envelope in 3 d 4 h | Write 3 missed days and today before Saturday | Editor 2027-01-06'],
  ['07T17:00', '', { start: null }, 'Envelope in 2 d 4 h | You can add this week’s earlier days too, until Friday | Editor 2027-01-07'],
  ['07T17:00', '--x', { start: '2027-01-05' }, 'Envelope in 2 d 4 h | Write 3 earlier days and today before Saturday | Editor 2027-01-07'],
  ['07T22:00', '', { last: {} }, 'Envelope in 1 d 23 h | Write 4 missed days and today before Saturday | Editor 2027-01-07'],
  ['06T17:00', 'xxx', {}, 'Envelope in 3 d 4 h | Write today to get its ball | Editor 2027-01-06'],
  ['06T21:00', 'x--x', {}, 'Envelope in 3 d | Write Monday and Tuesday before Saturday | Editor 2027-01-04'],
  ['06T17:00', 'xxxx', {}, 'Envelope in 3 d 4 h | 2 more balls for your six numbers | nowhere'],
  ['05T03:59', 'x', {}, 'Monday is still unwritten | It is past midnight. Tap to fill in yesterday. | Editor 2027-01-04'],
  ['05T04:00', 'x', {}, 'Envelope in 4 d 17 h | Write Monday and today before Saturday | Editor 2027-01-05'],
  ['03T00:30', '', {}, 'Envelope in 6 d 20 h | Write today to get its ball | Editor 2027-01-03'],
  ['08T00:30', 'xxxx', {}, 'Thursday is still unwritten | Thursday and today lock at midnight · 23 h 30 min left | Editor 2027-01-07'],
  ['08T23:50', 'xx-xxx', {}, 'Tuesday locks at midnight | 10 min left to save this week’s line | Editor 2027-01-05'],
  ['08T21:10', 'xxxxx', {}, 'Today locks at midnight | 2 h 50 min left to save this week’s line | Editor 2027-01-08'],
  ['08T23:55', 'xxxxxx', {}, 'Sales close tomorrow at 20:00 | The envelope and result need Saturday too | Numbers 2027-01-03'],
  ['09T19:59', 'xxxxxx', {}, 'Sales close today at 20:00 | The envelope and result need today’s entry by midnight | Numbers 2027-01-03'],
  ['09T10:00', 'xxxxxx', { purchase: BOUGHT }, 'Write today by midnight | 14 h left to get the envelope and result | Editor 2027-01-09'],
  ['09T22:00', 'xxxxxx', {}, 'Write today by midnight | 2 h left to get the envelope and result | Editor 2027-01-09'],
  ['09T20:00', 'xxxxxxx', {}, 'Envelope in 1 h | All seven days are written | Numbers 2027-01-03'],
  ['09T23:50', 'xxxxx', {}, 'No line this week | An earlier day is missing. Today locks at midnight · 10 min left | Editor 2027-01-09'],
  ['09T21:00', 'xx-xxxx', {}, 'No line this week | An earlier day is missing. A new line begins tomorrow. | nowhere'],
  ['09T10:00', '', { start: null }, 'Your first line can begin tomorrow | No line this week. Today locks at midnight · 14 h left | Editor 2027-01-09'],
  ['09T11:00', '------x', { start: '2027-01-09' }, 'Your first line can begin tomorrow | No line this week. A line runs from Sunday. | nowhere'],
  ['09T21:00', 'xxxxxxx', {}, 'Your envelope has arrived | Tap to open it | Envelope 2027-01-03'],
  ['09T21:01', 'xxxxxxx', { isOpened: true }, 'Check your result | Draw 1258 · Type in the winning numbers | Result 2027-01-03'],
  ['09T21:01', 'xxxxxxx', { isOpened: true, zone: 'Australia/Sydney' }, 'The draw is today at 22:35 | Your result can be checked after it | Envelope 2027-01-03'],
  ['09T21:05', 'xxxxxxx', { result: RESULT }, '5th prize | Draw 1258 · 3 matches | Result 2027-01-03'],
  ['05T09:00', 'xx', { last: {} }, 'Last week’s envelope has arrived | Next envelope in 4 d 12 h | Envelope 2026-12-27'],
  ['05T09:00', 'xx', { last: { isOpened: true } }, 'Check last week’s result | Draw 1257 · Next envelope in 4 d 12 h | Result 2026-12-27'],
  ['03T09:00', '', { last: { result: RESULT } }, 'Last week: 5th prize | 3 matches · Next envelope in 6 d 12 h | Result 2026-12-27'],
  ['03T21:00', 'x', { last: { result: RESULT } }, 'Envelope in 6 d | 5 more balls for your six numbers | nowhere']
])('on the %s with "%s" written and %j', (time, days, more, expected) => {
  expect(say(time, days, more)).toBe(expected);
});

const ZONES = [
  'Asia/Seoul',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Tehran',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago'
];

const storedWeek = fc.record({
  days: fc.oneof(
    fc.constantFrom('xxxxxxx', 'xxxxxx-', '-------'),
    fc.string({ unit: fc.constantFrom('x', 'x', '-'), minLength: 7, maxLength: 7 })
  ),
  isOpened: fc.boolean(),
  result: fc.constantFrom(null, null, RESULT),
  purchase: fc.constantFrom(null, BOUGHT)
});

/** Any diary at any minute, with what the rules allow worked out apart from the app. */
const situation = fc
  .record({
    // Weeks with a clock change at midnight in Santiago and in Tehran, and of half an hour.
    weekId: fc.constantFrom(
      '2027-01-03',
      '2027-03-28',
      '2027-08-29',
      '2027-09-05',
      '2021-03-21',
      '2027-10-03'
    ),
    weekday: fc.oneof(fc.nat(6), fc.constantFrom(5, 6)),
    minute: fc.oneof(
      fc.integer({ min: 0, max: 1439 }),
      fc.constantFrom(0, 239, 240, 1200, 1260, 1439)
    ),
    zone: fc.constantFrom(...ZONES),
    current: storedWeek,
    last: storedWeek,
    isNewDiary: fc.boolean()
  })
  .map(({ weekId, weekday, minute, zone, current, last, isNewDiary }) => {
    const today = dayOf(weekId, weekday);
    const now = DateTime.fromISO(today, { zone }).set({
      hour: Math.floor(minute / 60),
      minute: minute % 60
    });
    const moment = { instant: now.toMillis(), zone };
    const thisWeek = createFacts(weekId, current.days, current);
    const lastWeek = createFacts(dayOf(weekId, -7), isNewDiary ? '' : last.days, last);
    const firstDay = current.days.indexOf('x');
    const newStart = firstDay < 0 ? null : dayOf(weekId, firstDay);
    const weeks = { thisWeek, lastWeek, diaryStart: isNewDiary ? newStart : '2020-01-01' };
    const status = getHomeStatus(weeks, moment);
    const { label, note } = formatHomeStatus(status, weeks, moment);
    const empty = [0, 1, 2, 3, 4, 5, 6].filter((day) => current.days[day] !== 'x');
    return {
      ...{ now, today, weekday, ...weeks, status, said: `${label} ${note}` },
      isLost: weekday === 6 && empty.some((day) => day < 6),
      hasSix: empty.every((day) => day === 6),
      openDates: empty
        .filter((day) => (weekday === 6 ? day === 6 : day <= weekday))
        .map((day) => dayOf(weekId, day))
    };
  });

const always = (check) => fc.assert(fc.property(situation, check), { numRuns: 1000, seed: 1258 });
const getKoreanTime = (weekId, time) => Date.parse(`${dayOf(weekId, 6)}T${time}+09:00`);

test('it never offers or promises what cannot be had', () =>
  always(({ now, weekday, thisWeek, lastWeek, status, said, isLost, hasSix, openDates }) => {
    const { kind, target } = status;
    if (target?.screen === 'Editor') expect(openDates).toContain(target.date);
    if (target?.screen === 'Numbers') expect(hasSix).toBe(true);
    if (target?.screen === 'Envelope' || target?.screen === 'Result') {
      const week = target.weekId === thisWeek.id ? thisWeek : lastWeek;
      expect(week.balls).not.toContain(null);
      expect(week === lastWeek || (weekday === 6 && now.hour >= 21)).toBe(true);
      if (kind === 'envelope') expect(week.isOpened).toBe(false);
      if (kind === 'unchecked')
        expect(+now).toBeGreaterThanOrEqual(getKoreanTime(week.id, '20:35'));
    }
    if (kind === 'sales') expect(+now).toBeLessThan(getKoreanTime(thisWeek.id, '20:00'));
    if (/envelope in/i.test(said)) expect(weekday < 6 || now.hour < 21).toBe(true);
    if (isLost) expect(said).not.toMatch(/envelope/i);
    expect(['noLine', 'firstLine'].includes(kind)).toBe(isLost);
    expect(said).not.toMatch(/undefined|NaN|-\d| {2}/);
  }));

test('it names midnight exactly when an unwritten day locks then, with or without a line', () =>
  always(({ now, weekday, status, said, openDates }) => {
    const isAtStake = weekday >= 5 && openDates.length > 0;
    expect(status.locksAt).toBe(isAtStake ? +now.plus({ days: 1 }).startOf('day') : null);
    expect(/(at|by) midnight/.test(said)).toBe(isAtStake);
    // Only sales that close sooner come first.
    if (isAtStake && status.target.screen !== 'Editor') {
      expect(status.closesAt).toBeLessThan(status.locksAt);
    }
  }));

test('it leads with an open yesterday until 04:00, and leaves no open day without a way on', () =>
  always(({ now, status, openDates }) => {
    const yesterday = now.minus({ days: 1 }).toISODate();
    expect(status.kind === 'yesterday').toBe(now.hour < 4 && openDates.includes(yesterday));
    if (status.kind === 'yesterday') expect(status.target.date).toBe(yesterday);
    if (openDates.length > 0) expect(status.target).not.toBeNull();
  }));

test('last week gives way to the days owed and their deadline, and has the status or its row', () =>
  always(({ today, status, said, openDates, ...weeks }) => {
    const isOfLastWeek = status.weekId === weeks.lastWeek.id;
    expect(/last week/i.test(said)).toBe(isOfLastWeek);
    expect(isStatusOfLastWeek(weeks, today)).toBe(isOfLastWeek);
    if (openDates.some((date) => date < today)) {
      expect(isOfLastWeek).toBe(false);
      expect(said).toMatch(/before Saturday|until Friday|midnight/);
    }
  }));

test('days older than the diary are never called missed, and get one invitation', () =>
  always(({ today, weekday, diaryStart, status, said, openDates }) => {
    const earlier = openDates.filter((date) => date < today);
    const older = earlier.filter((date) => diaryStart === null || date < diaryStart);
    if (older.length > 0) expect(said).not.toMatch(/miss/);
    const isInvited = older.length > 0 && older.length === earlier.length;
    expect(/You can add/.test(said)).toBe(isInvited && weekday < 5 && status.kind !== 'yesterday');
  }));

test('a locked Saturday is not told that it had to be written before Saturday', () => {
  expect(formatLockReason({ date: '2027-01-08', access: 'closed' })).toMatch(
    /before its week’s Saturday/
  );
  expect(formatLockReason({ date: '2027-01-09', access: 'closed' })).toMatch(/its own midnight/);
});

test('from Sunday to Thursday only an open yesterday hides the countdown', () =>
  always(({ weekday, status, said, hasSix }) => {
    if (weekday < 5 && !hasSix)
      expect(/envelope in \d/i.test(said)).toBe(status.kind !== 'yesterday');
  }));
