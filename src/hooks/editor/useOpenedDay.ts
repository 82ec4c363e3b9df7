import { useId } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { getDraft } from '@/storage/draftsStorage';
import { getEntry, getWeekBalls } from '@/storage/entriesStorage';
import { getWeekId } from '@/utils/dateUtils';

export interface IOpenedDay {
  date: string;
  entry: IEntryWithPhotos | null;
  draft: IDraft | null;
  /** Its week's seven places. */
  balls: (number | null)[];
}

/** What is stored for a day. Autosave refreshes no query, so each editor makes a read of its own. */
const useOpenedDay = (date: string): IOpenedDay | undefined =>
  useDiaryQuery(
    ['editor', date, useId()],
    async (sql) => {
      const [entry, draft, balls] = await Promise.all([
        getEntry(sql, date),
        getDraft(sql, date),
        getWeekBalls(sql, getWeekId(date))
      ]);
      return { date, entry, draft, balls };
    },
    { gcTime: 0 }
  );

export default useOpenedDay;
