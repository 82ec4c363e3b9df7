import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IStatTotals, IWeekMatches } from '@/lib/types/diary/IStats';
import { getStatTotals, getWeekMatches } from '@/storage/statsStorage';

export const CHART_WEEKS = 12;

export interface IChartPage {
  weeks: IWeekMatches[];
  /** Missing at that end of the diary. */
  handleEarlier: (() => void) | undefined;
  handleLater: (() => void) | undefined;
}

interface IStats {
  totals: IStatTotals;
  chart: IChartPage;
}

/** The first screenful of Stats, in one read. Undefined while it loads. */
const useStats = (): IStats | undefined => {
  const [page, setPage] = useState(0);
  const stats = useDiaryQuery<[IStatTotals | null, IWeekMatches[]]>(
    ['stats', page],
    (sql) =>
      Promise.all([getStatTotals(sql), getWeekMatches(sql, CHART_WEEKS, page * CHART_WEEKS)]),
    { placeholderData: keepPreviousData }
  );
  if (!stats?.[0]) return undefined;

  const [totals, weeks] = stats;
  const lastPage = Math.max(0, Math.ceil(totals.checkedWeeks / CHART_WEEKS) - 1);
  // An import can leave fewer pages than the one that was open.
  if (page > lastPage) setPage(lastPage);

  return {
    totals,
    chart: {
      weeks,
      handleEarlier: page < lastPage ? () => setPage(page + 1) : undefined,
      handleLater: page > 0 ? () => setPage(page - 1) : undefined
    }
  };
};

export default useStats;
