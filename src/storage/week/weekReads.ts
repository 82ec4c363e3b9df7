import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IStoredDays } from '@/lib/types/diary/IDaySlot';
import type { IRecentWeeks, IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import type { IMoment } from '@/lib/types/IMoment';
import type { TSql } from '@/storage/database';
import { getDraftDates } from '@/storage/draftsStorage';
import { getEntrySummaries, getWeekBalls } from '@/storage/entriesStorage';
import { getPurchasesBetween } from '@/storage/purchasesStorage';
import { getDrawResultsBetween } from '@/storage/resultsStorage';
import { getDeliveriesBetween, getDiaryStart } from '@/storage/weeksStorage';
import { addDays, getSaturday, getWeekDates } from '@/utils/dateUtils';
import { createWeek } from '@/utils/weekUtils';

export interface IStoredWeek extends IWeekWithBalls {
  isOpened: boolean;
}

/** A week as it stands at a moment. */
export const getWeek = async (sql: TSql, weekId: string, moment: IMoment): Promise<IStoredWeek> => {
  const [balls, [delivery]] = await Promise.all([
    getWeekBalls(sql, weekId),
    getDeliveriesBetween(sql, weekId, weekId)
  ]);
  return {
    ...createWeek(weekId, balls, delivery?.deliveredAt ?? null, moment),
    isOpened: delivery?.isOpened ?? false
  };
};

export const getStoredDays = async (sql: TSql, from: string, to: string): Promise<IStoredDays> => {
  const [entries, draftDates, diaryStart] = await Promise.all([
    getEntrySummaries(sql, from, to),
    getDraftDates(sql, from, to),
    getDiaryStart(sql)
  ]);
  return { entries, draftDates, diaryStart };
};

interface IStoredWeeks extends IStoredDays {
  getFacts: (weekId: string) => IWeekFacts;
}

/** All that is stored about a run of weeks, in one turn at the database. */
export const getStoredWeeks = async (
  sql: TSql,
  first: string,
  last: string
): Promise<IStoredWeeks> => {
  const [days, deliveries, results, purchases] = await Promise.all([
    getStoredDays(sql, first, getSaturday(last)),
    getDeliveriesBetween(sql, first, last),
    getDrawResultsBetween(sql, first, last),
    getPurchasesBetween(sql, first, last)
  ]);
  const getFacts = (id: string): IWeekFacts => {
    const dates = getWeekDates(id);
    const balls = dates.map(
      (date) => days.entries.find((each) => each.date === date)?.ball ?? null
    );
    const delivery = deliveries.find((each) => each.id === id);
    return {
      id,
      balls,
      draftDates: dates.filter(
        (date, day) => balls[day] === null && days.draftDates.includes(date)
      ),
      deliveredAt: delivery?.deliveredAt ?? null,
      isOpened: delivery?.isOpened ?? false,
      result: results.find((each) => each.weekId === id) ?? null,
      purchase: purchases.find((each) => each.weekId === id) ?? null
    };
  };
  return { ...days, getFacts };
};

/** All that This Week shows. */
export const getRecentWeeks = async (
  sql: TSql,
  weekId: string
): Promise<IRecentWeeks & IStoredDays> => {
  const lastWeekId = addDays(weekId, -DAYS_IN_WEEK);
  const { getFacts, ...days } = await getStoredWeeks(sql, lastWeekId, weekId);
  return { ...days, thisWeek: getFacts(weekId), lastWeek: getFacts(lastWeekId) };
};
