import useDiaryQuery from '@/hooks/useDiaryQuery';
import useDaySlots from '@/hooks/week/useDaySlots';
import type { IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import { getStoredWeeks } from '@/storage/week/weekReads';
import { getPeriodWeekIds, type IPeriod } from '@/utils/calendarUtils';
import { getWeekId } from '@/utils/dateUtils';

/** What each week of a period has come to, in order. Undefined while that loads. */
const useWeekStandings = (period: IPeriod): IWeekFacts[] | undefined => {
  const { from, to } = period;
  // The days above come first in the queue, and on the screen.
  const enabled = useDaySlots(from, to) !== undefined;
  return useDiaryQuery(
    ['standings', from, to],
    async (sql) => {
      const { getFacts } = await getStoredWeeks(sql, getWeekId(from), getWeekId(to));
      return getPeriodWeekIds(period).map(getFacts);
    },
    { enabled }
  );
};

export default useWeekStandings;
