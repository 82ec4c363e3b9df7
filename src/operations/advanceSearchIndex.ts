import { difference } from 'es-toolkit/array';

import type { ISearchIndex } from '@/lib/types/find/ISearchIndex';
import type { IDatabase, TSql } from '@/storage/database';
import { getChangeCount, getEditTimes, getWritings } from '@/storage/findStorage';
import { getWrittenDates } from '@/storage/readerStorage';
import { createIndexedDay } from '@/utils/find/searchDays';

// Small, so that a draft's save waits in the queue for milliseconds and a key for a frame or two.
const BATCH_DAYS = 80;
const BATCH_CHARACTERS = 80_000;

/** Drops the days that were deleted or rewritten, and lists those that are still to be read. */
const followDiary = async (sql: TSql, index: ISearchIndex | undefined): Promise<ISearchIndex> => {
  const changeCount = await getChangeCount(sql);
  if (index?.changeCount === changeCount) return index;

  const dates = await getWrittenDates(sql);
  // This reads every entry's row, which a new index is spared.
  const times = index ? await getEditTimes(sql) : {};
  const days = index?.days.filter(({ date, updatedAt }) => times[date] === updatedAt) ?? [];
  const readDates = days.map(({ date }) => date);
  return { days, unreadDates: difference(dates, readDates).reverse(), changeCount };
};

/** The index as the diary now stands, with one more batch of days. It is whole when none is unread. */
export const advanceSearchIndex = async (
  database: IDatabase,
  previous: ISearchIndex | undefined
): Promise<ISearchIndex> => {
  const { index, batch } = await database.read(async (sql) => {
    const current = await followDiary(sql, previous);
    const dates = current.unreadDates.slice(0, BATCH_DAYS);
    return { index: current, batch: await getWritings(sql, dates, BATCH_CHARACTERS) };
  });
  const [newest] = batch;
  if (!newest) return index;

  const days = [...index.days, ...batch.map(createIndexedDay)];
  // Only an edit or an undo puts a day among those that were read already.
  if (newest.date > (index.days.at(-1)?.date ?? newest.date))
    days.sort((a, b) => (a.date < b.date ? 1 : -1));
  return { ...index, days, unreadDates: index.unreadDates.slice(batch.length) };
};
