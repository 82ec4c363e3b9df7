import { DAYS_IN_WEEK } from '@/lib/constants/lottery';

import { addDays, getCalendarDay, getDateOf, getSaturday, getWeekId } from './dateUtils';
import { formatFullWeekRange, formatMonthYear } from './formatUtils';

export type TCalendarView = 'week' | 'month';

/** The days on one page of the calendar, both ends included. */
export interface IPeriod {
  from: string;
  to: string;
}

/** The week or month that lies a number of pages after the one that holds a date. */
export const getPeriod = (view: TCalendarView, date: string, pages: number): IPeriod => {
  if (view === 'week') {
    const from = addDays(getWeekId(date), pages * DAYS_IN_WEEK);
    return { from, to: getSaturday(from) };
  }
  const first = getCalendarDay(date).startOf('month').plus({ months: pages });
  return { from: getDateOf(first), to: getDateOf(first.endOf('month')) };
};

export const isInPeriod = (date: string, { from, to }: IPeriod): boolean =>
  from <= date && date <= to;

/** Every week that has a day in the period. */
export const getPeriodWeekIds = ({ from, to }: IPeriod): string[] => {
  const weekIds: string[] = [];
  for (let id = getWeekId(from); id <= to; id = addDays(id, DAYS_IN_WEEK)) weekIds.push(id);
  return weekIds;
};

/** January 2027, or Jan 3 – Jan 9, 2027 */
export const formatPeriod = (view: TCalendarView, { from }: IPeriod): string =>
  view === 'week' ? formatFullWeekRange(from) : formatMonthYear(from);
