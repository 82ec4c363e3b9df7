import { useDeferredValue, useMemo, useState } from 'react';

import { type IFoundDays, searchDays } from '@/utils/find/searchDays';

import useSearchIndex from './useSearchIndex';

export interface ISearch extends IFoundDays {
  query: string;
  /** False while older days are still being read, so that more may be found. */
  isWhole: boolean;
  /** The search stopped at these days, and goes on when the end of them is reached. */
  hasMore: boolean;
  handleReachEnd: () => void;
}

/** So that a common word costs no more in ten years than in a few months. */
const FIRST_RESULTS = 100;

/** What a query finds, or null while there is none. It gives way to the next key. */
const useSearch = (typed: string): ISearch | null => {
  const index = useSearchIndex();
  const query = useDeferredValue(typed);
  const [scrolledQuery, setScrolledQuery] = useState('');
  const limit = scrolledQuery === query ? Infinity : FIRST_RESULTS;

  return useMemo(() => {
    // One more is sought, to know whether there are more.
    const found = searchDays(index?.days ?? [], query, limit + 1);
    if (!found) return null;
    const hasMore = found.days.length > limit;
    return {
      ...found,
      days: found.days.slice(0, limit),
      query,
      isWhole: index?.unreadDates.length === 0,
      hasMore,
      handleReachEnd: () => hasMore && setScrolledQuery(query)
    };
  }, [index, query, limit]);
};

export default useSearch;
