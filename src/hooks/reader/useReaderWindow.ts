import { keepPreviousData, replaceEqualDeep } from '@tanstack/react-query';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import type { IReaderWindow } from '@/lib/types/reader/IReaderWindow';
import type { TSql } from '@/storage/database';
import { getEntriesAround } from '@/storage/readerStorage';
import { getSaturday } from '@/utils/dateUtils';
import { createPages, createReaderDay } from '@/utils/reader/pageUtils';

const MARGIN_DAYS = 6;

// What has not changed since the last read keeps its identity, and so is not drawn again.
let lastPages: IReaderPage[] = [];

const reuse = <TValue>(known: TValue | undefined, fresh: TValue): TValue =>
  known && replaceEqualDeep(known, fresh) === known ? known : fresh;

const readWindow = async (sql: TSql, weekId: string): Promise<IReaderWindow> => {
  const { entries, hasEarlier, hasLater } = await getEntriesAround(
    sql,
    weekId,
    getSaturday(weekId),
    MARGIN_DAYS
  );
  const known = new Map(lastPages.map((page) => [page.key, page]));
  const knownDays = new Map(lastPages.map(({ day }) => [day.date, day]));
  const days = entries.map((entry) => reuse(knownDays.get(entry.date), createReaderDay(entry)));
  lastPages = createPages(days, hasEarlier, hasLater).map((page) =>
    reuse(known.get(page.key), page)
  );
  return {
    weekId,
    pages: lastPages,
    readModes: Object.fromEntries(entries.map(({ date, readMode }) => [date, readMode]))
  };
};

/** The pages around a week. While another week loads, the last window stays. */
const useReaderWindow = (weekId: string): IReaderWindow | undefined =>
  useDiaryQuery(['reader', weekId], (sql) => readWindow(sql, weekId), {
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0
  });

export default useReaderWindow;
