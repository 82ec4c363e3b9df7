import { MAIN_COUNT } from '@/lib/constants/lottery';
import type { IRecentWeeks, IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import type { THomeStatus, THomeTarget, TNextStep } from '@/lib/types/diary/THomeStatus';
import type { IMoment } from '@/lib/types/IMoment';
import { addDays, getInstantAt, getLocalDate, getWeekdayIndex } from '@/utils/dateUtils';
import { getDrawInstant, getSalesCloseInstant } from '@/utils/drawUtils';
import {
  createWeek,
  getDayAccess,
  getSixNumbers,
  getUnwrittenDates,
  isFillable,
  isLastNight,
  isLineLost,
  isLockingTonight
} from '@/utils/weekUtils';

const FRIDAY = 5;

const isDelivered = ({ id, balls, deliveredAt }: IWeekFacts, moment: IMoment): boolean =>
  createWeek(id, balls, deliveredAt, moment).status === 'delivered';

const write = (date: string | undefined): THomeTarget | null =>
  date === undefined ? null : { screen: 'Editor', date };

/** A delivered week goes from its envelope to its result. */
const getDeliveredStep = (week: IWeekFacts, { instant }: IMoment): TNextStep => {
  const { id: weekId, result, purchase } = week;
  const toResult = { screen: 'Result', weekId } as const;
  const toEnvelope = { screen: 'Envelope', weekId } as const;
  if (result) return { kind: 'result', weekId, result, won: purchase?.won ?? 0, target: toResult };
  if (!week.isOpened) return { kind: 'envelope', weekId, target: toEnvelope };
  // East of Korea the envelope comes before the draw.
  const drawAt = getDrawInstant(weekId);
  return instant < drawAt
    ? { kind: 'awaitingDraw', weekId, drawAt, target: toEnvelope }
    : { kind: 'unchecked', weekId, target: toResult };
};

/** What a line that can still be finished needs next. The first case that fits is the most urgent. */
const getOpenStep = (
  thisWeek: IWeekFacts,
  { owedDates, locksAt }: Pick<THomeStatus, 'owedDates' | 'locksAt'>,
  moment: IMoment
): TNextStep => {
  const today = getLocalDate(moment);
  const yesterday = owedDates.find((date) => isLastNight(date, moment));
  const hasSixNumbers = getSixNumbers(thisWeek.balls).length > 0;
  const toNumbers = { screen: 'Numbers', weekId: thisWeek.id } as const;
  const closesAt = getSalesCloseInstant(thisWeek.id);

  if (yesterday) return { kind: 'yesterday', date: yesterday, target: write(yesterday) };
  const canBuy = hasSixNumbers && moment.instant < closesAt && !thisWeek.purchase?.bought;
  if (canBuy && closesAt < (locksAt ?? Infinity))
    return { kind: 'sales', closesAt, target: toNumbers };
  if (locksAt !== null) {
    return { kind: hasSixNumbers ? 'saturday' : 'locking', target: write(owedDates[0]) };
  }
  return {
    kind: 'countdown',
    target: hasSixNumbers ? toNumbers : write(owedDates.includes(today) ? today : owedDates[0])
  };
};

/** Last week's envelope or result comes first only while this week is neither behind nor near its end. */
export const isStatusOfLastWeek = (
  { thisWeek, lastWeek }: IRecentWeeks,
  today: string
): boolean => {
  const [firstUnwritten] = getUnwrittenDates(thisWeek.id, thisWeek.balls.slice(0, MAIN_COUNT));
  if (
    lastWeek.balls.includes(null) ||
    !firstUnwritten ||
    firstUnwritten < today ||
    getWeekdayIndex(today) >= FRIDAY
  )
    return false;
  // A result that is known stays only until the new line has its first ball.
  return !lastWeek.result || firstUnwritten === thisWeek.id;
};

/** The next thing to do in the week that holds `moment`, with its real deadline. */
export const getHomeStatus = (weeks: IRecentWeeks, moment: IMoment): THomeStatus => {
  const { thisWeek, lastWeek, diaryStart } = weeks;
  const today = getLocalDate(moment);
  const owedDates = getUnwrittenDates(thisWeek.id, thisWeek.balls).filter((date) =>
    isFillable(getDayAccess(date, today))
  );
  const isLocking = owedDates.some((date) => isLockingTonight(date, today));
  const locksAt = isLocking ? getInstantAt(addDays(today, 1), 0, moment.zone) : null;
  const owed = { owedDates, locksAt };

  if (isDelivered(thisWeek, moment)) return { ...owed, ...getDeliveredStep(thisWeek, moment) };
  if (isStatusOfLastWeek(weeks, today)) return { ...owed, ...getDeliveredStep(lastWeek, moment) };
  if (isLineLost(thisWeek.id, thisWeek.balls, today)) {
    const kind = (diaryStart ?? today) < today ? 'noLine' : 'firstLine';
    return { ...owed, kind, target: write(owedDates[0]) };
  }
  return { ...owed, ...getOpenStep(thisWeek, owed, moment) };
};
