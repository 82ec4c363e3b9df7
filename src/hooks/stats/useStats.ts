import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import { MAIN_COUNT } from '@/lib/constants/lottery';
import type { IBallTally, IStatTotals, IWeekMatches, IWinningWeek } from '@/lib/types/diary/IStats';
import {
  getBallTallies,
  getStatTotals,
  getWeekMatches,
  getWinningWeeks
} from '@/storage/statsStorage';

export const CHART_WEEKS = 12;

export interface IChartPage {
  weeks: IWeekMatches[];
  /** Missing at that end of the diary. */
  handleEarlier: (() => void) | undefined;
  handleLater: (() => void) | undefined;
}

interface IStats {
  totals: IStatTotals;
  tallies: IBallTally[];
  winningWeeks: IWinningWeek[];
  chart: IChartPage;
}

/** Undefined while it loads. */
const useStats = (): IStats | undefined => {
  const [wantedPage, setWantedPage] = useState(0);
  const summary = useDiaryQuery(['stats'], (sql) =>
    Promise.all([getStatTotals(sql), getBallTallies(sql, MAIN_COUNT), getWinningWeeks(sql)])
  );

  // An import can leave fewer pages than the one that was open.
  const lastPage = Math.max(0, Math.ceil((summary?.[0]?.checkedWeeks ?? 0) / CHART_WEEKS) - 1);
  const page = Math.min(wantedPage, lastPage);
  const weeks = useDiaryQuery<IWeekMatches[]>(
    ['chart', page],
    (sql) => getWeekMatches(sql, CHART_WEEKS, page * CHART_WEEKS),
    { placeholderData: keepPreviousData }
  );

  if (!summary?.[0] || !weeks) return undefined;
  return {
    totals: summary[0],
    tallies: summary[1],
    winningWeeks: summary[2],
    chart: {
      weeks,
      handleEarlier: page < lastPage ? () => setWantedPage(page + 1) : undefined,
      handleLater: page > 0 ? () => setWantedPage(page - 1) : undefined
    }
  };
};

export default useStats;
