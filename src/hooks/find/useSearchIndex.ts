import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ISearchIndex } from '@/lib/types/find/ISearchIndex';
import { advanceSearchIndex } from '@/operations/advanceSearchIndex';
import { useServices } from '@/providers/ServicesProvider';

/**
 * The index, which grows while Find is in front and may read. As a diary query it is brought up to
 * date by every write while Find is open, and dropped whole by a write while it is closed.
 */
const useSearchIndex = (sought: string, mayRead: boolean): ISearchIndex | undefined => {
  const { database } = useServices();
  const mayGrow = useIsFocused() && mayRead;
  const { data: index, refetch } = useQuery<ISearchIndex>({
    queryKey: ['diary', 'searchIndex'],
    queryFn: ({ client, queryKey }) =>
      advanceSearchIndex(database, client.getQueryData(queryKey), sought),
    structuralSharing: false,
    throwOnError: true
  });

  useEffect(() => {
    if (mayGrow && index?.unreadDates.length) void refetch({ cancelRefetch: false });
  }, [mayGrow, index, refetch]);

  return index;
};

export default useSearchIndex;
