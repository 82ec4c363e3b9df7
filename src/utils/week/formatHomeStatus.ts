import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IRecentWeeks } from '@/lib/types/diary/IRecentWeeks';
import type { THomeStatus } from '@/lib/types/diary/THomeStatus';
import type { IMoment } from '@/lib/types/IMoment';
import { addDays, getLocalDate, getWeekdayIndex } from '@/utils/dateUtils';
import { getDrawNumber } from '@/utils/drawUtils';
import { formatList, formatLocalTime, formatWeekday } from '@/utils/formatUtils';
import { formatOutcome } from '@/utils/outcomeUtils';
import { getEnvelopeInstant, getIssuedBalls, isBeforeDiary } from '@/utils/weekUtils';

export interface IStatusWords {
  label: string;
  note: string;
}

const MOST_NAMED_DAYS = 2;
const MINUTES_IN_DAY = 24 * 60;

const words = WORDING.week.status;

const formatWeekdayOf = (date: string): string => formatWeekday(getWeekdayIndex(date));

/** 2 h 50 min */
const formatTimeLeft = (until: number, { instant }: IMoment): string => {
  const minutes = Math.ceil((until - instant) / 60_000);
  const days = Math.floor(minutes / MINUTES_IN_DAY);
  const hours = Math.floor((minutes % MINUTES_IN_DAY) / 60);
  const [inDays, inHours, inMinutes] = [
    days > 0 && words.days(days),
    hours > 0 && words.hours(hours),
    minutes % 60 > 0 && words.minutes(minutes % 60)
  ];
  return (inDays ? [inDays, inHours] : [inHours, inMinutes]).filter(Boolean).join(' ');
};

/** "tomorrow at 20:00", on the diarist's clock. */
const formatSoon = (instant: number, now: IMoment): string => {
  const then = { instant, zone: now.zone };
  const [date, today] = [getLocalDate(then), getLocalDate(now)];
  const nearDay = { [today]: words.today, [addDays(today, 1)]: words.tomorrow }[date];
  return words.at(nearDay ?? formatWeekdayOf(date), formatLocalTime(then));
};

/** "Tuesday and today", or "4 earlier days and today" */
const formatDays = (dates: string[], today: string, diaryStart: string | null): string => {
  const earlier = dates.filter((date) => date !== today);
  if (earlier.length > MOST_NAMED_DAYS) {
    const wereMissed = !earlier.some((date) => isBeforeDiary(date, diaryStart));
    const count = words[wereMissed ? 'missedDays' : 'earlierDays'](earlier.length);
    return dates.includes(today) ? words.countAndToday(count) : count;
  }
  const names = earlier.map(formatWeekdayOf);
  if (!dates.includes(today)) return formatList(names);
  return names.length > 0 ? words.andToday(names) : words.today;
};

/** What is still to be written, while none of it locks tonight. */
const formatOwed = (dates: string[], today: string, diaryStart: string | null): string => {
  const earlier = dates.filter((date) => date !== today);
  if (earlier.length === 0) return words.writeToday;
  if (earlier.every((date) => isBeforeDiary(date, diaryStart))) return words.invitation;
  return words.owed(formatDays(dates, today, diaryStart));
};

const formatProgress = (balls: (number | null)[]): string => {
  const toGo = MAIN_COUNT - getIssuedBalls(balls.slice(0, MAIN_COUNT)).length;
  if (toGo > 0) return WORDING.week.toGo(toGo);
  return balls.includes(null) ? words.saturdayNeeded : words.allWritten;
};

export const formatHomeStatus = (
  status: THomeStatus,
  { thisWeek, diaryStart }: IRecentWeeks,
  moment: IMoment
): IStatusWords => {
  const { owedDates, locksAt } = status;
  const today = getLocalDate(moment);
  const locking = words.locking(formatDays(owedDates, today, diaryStart), owedDates.length);
  const timeLeft = locksAt === null ? '' : formatTimeLeft(locksAt, moment);
  const deadline = `${locking} · ${words.left(timeLeft)}`;
  const progress = formatProgress(thisWeek.balls);
  const untilEnvelope = formatTimeLeft(getEnvelopeInstant(thisWeek.id, moment.zone), moment);
  // Last week may never be dealt with, so it must not hide this week's countdown.
  const nextCountdown = words.nextCountdown(untilEnvelope);
  const getDraw = (weekId: string): string => WORDING.common.draw(getDrawNumber(weekId));

  switch (status.kind) {
    case 'yesterday':
      return {
        label: words.yesterday(formatWeekdayOf(status.date)),
        note: locksAt === null ? words.yesterdayNote : deadline
      };
    case 'locking':
      return { label: locking, note: words.lockingNote(timeLeft) };
    case 'sales':
      return {
        label: words.sales(formatSoon(status.closesAt, moment)),
        note: locksAt === null ? progress : words.saturdayToday
      };
    case 'saturday':
      return { label: words.saturday, note: words.saturdayNote(timeLeft) };
    case 'countdown':
      return {
        label: words.countdown(untilEnvelope),
        note: owedDates.length > 0 ? formatOwed(owedDates, today, diaryStart) : progress
      };
    case 'noLine':
    case 'firstLine': {
      const { label, why, next } = words[status.kind];
      return { label, note: `${why} ${locksAt === null ? next : deadline}` };
    }
    case 'envelope':
      return status.weekId === thisWeek.id
        ? { label: words.arrived, note: words.arrivedNote }
        : { label: words.lastArrived, note: nextCountdown };
    case 'awaitingDraw':
      return {
        label: words.awaitingDraw(formatSoon(status.drawAt, moment)),
        note: words.awaitingDrawNote
      };
    case 'unchecked':
      return status.weekId === thisWeek.id
        ? { label: words.unchecked, note: words.uncheckedNote(getDraw(status.weekId)) }
        : { label: words.lastUnchecked, note: `${getDraw(status.weekId)} · ${nextCountdown}` };
    case 'result': {
      const outcome = formatOutcome(status.result.rank, status.won);
      const matches = WORDING.result.matches(status.result.matchedMain.length);
      return status.weekId === thisWeek.id
        ? { label: outcome, note: `${getDraw(status.weekId)} · ${matches}` }
        : { label: words.lastResult(outcome), note: `${matches} · ${nextCountdown}` };
    }
  }
};
