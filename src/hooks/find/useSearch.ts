import { useDeferredValue, useMemo } from 'react';

import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { type IFound, searchDays } from '@/utils/find/searchDays';
import { isWithin } from '@/utils/find/typedDate';

import useSearchIndex from './useSearchIndex';

export interface ISearch extends IFound {
  query: string;
  /** The written months of the month or year that the query names. */
  months: IWrittenMonth[];
  /** False while older days are still being read, so that more may be found. */
  isWhole: boolean;
}

/** What a query finds, or null while there is none. It gives way to the next key. */
const useSearch = (
  typed: string,
  isFocused: boolean,
  months: IWrittenMonth[] | undefined
): ISearch | null => {
  const query = useDeferredValue(typed);
  // Older days are read once the field is in use, and between keys, whose results come first.
  const index = useSearchIndex(typed.trim(), (isFocused || typed !== '') && query === typed);

  return useMemo(() => {
    const found = searchDays(index?.days ?? [], query);
    if (!found) return null;
    const { period } = found;
    return {
      ...found,
      query,
      months: months?.filter(({ date }) => period && isWithin(date, period)) ?? [],
      isWhole: months !== undefined && index?.unreadDates.length === 0
    };
  }, [index, months, query]);
};

export default useSearch;
