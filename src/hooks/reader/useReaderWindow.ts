import { useQuery } from '@tanstack/react-query';

import { getDiaryQuery } from '@/hooks/useDiaryQuery';
import type { IWindow } from '@/lib/types/reader/IWindow';
import { useServices } from '@/providers/ServicesProvider';
import { getWindow } from '@/storage/readerStorage';

const MARGIN_DAYS = 6;

/** The days around a week. Undefined while they load, and again after a write. */
const useReaderWindow = (weekId: string = ''): IWindow | undefined => {
  const { database } = useServices();
  const { data, isStale } = useQuery({
    ...getDiaryQuery(database, ['reader', weekId], (sql) => getWindow(sql, weekId, MARGIN_DAYS)),
    enabled: weekId !== '',
    structuralSharing: false,
    gcTime: 0,
    throwOnError: true
  });
  // Weeks are read again one by one. In an old read a deleted day would pass for one brought back.
  return isStale ? undefined : data;
};

export default useReaderWindow;
