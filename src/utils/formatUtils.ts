import { WORDING } from '@/lib/constants/wording';
import type { IMoment } from '@/lib/types/IMoment';

import { getCalendarDay, getDateOf, getLocalTime, getSaturday, getWeekdayIndex } from './dateUtils';

const { weekdays, months, compass } = WORDING.common;

/** Sunday, from an index that starts there. */
export const formatWeekday = (index: number): string => weekdays[index] ?? '';

/** Sun */
export const formatShortWeekday = (index: number): string => formatWeekday(index).slice(0, 3);

/** January */
export const formatMonth = (date: string): string => months[getCalendarDay(date).month - 1] ?? '';

/** Jan 3 */
export const formatMonthDay = (date: string): string =>
  `${formatMonth(date).slice(0, 3)} ${getCalendarDay(date).day}`;

/** Jan 3, 2027 */
export const formatFullDate = (date: string): string =>
  `${formatMonthDay(date)}, ${getCalendarDay(date).year}`;

/** Sunday, Jan 3 */
export const formatDay = (date: string): string =>
  `${formatWeekday(getWeekdayIndex(date))}, ${formatMonthDay(date)}`;

/** Sun, Jan 3 */
export const formatShortDay = (date: string): string =>
  `${formatShortWeekday(getWeekdayIndex(date))}, ${formatMonthDay(date)}`;

/** Jan 3 – Jan 9 */
export const formatWeekRange = (weekId: string): string =>
  `${formatMonthDay(weekId)} – ${formatMonthDay(getSaturday(weekId))}`;

/** Jan 3 – Jan 9, 2027 */
export const formatFullWeekRange = (weekId: string): string =>
  `${formatMonthDay(weekId)} – ${formatFullDate(getSaturday(weekId))}`;

/** 14:02, as the clock read where the datetime was stored. */
export const formatStoredTime = (stamp: string): string => stamp.slice(11, 16);

/** 14:02 */
export const formatLocalTime = (moment: IMoment): string => getLocalTime(moment).toFormat('HH:mm');

/** Sat, Jan 9 at 20:00 */
export const formatLocalDayTime = (moment: IMoment): string =>
  `${formatShortDay(getDateOf(getLocalTime(moment)))} at ${formatLocalTime(moment)}`;

/** 37.75° N, 119.53° W */
export const formatPlace = (lat: number, lng: number, digits: number = 2): string =>
  `${Math.abs(lat).toFixed(digits)}° ${lat < 0 ? compass.south : compass.north}, ` +
  `${Math.abs(lng).toFixed(digits)}° ${lng < 0 ? compass.west : compass.east}`;
