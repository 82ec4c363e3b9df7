import { keepPreviousData } from '@tanstack/react-query';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IWindow } from '@/lib/types/reader/IWindow';
import { getWindow } from '@/storage/readerStorage';

const MARGIN_DAYS = 6;

/** The days around a week. While another week loads, the last window stays. */
const useReaderWindow = (weekId: string): IWindow | undefined =>
  useDiaryQuery(['reader', weekId], (sql) => getWindow(sql, weekId, MARGIN_DAYS), {
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0
  });

export default useReaderWindow;
