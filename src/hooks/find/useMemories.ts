import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { useToday } from '@/providers/ClockProvider';
import { getAnniversaries, getWrittenMonths } from '@/storage/findStorage';

export interface IMemories {
  /** This day in earlier years. */
  anniversaries: IEntrySummary[];
  months: IWrittenMonth[];
}

/** What Find offers before anything is typed. Undefined while it loads. */
const useMemories = (): IMemories | undefined => {
  const today = useToday();
  return useDiaryQuery(['memories', today], async (sql) => {
    const [anniversaries, months] = await Promise.all([
      getAnniversaries(sql, today),
      getWrittenMonths(sql)
    ]);
    return { anniversaries, months };
  });
};

export default useMemories;
