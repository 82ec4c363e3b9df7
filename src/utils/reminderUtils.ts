import { EVENING_HOUR, MAIN_COUNT, SATURDAY } from '@/lib/constants/lottery';
import type { IMoment } from '@/lib/types/IMoment';
import type { INotice, INoticeLedger, TNoticeKind, TNoticeTopic } from '@/lib/types/IReminder';

import {
  addDays,
  getInstantAt,
  getLocalDate,
  getWeekDates,
  getWeekdayIndex,
  getWeekId
} from './dateUtils';

/** iOS keeps 64 pending notifications. */
export const REMINDER_DAYS = 56;
// No change of zone brings back a date that is further away.
const MEMORY_MS = 3 * 24 * 60 * 60 * 1000;

/** What has come due lately. Memory is short, so that a wrongly set clock cannot mute for long. */
export const getShownNotices = ({ pending, shown }: INoticeLedger, now: number): INotice[] =>
  [...shown, ...pending.filter(({ instant }) => instant <= now)].filter(
    ({ instant }) => Math.abs(now - instant) < MEMORY_MS
  );

/** A notice at 21:00 on each of the dates whose evening is still to come and that has had none. */
export const createNotices = (
  kind: TNoticeKind,
  dates: string[],
  shown: INotice[],
  { instant: now, zone }: IMoment
): INotice[] => {
  // After a flight, a notice may have come on another local date than the one that it was for.
  const spent = shown
    .filter((notice) => notice.kind === kind)
    .flatMap(({ date, instant }) => [date, getLocalDate({ instant, zone })]);
  return dates
    .filter((date) => !spent.includes(date))
    .map((date) => ({ kind, date, instant: getInstantAt(date, EVENING_HOUR, zone) }))
    .filter(({ instant }) => instant > now);
};

export const getReminderDates = (today: string, writtenDates: string[]): string[] =>
  Array.from({ length: REMINDER_DAYS }, (_, index) => addDays(today, index)).filter(
    (date) => !writtenDates.includes(date)
  );

/** Still true when it fires: nothing can be written without the notices being planned again. */
export const getNoticeTopic = ({ kind, date }: INotice, writtenDates: string[]): TNoticeTopic => {
  if (kind === 'envelope') return kind;
  const weekday = getWeekdayIndex(date);
  if (weekday !== SATURDAY) return weekday === SATURDAY - 1 ? 'friday' : kind;
  const earlierDates = getWeekDates(getWeekId(date)).slice(0, MAIN_COUNT);
  return earlierDates.every((each) => writtenDates.includes(each))
    ? 'saturday'
    : 'saturdayWithoutLine';
};
