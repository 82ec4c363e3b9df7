import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { IDatabase, TSql } from '@/storage/database';

export type TDiaryRead<TData> = [key: readonly unknown[], read: (sql: TSql) => Promise<TData>];

export const getDiaryQuery = <TData>(
  database: IDatabase,
  ...[key, read]: TDiaryRead<TData>
): UseQueryOptions<TData> => ({ queryKey: ['diary', ...key], queryFn: () => database.read(read) });

/**
 * Reads the database, and again after each `useDiaryMutation`. Undefined while it loads.
 * A failure goes to the screen's error boundary.
 */
const useDiaryQuery = <TData>(
  key: readonly unknown[],
  read: (sql: TSql) => Promise<TData>,
  options?: Pick<
    UseQueryOptions<TData>,
    'enabled' | 'gcTime' | 'placeholderData' | 'structuralSharing'
  >
): TData | undefined => {
  const { database } = useServices();
  return useQuery({ ...getDiaryQuery(database, key, read), throwOnError: true, ...options }).data;
};

export default useDiaryQuery;
