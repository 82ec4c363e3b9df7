import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';

import type { TSql } from './database';
import { getEntriesBetween } from './entriesStorage';

interface IEntriesAround {
  entries: IEntryWithPhotos[];
  hasEarlier: boolean;
  hasLater: boolean;
}

/** A range of days and `margin` written days on each side, however far off those lie. */
export const getEntriesAround = async (
  sql: TSql,
  from: string,
  to: string,
  margin: number
): Promise<IEntriesAround> => {
  const getDates = async (condition: string, date: string): Promise<string[]> => {
    const rows = await sql.getAllAsync<{ date: string }>(
      `SELECT date FROM entries WHERE ${condition} LIMIT ?`,
      date,
      margin + 1
    );
    return rows.map((row) => row.date);
  };
  const [earlier, later] = await Promise.all([
    getDates('date < ? ORDER BY date DESC', from),
    getDates('date > ? ORDER BY date', to)
  ]);
  return {
    entries: await getEntriesBetween(
      sql,
      earlier.slice(0, margin).at(-1) ?? from,
      later.slice(0, margin).at(-1) ?? to
    ),
    hasEarlier: earlier.length > margin,
    hasLater: later.length > margin
  };
};

export const getWrittenDates = async (sql: TSql): Promise<string[]> => {
  // One row, because ten years of rows take longer to hand over than to find.
  const row = await sql.getFirstAsync<{ dates: string | null }>(
    'SELECT group_concat(date) AS dates FROM (SELECT date FROM entries ORDER BY date)'
  );
  return row?.dates?.split(',') ?? [];
};
