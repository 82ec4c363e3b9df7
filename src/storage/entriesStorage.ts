import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import type { IEntry, IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { TReadMode } from '@/lib/types/diary/TReadMode';

import type { TSql } from './database';
import { insertRows } from './insertRows';
import { getPhotosBetween, saveEntryPhotos } from './photosStorage';

const COLUMNS = [
  'id',
  'date',
  'weekId',
  'ball',
  'ballIndex',
  'readMode',
  'writtenAt',
  'createdAt',
  'updatedAt',
  'body'
] as const;

export const FIRST_WORDS_SQL = 'substr(ltrim(body, char(32, 9, 10, 13)), 1, 120)';
export const COVER_SQL = '(SELECT fileUri FROM photos WHERE entryId = entries.id AND isCover = 1)';
/** The columns of an `IEntrySummary`. */
export const SUMMARY_SQL = `date, ball, ${FIRST_WORDS_SQL} AS firstWords, ${COVER_SQL} AS coverFileUri`;

// Save

export const saveNewEntries = (sql: TSql, entries: IEntry[]): Promise<void> =>
  insertRows(sql, 'entries', COLUMNS, entries);

export const saveNewEntry = async (sql: TSql, entry: IEntryWithPhotos): Promise<void> => {
  await saveNewEntries(sql, [entry]);
  await saveEntryPhotos(sql, entry.id, entry.photos);
};

export const saveEntryBody = async (
  sql: TSql,
  id: string,
  body: string,
  updatedAt: string
): Promise<void> => {
  await sql.runAsync(
    'UPDATE entries SET body = ?, updatedAt = ? WHERE id = ?',
    body,
    updatedAt,
    id
  );
};

export const saveReadMode = async (sql: TSql, date: string, mode: TReadMode): Promise<void> => {
  await sql.runAsync('UPDATE entries SET readMode = ? WHERE date = ?', mode, date);
};

// Read

/** Whole entries in date order, both ends included. */
export const getEntriesBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<IEntryWithPhotos[]> => {
  const [entries, photos] = await Promise.all([
    sql.getAllAsync<IEntry>(
      'SELECT * FROM entries WHERE date BETWEEN ? AND ? ORDER BY date',
      from,
      to
    ),
    getPhotosBetween(sql, from, to)
  ]);
  return entries.map((entry) => ({ ...entry, photos: photos.get(entry.id) ?? [] }));
};

export const getEntry = async (sql: TSql, date: string): Promise<IEntryWithPhotos | null> =>
  (await getEntriesBetween(sql, date, date))[0] ?? null;

export const getEntrySummaries = (sql: TSql, from: string, to: string): Promise<IEntrySummary[]> =>
  sql.getAllAsync<IEntrySummary>(
    `SELECT ${SUMMARY_SQL} FROM entries WHERE date BETWEEN ? AND ? ORDER BY date`,
    from,
    to
  );

/** Seven slots from Sunday; null where the day is unwritten. */
export const getWeekBalls = async (sql: TSql, weekId: string): Promise<(number | null)[]> => {
  const rows = await sql.getAllAsync<Pick<IEntry, 'ball' | 'ballIndex'>>(
    'SELECT ball, ballIndex FROM entries WHERE weekId = ?',
    weekId
  );
  return Array.from(
    { length: DAYS_IN_WEEK },
    (_, index) => rows.find((row) => row.ballIndex === index)?.ball ?? null
  );
};

// Delete

/** Its photo rows go with it. */
export const deleteEntryRow = async (sql: TSql, id: string): Promise<void> => {
  await sql.runAsync('DELETE FROM entries WHERE id = ?', id);
};
