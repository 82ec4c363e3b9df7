import type { IRemoved, IRemovedSummary, IStoredRemoved } from '@/lib/types/diary/IRemoved';

import type { TSql } from './database';
import { FIRST_WORDS_SQL } from './entriesStorage';
import { insertRows } from './insertRows';

type TJsonColumns = { photos: string; entry: string | null; envelope: string | null };
type TRemovedRow = Omit<IStoredRemoved, keyof TJsonColumns> & TJsonColumns;

const COLUMNS = [
  'date',
  'reason',
  'removedAt',
  'editOf',
  'entry',
  'envelope',
  'photos',
  'body'
] as const;

// Save

export const saveRemoved = (sql: TSql, items: IRemoved[]): Promise<void> =>
  insertRows(sql, 'removed', COLUMNS, items);

/** The writing that a day's wiped text belonged to has gone, so finishing another must not end it. */
export const saveWipedAsDiscarded = async (sql: TSql, date: string): Promise<void> => {
  await sql.runAsync(
    "UPDATE removed SET reason = 'discarded' WHERE date = ? AND reason = 'wiped'",
    date
  );
};

// Read

const getWhere = async (
  sql: TSql,
  condition: string,
  ...values: (string | number)[]
): Promise<IStoredRemoved[]> => {
  const rows = await sql.getAllAsync<TRemovedRow>(
    `SELECT * FROM removed WHERE ${condition} ORDER BY id`,
    values
  );
  return rows.map(({ photos, entry, envelope, ...row }) => ({
    ...row,
    photos: JSON.parse(photos),
    entry: entry && JSON.parse(entry),
    envelope: envelope ? JSON.parse(envelope) : undefined
  }));
};

/** In the order of their removal. */
export const getRemovedBetween = (sql: TSql, from: string, to: string): Promise<IStoredRemoved[]> =>
  getWhere(sql, 'date BETWEEN ? AND ?', from, to);

export const getRemoved = async (sql: TSql, id: number): Promise<IStoredRemoved | null> =>
  (await getWhere(sql, 'id = ?', id))[0] ?? null;

export const getWipedText = async (sql: TSql, date: string): Promise<IStoredRemoved | null> =>
  (await getWhere(sql, "date = ? AND reason = 'wiped'", date))[0] ?? null;

/** The last removed first. */
export const getRemovedSummaries = (sql: TSql): Promise<IRemovedSummary[]> =>
  sql.getAllAsync<IRemovedSummary>(
    `SELECT id, date, reason, removedAt, entry ->> 'ball' AS ball,
       photos ->> '$[0].fileUri' AS firstFileUri,
       coalesce(nullif(${FIRST_WORDS_SQL}, ''), photos ->> '$[0].caption', '') AS firstWords
     FROM removed ORDER BY removedAt DESC, date DESC, entry IS NULL, id DESC`
  );

// Delete

/** Returns the files that they referred to. */
export const deleteRemovedRows = async (sql: TSql, ids: number[]): Promise<string[]> => {
  const chosen = 'id IN (SELECT value FROM json_each(?))';
  const items = await getWhere(sql, chosen, JSON.stringify(ids));
  await sql.runAsync(`DELETE FROM removed WHERE ${chosen}`, JSON.stringify(ids));
  return items.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri));
};

/** Ends the stay of a day's wiped text, and returns the files that it referred to. */
export const deleteWipedText = async (sql: TSql, date: string): Promise<string[]> => {
  const wiped = await getWipedText(sql, date);
  return wiped ? deleteRemovedRows(sql, [wiped.id]) : [];
};
