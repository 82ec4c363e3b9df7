import { groupBy } from 'es-toolkit/array';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { useToday } from '@/providers/ClockProvider';
import { getAnniversaries, getWrittenMonths } from '@/storage/findStorage';

export interface IMemories {
  /** This day in earlier years. */
  anniversaries: (IEntrySummary & { yearsAgo: number })[];
  /** Each year's written months, the newest year first. */
  years: IWrittenMonth[][];
}

const getYear = ({ date }: { date: string }): number => Number(date.slice(0, 4));

/** What Find offers before anything is typed. Undefined while it loads. */
const useMemories = (): IMemories | undefined => {
  const today = useToday();
  return useDiaryQuery(['memories', today], async (sql) => {
    const [entries, months] = await Promise.all([
      getAnniversaries(sql, today),
      getWrittenMonths(sql)
    ]);
    return {
      anniversaries: entries.map((entry) => ({
        ...entry,
        yearsAgo: getYear({ date: today }) - getYear(entry)
      })),
      years: Object.values(groupBy(months, getYear)).reverse()
    };
  });
};

export default useMemories;
