import { type FetchQueryOptions, useQuery } from '@tanstack/react-query';

import type { IWindow } from '@/lib/types/reader/IWindow';
import { useServices } from '@/providers/ServicesProvider';
import type { IDatabase } from '@/storage/database';
import { getWindow } from '@/storage/readerStorage';

const MARGIN_DAYS = 6;

/** The days around a week. The key has it read again after each write. */
export const getWindowQuery = (
  database: IDatabase,
  weekId: string
): FetchQueryOptions<IWindow> => ({
  queryKey: ['diary', 'reader', weekId],
  queryFn: () => database.read((sql) => getWindow(sql, weekId, MARGIN_DAYS)),
  structuralSharing: false,
  gcTime: 0
});

const useReaderWindow = (weekId: string = ''): IWindow | undefined => {
  const query = getWindowQuery(useServices().database, weekId);
  return useQuery({ ...query, enabled: weekId !== '', throwOnError: true }).data;
};

export default useReaderWindow;
