import { useId } from 'react';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import type { IDayInWeek } from '@/lib/types/diary/IWrittenDay';
import { getDayInWeek } from '@/storage/diaryStorage';
import { getWipedText } from '@/storage/removedStorage';

export interface IOpenedDay extends IDayInWeek {
  date: string;
  /** Text that was wiped from this writing before the editor opened. */
  wiped: IRemoved | null;
}

/** What is stored for a day. Autosave refreshes no query, so each editor makes a read of its own. */
const useOpenedDay = (date: string): IOpenedDay | undefined =>
  useDiaryQuery(
    ['editor', date, useId()],
    async (sql) => {
      const [day, wiped] = await Promise.all([getDayInWeek(sql, date), getWipedText(sql, date)]);
      return { ...day, date, wiped };
    },
    { gcTime: 0 }
  );

export default useOpenedDay;
