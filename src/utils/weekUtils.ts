import { DAYS_IN_WEEK, EVENING_HOUR, MAIN_COUNT, SATURDAY } from '@/lib/constants/lottery';
import type { IDaySlot, IStoredDays, TDayAccess } from '@/lib/types/diary/IDaySlot';
import type { IWeekWithBalls, TWeekStatus } from '@/lib/types/diary/IWeek';
import type { IMoment } from '@/lib/types/IMoment';

import {
  addDays,
  getInstantAt,
  getLocalDate,
  getLocalTime,
  getSaturday,
  getWeekDates,
  getWeekdayIndex,
  getWeekId
} from './dateUtils';

const SMALL_HOURS_END = 4;

export const getDayAccess = (date: string, today: string): TDayAccess => {
  if (date === today) return 'empty';
  if (date > today) return 'future';
  const isInWindow = getWeekId(date) === getWeekId(today) && getWeekdayIndex(today) !== SATURDAY;
  return isInWindow ? 'backfillable' : 'closed';
};

export const isFillable = (access: TDayAccess): access is 'empty' | 'backfillable' =>
  access === 'empty' || access === 'backfillable';

/** Whether a day that is open now closes at the coming midnight. */
export const isLockingTonight = (date: string, today: string): boolean =>
  isFillable(getDayAccess(date, today)) && !isFillable(getDayAccess(date, addDays(today, 1)));

/** Until 04:00, a yesterday that is still open is the day that the diarist means. */
export const isLastNight = (date: string, moment: IMoment): boolean => {
  const today = getLocalDate(moment);
  return (
    getLocalTime(moment).hour < SMALL_HOURS_END &&
    date === addDays(today, -1) &&
    isFillable(getDayAccess(date, today))
  );
};

export const isBeforeDiary = (date: string, diaryStart: string | null): boolean =>
  diaryStart === null || date < diaryStart;

export const createDaySlot = (
  { entries, draftDates, diaryStart }: IStoredDays,
  date: string,
  today: string
): IDaySlot => ({
  date,
  entry: entries.find((entry) => entry.date === date),
  access: getDayAccess(date, today),
  hasDraft: draftDates.includes(date),
  isBeforeDiary: isBeforeDiary(date, diaryStart)
});

export const getUnwrittenDates = (weekId: string, balls: (number | null)[]): string[] =>
  getWeekDates(weekId).filter((_, weekday) => balls[weekday] === null);

/** A line is lost as soon as one of its days has locked unwritten. */
export const isLineLost = (weekId: string, balls: (number | null)[], today: string): boolean =>
  getUnwrittenDates(weekId, balls).some((date) => getDayAccess(date, today) === 'closed');

export const getEnvelopeInstant = (weekId: string, zone: string): number =>
  getInstantAt(getSaturday(weekId), EVENING_HOUR, zone);

export const getIssuedBalls = (balls: (number | null)[]): number[] =>
  balls.filter((ball) => ball !== null);

/** Sunday to Friday's balls, ascending, or nothing while one of those days is unwritten. */
export const getSixNumbers = (balls: (number | null)[]): number[] => {
  const issued = getIssuedBalls(balls.slice(0, MAIN_COUNT));
  return issued.length === MAIN_COUNT ? issued.sort((a, b) => a - b) : [];
};

const getWeekStatus = (
  weekId: string,
  isWhole: boolean,
  deliveredAt: string | null,
  moment: IMoment
): TWeekStatus => {
  if (!isWhole) return getLocalDate(moment) > getSaturday(weekId) ? 'incomplete' : 'open';
  const isDue = deliveredAt !== null || moment.instant >= getEnvelopeInstant(weekId, moment.zone);
  return isDue ? 'delivered' : 'complete';
};

export const createWeek = (
  id: string,
  balls: (number | null)[],
  deliveredAt: string | null,
  moment: IMoment
): IWeekWithBalls => {
  const isWhole = getIssuedBalls(balls).length === DAYS_IN_WEEK;
  return {
    id,
    balls,
    status: getWeekStatus(id, isWhole, deliveredAt, moment),
    mainNumbers: isWhole ? getSixNumbers(balls) : [],
    bonus: isWhole ? (balls[SATURDAY] ?? null) : null,
    deliveredAt
  };
};
