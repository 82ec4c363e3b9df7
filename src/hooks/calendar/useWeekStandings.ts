import useDiaryQuery from '@/hooks/useDiaryQuery';
import useDaySlots from '@/hooks/week/useDaySlots';
import { useMoment } from '@/providers/ClockProvider';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { getPurchasesBetween } from '@/storage/purchasesStorage';
import { getDrawResultsBetween } from '@/storage/resultsStorage';
import { getDeliveriesBetween } from '@/storage/weeksStorage';
import type { IPeriod } from '@/utils/calendarUtils';
import { getSaturday, getWeekDates, getWeekId } from '@/utils/dateUtils';
import type { IWeekStanding } from '@/utils/weekStanding';
import { createWeek } from '@/utils/weekUtils';

/** Gives what any week of a period has come to. Undefined while that loads. */
const useWeekStandings = (period: IPeriod): ((weekId: string) => IWeekStanding) | undefined => {
  const moment = useMoment();
  const from = getWeekId(period.from);
  const to = getSaturday(getWeekId(period.to));
  // The days above come first in the queue, and on the screen.
  const enabled = useDaySlots(period.from, period.to) !== undefined;
  const records = useDiaryQuery(
    ['standings', from, to],
    (sql) =>
      Promise.all([
        getEntrySummaries(sql, from, to),
        getDeliveriesBetween(sql, from, to),
        getDrawResultsBetween(sql, from, to),
        getPurchasesBetween(sql, from, to)
      ]),
    { enabled }
  );
  if (!records) return undefined;

  const [entries, deliveries, results, purchases] = records;
  return (weekId) => {
    const balls = getWeekDates(weekId).map(
      (date) => entries.find((entry) => entry.date === date)?.ball ?? null
    );
    const deliveredAt = deliveries.find(({ id }) => id === weekId)?.deliveredAt ?? null;
    return {
      week: createWeek(weekId, balls, deliveredAt, moment),
      result: results.find((result) => result.weekId === weekId),
      won: purchases.find((purchase) => purchase.weekId === weekId)?.won ?? 0
    };
  };
};

export default useWeekStandings;
