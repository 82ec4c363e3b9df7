import { WORDING } from '@/lib/constants/wording';
import type { IMoment } from '@/lib/types/IMoment';

import { getCalendarDay, getDateOf, getLocalTime, getSaturday, getWeekdayIndex } from './dateUtils';

const { common, formats } = WORDING;

/** Sunday, from an index that starts there. */
export const formatWeekday = (index: number): string => common.weekdays[index] ?? '';

/** Sun */
export const formatShortWeekday = (index: number): string =>
  formats.shortWeekday(formatWeekday(index));

/** Monday, Tuesday and Friday */
export const formatList = formats.list;

/** 2027 */
export const formatYear = (date: string): string => formats.year(getCalendarDay(date).year);

/** January */
export const formatMonth = (date: string): string => formats.month(getCalendarDay(date).month);

/** Jan */
export const formatShortMonth = (date: string): string =>
  formats.shortMonth(getCalendarDay(date).month);

/** January 2027 */
export const formatMonthYear = (date: string): string =>
  formats.monthInYear(formatMonth(date), formatYear(date));

/** Jan 3 */
export const formatMonthDay = (date: string): string => {
  const { month, day } = getCalendarDay(date);
  return formats.monthDay(month, day);
};

/** Jan 3, 2027 */
export const formatFullDate = (date: string): string =>
  formats.inYear(formatMonthDay(date), formatYear(date));

/** Sunday, Jan 3 */
export const formatDay = (date: string): string =>
  formats.onWeekday(formatMonthDay(date), formatWeekday(getWeekdayIndex(date)));

/** Sunday, Jan 3, 2027 */
export const formatFullDay = (date: string): string =>
  formats.inYear(formatDay(date), formatYear(date));

/** Sunday, Jan 3, with the year if it is not today's. */
export const formatDayFrom = (date: string, today: string): string =>
  formatYear(date) === formatYear(today) ? formatDay(date) : formatFullDay(date);

/** Sun, Jan 3 */
export const formatShortDay = (date: string): string =>
  formats.onShortWeekday(formatMonthDay(date), formatShortWeekday(getWeekdayIndex(date)));

/** Sun, Jan 3, 2027 */
export const formatFullShortDay = (date: string): string =>
  formats.inYear(formatShortDay(date), formatYear(date));

/** Jan 3 – Jan 9 */
export const formatWeekRange = (weekId: string): string =>
  `${formatMonthDay(weekId)} – ${formatMonthDay(getSaturday(weekId))}`;

/** Jan 3 – Jan 9, 2027, or Dec 27, 2026 – Jan 2, 2027 */
export const formatFullWeekRange = (weekId: string): string => {
  const saturday = getSaturday(weekId);
  return formatYear(weekId) === formatYear(saturday)
    ? formats.inYear(formatWeekRange(weekId), formatYear(weekId))
    : `${formatFullDate(weekId)} – ${formatFullDate(saturday)}`;
};

/** 14:02, as the clock read where the datetime was stored. */
export const formatStoredTime = (stamp: string): string => stamp.slice(11, 16);

/** 14:02 */
export const formatLocalTime = (moment: IMoment): string => getLocalTime(moment).toFormat('HH:mm');

/** Sat, Jan 9 at 20:00 */
export const formatLocalDayTime = (moment: IMoment): string =>
  formats.atTime(formatShortDay(getDateOf(getLocalTime(moment))), formatLocalTime(moment));

/** 37.75° N, 119.53° W */
export const formatPlace = (lat: number, lng: number, digits: number = 2): string =>
  `${formats.latitude(Math.abs(lat).toFixed(digits), lat < 0)}, ` +
  formats.longitude(Math.abs(lng).toFixed(digits), lng < 0);
