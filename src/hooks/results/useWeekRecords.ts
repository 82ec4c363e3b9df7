import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import { getPurchase } from '@/storage/purchasesStorage';
import { getDrawResult } from '@/storage/resultsStorage';

interface IWeekRecords {
  result: IDrawResult | null;
  purchase: IPurchase | null;
}

/** What has been logged for a week. Undefined while it loads. */
const useWeekRecords = (weekId: string): IWeekRecords | undefined =>
  useDiaryQuery(['records', weekId], async (sql) => {
    const [result, purchase] = await Promise.all([
      getDrawResult(sql, weekId),
      getPurchase(sql, weekId)
    ]);
    return { result, purchase };
  });

export default useWeekRecords;
