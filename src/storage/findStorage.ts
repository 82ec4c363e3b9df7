import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IDayWriting } from '@/lib/types/find/ISearchIndex';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { addDays } from '@/utils/dateUtils';
import { sortByTime } from '@/utils/photoUtils';

import type { TSql } from './database';
import { COVER_SQL, SUMMARY_SQL } from './entriesStorage';

type TWritingRow = Omit<IDayWriting, 'captions'> & { captions: string };
type TCaptionRow = IDayWriting['captions'][number] & { takenAt: string };

/** Rows changed through this connection so far. While it stands still, so does the diary. */
export const getChangeCount = async (sql: TSql): Promise<number> =>
  (await sql.getFirstAsync<{ count: number }>('SELECT total_changes() AS count'))?.count ?? 0;

/** When each day was last changed, by its date. */
export const getEditTimes = async (sql: TSql): Promise<Record<string, string>> => {
  // One row, because ten years of rows take longer to hand over than to find.
  const row = await sql.getFirstAsync<{ times: string }>(
    'SELECT json_group_object(date, updatedAt) AS times FROM entries'
  );
  return JSON.parse(row?.times ?? '{}');
};

/** The newest days whose body has a text exactly. */
export const getDatesWith = async (sql: TSql, text: string, limit: number): Promise<string[]> => {
  const rows = await sql.getAllAsync<{ date: string }>(
    'SELECT date FROM entries WHERE instr(body, ?) ORDER BY date DESC LIMIT ?',
    text,
    limit
  );
  return rows.map(({ date }) => date);
};

/** The newest of these days, until their writing has passed a number of characters. */
export const getWritings = async (
  sql: TSql,
  dates: string[],
  characters: number
): Promise<IDayWriting[]> => {
  const rows = await sql.getAllAsync<TWritingRow>(
    `SELECT date, updatedAt, ball, body, ${COVER_SQL} AS coverFileUri,
       (SELECT json_group_array(
          json_object('photoId', id, 'fileUri', fileUri, 'text', caption, 'takenAt', takenAt))
        FROM photos WHERE entryId = entries.id AND caption <> '') AS captions
     FROM (
       SELECT date, sum(length(body)) OVER (ORDER BY date DESC) - length(body) AS lengthBefore
       FROM entries WHERE date IN (SELECT value FROM json_each(?))
     ) JOIN entries USING (date)
     WHERE lengthBefore < ? ORDER BY date DESC`,
    JSON.stringify(dates),
    characters
  );
  return rows.map((row) => ({
    ...row,
    captions: sortByTime<TCaptionRow>(JSON.parse(row.captions))
  }));
};

/** In date order. */
export const getWrittenMonths = (sql: TSql): Promise<IWrittenMonth[]> =>
  sql.getAllAsync<IWrittenMonth>(
    `SELECT date, dayCount, ${COVER_SQL} AS coverFileUri
     FROM (SELECT min(date) AS date, count(*) AS dayCount FROM entries GROUP BY substr(date, 1, 7))
     JOIN entries USING (date) ORDER BY date`
  );

/** The same day in earlier years, newest first. A year without 29 February has it with the 28th. */
export const getAnniversaries = (sql: TSql, today: string): Promise<IEntrySummary[]> =>
  sql.getAllAsync<IEntrySummary>(
    `SELECT ${SUMMARY_SQL}
     FROM entries WHERE date < ? AND substr(date, 6) IN (?, ?) ORDER BY date DESC`,
    today,
    today.slice(5),
    addDays(today, 1).endsWith('03-01') ? '02-29' : null
  );
