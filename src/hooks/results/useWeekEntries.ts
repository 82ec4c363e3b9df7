import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { getSaturday } from '@/utils/dateUtils';

/** A week's written days, from Sunday. Undefined while they load. */
const useWeekEntries = (weekId: string): IEntrySummary[] | undefined =>
  useDiaryQuery(['weekEntries', weekId], (sql) =>
    getEntrySummaries(sql, weekId, getSaturday(weekId))
  );

export default useWeekEntries;
