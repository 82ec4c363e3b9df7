import { useId } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { getDraft } from '@/storage/draftsStorage';
import { getEntry } from '@/storage/entriesStorage';

export interface IOpenedDay {
  date: string;
  entry: IEntryWithPhotos | null;
  draft: IDraft | null;
}

/** What is stored for a day. Autosave refreshes no query, so each editor makes a read of its own. */
const useOpenedDay = (date: string): IOpenedDay | undefined =>
  useDiaryQuery(
    ['editor', date, useId()],
    async (sql) => ({ date, entry: await getEntry(sql, date), draft: await getDraft(sql, date) }),
    { gcTime: 0 }
  );

export default useOpenedDay;
