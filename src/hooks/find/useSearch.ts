import { useDeferredValue, useMemo } from 'react';

import { type IFoundDays, searchDays } from '@/utils/find/searchDays';

import useSearchIndex from './useSearchIndex';

export interface ISearch extends IFoundDays {
  query: string;
  /** False while older days are still being read, so that more may be found. */
  isWhole: boolean;
}

/** What a query finds, or null while there is none. It gives way to the next key. */
const useSearch = (typed: string): ISearch | null => {
  const index = useSearchIndex();
  const query = useDeferredValue(typed);
  return useMemo(() => {
    const found = searchDays(index?.days ?? [], query);
    return found && { ...found, query, isWhole: index?.unreadDates.length === 0 };
  }, [index, query]);
};

export default useSearch;
