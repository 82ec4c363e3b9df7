import { DateTime, FixedOffsetZone, IANAZone, SystemZone, type Zone } from 'luxon';

import { ENGINE_ZONE } from '@/lib/constants/dates';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IMoment } from '@/lib/types/IMoment';

const DAY_MS = 86_400_000;
// A device's locale must not put its own digits or calendar into a stored date.
const PLAIN = { locale: 'en-US', numberingSystem: 'latn' } as const;
const PLAIN_UTC = { ...PLAIN, zone: FixedOffsetZone.utcInstance };

/** Hermes rejects some zone names. The engine's own zone is then the best that is left. */
export const getZone = (name: string): Zone =>
  !name.startsWith(ENGINE_ZONE) && IANAZone.create(name).isValid
    ? IANAZone.create(name)
    : SystemZone.instance;

/** A calendar day, free of any zone, so that arithmetic on it never meets a clock change. */
export const getCalendarDay = (date: string, daysLater: number = 0): DateTime =>
  // Without a JIT this is over ten times as quick as Luxon's own parsing and `plus`.
  DateTime.fromMillis(Date.parse(`${date}T00:00:00Z`) + daysLater * DAY_MS, PLAIN_UTC);

export const getDateOf = (time: DateTime): string => time.toISODate() ?? '';

export const getLocalTime = ({ instant, zone }: IMoment): DateTime =>
  DateTime.fromMillis(instant, { zone: getZone(zone), ...PLAIN });

export const getLocalDate = (moment: IMoment): string => getDateOf(getLocalTime(moment));

/** The instant at which a zone's clocks show an hour of a day. */
export const getInstantAt = (date: string, hour: number, zone: string): number =>
  getCalendarDay(date).set({ hour }).setZone(getZone(zone), { keepLocalTime: true }).toMillis();

/** UTC with milliseconds: 2027-01-06T12:00:00.000Z. */
export const getUtcStamp = (instant: number): string => new Date(instant).toISOString();

export const addDays = (date: string, days: number): string =>
  getDateOf(getCalendarDay(date, days));

export const getDaysBetween = (from: string, to: string): number =>
  (getCalendarDay(to).toMillis() - getCalendarDay(from).toMillis()) / DAY_MS;

/** 0 is Sunday. */
export const getWeekdayIndex = (date: string): number =>
  getCalendarDay(date).weekday % DAYS_IN_WEEK;

export const getWeekId = (date: string): string => addDays(date, -getWeekdayIndex(date));

export const getWeekDates = (weekId: string): string[] =>
  Array.from({ length: DAYS_IN_WEEK }, (_, index) => addDays(weekId, index));

export const getSaturday = (weekId: string): string => addDays(weekId, DAYS_IN_WEEK - 1);

export const isDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && getDateOf(getCalendarDay(text)) === text;

export const isWeekId = (text: string): boolean => isDate(text) && getWeekdayIndex(text) === 0;
