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

/** All that This Week shows, in one turn at the database. */
export const getRecentWeeks = async (
  sql: TSql,
  weekId: string
): Promise<IRecentWeeks & IStoredDays> => {
  const lastWeekId = addDays(weekId, -DAYS_IN_WEEK);
  const [days, deliveries, results, purchases] = await Promise.all([
    getStoredDays(sql, lastWeekId, getSaturday(weekId)),
    getDeliveriesBetween(sql, lastWeekId, weekId),
    getDrawResultsBetween(sql, lastWeekId, weekId),
    getPurchasesBetween(sql, lastWeekId, weekId)
  ]);
  const getFacts = (id: string): IWeekFacts => {
    const delivery = deliveries.find((each) => each.id === id);
    return {
      id,
      balls: getWeekDates(id).map(
        (date) => days.entries.find((entry) => entry.date === date)?.ball ?? null
      ),
      deliveredAt: delivery?.deliveredAt ?? null,
      isOpened: delivery?.isOpened ?? false,
      result: results.find((each) => each.weekId === id) ?? null,
      purchase: purchases.find((each) => each.weekId === id) ?? null
    };
  };
  return { ...days, thisWeek: getFacts(weekId), lastWeek: getFacts(lastWeekId) };
};
