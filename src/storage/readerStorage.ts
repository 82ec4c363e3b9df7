import type { IWindow } from '@/lib/types/reader/IWindow';
import { getSaturday } from '@/utils/dateUtils';

import type { TSql } from './database';
import { getEntriesBetween } from './entriesStorage';

/** A week, and the weeks of `margin` written days on each side, however far off those lie. */
export const getWindow = async (sql: TSql, weekId: string, margin: number): Promise<IWindow> => {
  const reach = await sql.getFirstAsync<Record<'first' | 'last' | 'start' | 'end', string | null>>(
    `SELECT
       (SELECT min(weekId) FROM (SELECT weekId FROM entries WHERE date < ?1 ORDER BY date DESC LIMIT ?3)) AS first,
       (SELECT max(weekId) FROM (SELECT weekId FROM entries WHERE date > ?2 ORDER BY date LIMIT ?3)) AS last,
       (SELECT min(date) FROM entries) AS start,
       (SELECT max(date) FROM entries) AS end`,
    weekId,
    getSaturday(weekId),
    margin
  );
  const [from, to] = [reach?.first ?? weekId, getSaturday(reach?.last ?? weekId)];
  return {
    weekId,
    days: await getEntriesBetween(sql, from, to),
    hasEarlier: (reach?.start ?? from) < from,
    hasLater: (reach?.end ?? to) > to
  };
};

export const getWrittenDates = async (sql: TSql): Promise<string[]> => {
  // One row, because ten years of rows take longer to hand over than to find.
  const row = await sql.getFirstAsync<{ dates: string | null }>(
    'SELECT group_concat(date) AS dates FROM (SELECT date FROM entries ORDER BY date)'
  );
  return row?.dates?.split(',') ?? [];
};
