import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IDayWriting } from '@/lib/types/find/ISearchIndex';
import type { IWrittenMonth } from '@/lib/types/find/IWrittenMonth';
import { sortByTime } from '@/utils/photoUtils';

import type { TSql } from './database';

type TWritingRow = Omit<IDayWriting, 'captions'> & { captions: string };
type TCaptionRow = { photoId: string; text: string; takenAt: string };

const COVER = '(SELECT fileUri FROM photos WHERE entryId = entries.id AND isCover = 1)';

/** Rows changed through this connection so far. While it stands still, so does the diary. */
export const getChangeCount = async (sql: TSql): Promise<number> =>
  (await sql.getFirstAsync<{ count: number }>('SELECT total_changes() AS count'))?.count ?? 0;

/** By date, newest first. The versions are cut to what JavaScript counts exactly. */
export const getWritingVersions = async (sql: TSql): Promise<Map<string, number>> => {
  // One row, because ten years of rows take longer to hand over than to find.
  const row = await sql.getFirstAsync<{ versions: string }>(
    `SELECT json_group_array(json_array(date, version >> 16)) AS versions
     FROM (SELECT * FROM writingVersions ORDER BY date DESC)`
  );
  return new Map(JSON.parse(row?.versions ?? '[]'));
};

/** The newest of these days, until their writing has passed a number of characters. */
export const getWritings = async (
  sql: TSql,
  dates: string[],
  characters: number
): Promise<IDayWriting[]> => {
  const rows = await sql.getAllAsync<TWritingRow>(
    `SELECT date, version >> 16 AS version, ball, body, ${COVER} AS coverFileUri,
       (SELECT json_group_array(json_object('photoId', id, 'text', caption, 'takenAt', takenAt))
        FROM photos WHERE entryId = entries.id AND caption <> '') AS captions
     FROM (
       SELECT date, sum(length(body)) OVER (ORDER BY date DESC) - length(body) AS lengthBefore
       FROM entries WHERE date IN (SELECT value FROM json_each(?))
     ) JOIN entries USING (date) JOIN writingVersions USING (date)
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
    `SELECT date, dayCount, ${COVER} AS coverFileUri
     FROM (SELECT min(date) AS date, count(*) AS dayCount FROM entries GROUP BY substr(date, 1, 7))
     JOIN entries USING (date) ORDER BY date`
  );

/** The same day of the same month in earlier years, newest first. */
export const getAnniversaries = (sql: TSql, today: string): Promise<IEntrySummary[]> =>
  sql.getAllAsync<IEntrySummary>(
    `SELECT date, ball, substr(ltrim(body, char(32, 9, 10, 13)), 1, 120) AS firstWords,
       ${COVER} AS coverFileUri
     FROM entries WHERE date < ? AND substr(date, 6) = ? ORDER BY date DESC`,
    today,
    today.slice(5)
  );
