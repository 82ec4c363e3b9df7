import fc from 'fast-check';
import { DateTime } from 'luxon';

import {
  addDays,
  getInstantAt,
  getLocalDate,
  getWeekDates,
  getWeekId,
  isDate,
  isWeekId
} from '@/utils/dateUtils';
import { formatFullWeekRange, formatPlace, formatStoredTime } from '@/utils/formatUtils';

const ZONES = [
  'Asia/Seoul',
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe'
];

test('every day lies in one Sunday-first week, and its bounds belong to it in every zone', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.constantFrom(...ZONES), (offset, zone) => {
      const date = addDays('2020-01-01', offset);
      const dates = getWeekDates(getWeekId(date));
      expect(new Date(dates[0]).getUTCDay()).toBe(0);
      expect(new Set(dates).size).toBe(7);
      expect(dates).toContain(date);
      const midnight = getInstantAt(date, 0, zone);
      expect(getLocalDate({ instant: midnight, zone })).toBe(date);
      expect(getLocalDate({ instant: midnight - 1, zone })).toBe(addDays(date, -1));
    })
  );
});

test("day arithmetic agrees with Luxon's own, and every impossible date is refused", () => {
  const part = (max) => fc.nat(max).map((value) => `${value}`.padStart(2, '0'));
  fc.assert(
    fc.property(
      part(99),
      part(13),
      part(32),
      fc.integer({ min: -4000, max: 4000 }),
      (year, month, day, days) => {
        const date = `20${year}-${month}-${day}`;
        const parsed = DateTime.fromISO(date, { zone: 'utc' });
        expect(isDate(date)).toBe(parsed.isValid);
        if (parsed.isValid) expect(addDays(date, days)).toBe(parsed.plus({ days }).toISODate());
      }
    ),
    { numRuns: 500 }
  );
});

test('a day is 25 hours long when the clocks go back', () => {
  const getMidnight = (date) => getInstantAt(date, 0, 'Europe/Berlin');
  expect(getMidnight('2025-10-27') - getMidnight('2025-10-26')).toBe(25 * 3_600_000);
});

test('a zone that the engine rejects still gives a date', () => {
  expect(getLocalDate({ instant: Date.parse('2027-01-06T11:00Z'), zone: 'Nowhere/Land' })).toMatch(
    /^2027-01-0[67]$/
  );
});

test('only real dates and Sundays are addresses', () => {
  expect(['2027-01-06', '2027-02-30', '20270106', '2027-1-6', ''].map(isDate)).toEqual([
    true,
    false,
    false,
    false,
    false
  ]);
  expect(['2027-01-03', '2027-01-04'].map(isWeekId)).toEqual([true, false]);
});

test('times, ranges and places read as they were stored', () => {
  expect(formatStoredTime('2027-01-06T09:05:00.000-08:00')).toBe('09:05');
  expect(formatFullWeekRange('2026-12-27')).toBe('Dec 27, 2026 – Jan 2, 2027');
  expect(formatPlace(-36.854, 174.755)).toBe('36.85° S, 174.75° E');
});
