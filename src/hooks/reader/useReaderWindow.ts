import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IWindow } from '@/lib/types/reader/IWindow';
import { getWindow } from '@/storage/readerStorage';

const MARGIN_DAYS = 6;

/** The days around a week. Undefined while they load. */
const useReaderWindow = (weekId: string = ''): IWindow | undefined =>
  useDiaryQuery(['reader', weekId], (sql) => getWindow(sql, weekId, MARGIN_DAYS), {
    enabled: weekId !== '',
    structuralSharing: false,
    gcTime: 0
  });

export default useReaderWindow;
