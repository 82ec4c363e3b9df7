import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IMoment } from '@/lib/types/IMoment';

const ISO_DATE = 'yyyy-MM-dd';
// A device's locale must not put its own digits or calendar into a stored date.
const PLAIN = { locale: 'en-US', numberingSystem: 'latn' } as const;

/** Hermes rejects some zone names. The engine's own zone is then the best that is left. */
export const getZone = (name: string): Zone => {
  const zone = IANAZone.create(name);
  return zone.isValid ? zone : SystemZone.instance;
};

/** A calendar day, free of any zone, so that arithmetic on it never meets a clock change. */
export const getCalendarDay = (date: string): DateTime => {
  const [year, month, day] = date.split('-').map(Number);
  return DateTime.fromObject({ year, month, day }, { zone: 'utc', ...PLAIN });
};

export const getDateOf = (time: DateTime): string => time.toFormat(ISO_DATE);

export const getLocalTime = ({ instant, zone }: IMoment): DateTime =>
  DateTime.fromMillis(instant, { zone: getZone(zone), ...PLAIN });

export const getLocalDate = (moment: IMoment): string => getDateOf(getLocalTime(moment));

/** The instant at which a zone's clocks show an hour of a day. */
export const getInstantAt = (date: string, hour: number, zone: string): number =>
  getCalendarDay(date).set({ hour }).setZone(getZone(zone), { keepLocalTime: true }).toMillis();

/** UTC with milliseconds: 2027-01-06T12:00:00.000Z. */
export const getUtcStamp = (instant: number): string => new Date(instant).toISOString();

export const addDays = (date: string, days: number): string =>
  getDateOf(getCalendarDay(date).plus({ days }));

/** 0 is Sunday. */
export const getWeekdayIndex = (date: string): number =>
  getCalendarDay(date).weekday % DAYS_IN_WEEK;

export const getWeekId = (date: string): string => addDays(date, -getWeekdayIndex(date));

export const getWeekDates = (weekId: string): string[] =>
  Array.from({ length: DAYS_IN_WEEK }, (_, index) => addDays(weekId, index));

export const getSaturday = (weekId: string): string => addDays(weekId, DAYS_IN_WEEK - 1);

export const isDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && getCalendarDay(text).isValid;

export const isWeekId = (text: string): boolean => isDate(text) && getWeekdayIndex(text) === 0;
