import { difference, intersection } from 'es-toolkit/array';

import type { ISearchIndex } from '@/lib/types/find/ISearchIndex';
import type { IDatabase, TSql } from '@/storage/database';
import { getChangeCount, getDatesWith, getEditTimes, getWritings } from '@/storage/findStorage';
import { getWrittenDates } from '@/storage/readerStorage';
import { createIndexedDay } from '@/utils/find/searchDays';

// Small, so that a draft's save waits in the queue for milliseconds and a key for a frame or two.
const BATCH_DAYS = 80;
const BATCH_CHARACTERS = 80_000;
const SCREENFUL = 10;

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

/** The days to read next. SQLite finds an old day with the very text sought long before its turn. */
const chooseDates = async (sql: TSql, index: ISearchIndex, sought: string): Promise<string[]> => {
  const { unreadDates } = index;
  const isNew = sought !== '' && sought !== index.sought && unreadDates.length > BATCH_DAYS;
  const likely = isNew ? intersection(await getDatesWith(sql, sought, SCREENFUL), unreadDates) : [];
  return likely.length > 0 ? likely : unreadDates.slice(0, BATCH_DAYS);
};

/** The index as the diary now stands, with one more batch of days. It is whole when none is unread. */
export const advanceSearchIndex = async (
  database: IDatabase,
  previous: ISearchIndex | undefined,
  sought: string = ''
): Promise<ISearchIndex> => {
  const { index, batch } = await database.read(async (sql) => {
    const current = await followDiary(sql, previous);
    const dates = await chooseDates(sql, current, sought);
    return { index: current, batch: await getWritings(sql, dates, BATCH_CHARACTERS) };
  });
  if (batch.length === 0) return index;

  const days = [...index.days, ...batch.map(createIndexedDay)];
  days.sort((a, b) => (a.date < b.date ? 1 : -1));
  const readDates = batch.map(({ date }) => date);
  return { ...index, days, unreadDates: difference(index.unreadDates, readDates), sought };
};
