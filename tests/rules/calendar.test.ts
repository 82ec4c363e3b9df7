import fc from 'fast-check';

import { getPeriod, getPeriodWeekIds, isInPeriod } from '@/utils/calendarUtils';
import { addDays, getWeekId } from '@/utils/dateUtils';

const anyDate = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days));

test('pages follow each other with no day missed or repeated', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month'),
      anyDate,
      fc.integer({ min: -200, max: 200 }),
      (view, date, page) => {
        expect(isInPeriod(date, getPeriod(view, date, 0))).toBe(true);
        expect(addDays(getPeriod(view, date, page).to, 1)).toBe(
          getPeriod(view, date, page + 1).from
        );
        expect(getPeriodWeekIds(getPeriod(view, date, 0))).toContain(getWeekId(date));
      }
    )
  );
});

test.each([
  ['2026-02-10', '2026-02-01', 4],
  ['2028-02-29', '2028-01-30', 5],
  ['2027-01-31', '2026-12-27', 6]
])('the month of %s starts on Sunday %s and has %i weeks', (date, first, count) => {
  const weekIds = getPeriodWeekIds(getPeriod('month', date, 0));
  expect([weekIds[0], weekIds.length]).toEqual([first, count]);
});
