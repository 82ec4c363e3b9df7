import { DAYS_IN_WEEK, MAIN_COUNT } from '@/lib/constants/lottery';

import type { TSql } from './database';
import { insertRows } from './insertRows';

/** All that is stored of a week. Its line and status follow from its entries and the clock. */
export interface IDelivery {
  id: string;
  deliveredAt: string;
  isOpened: boolean;
}

// Save

export const saveDeliveries = (sql: TSql, deliveries: IDelivery[]): Promise<void> =>
  insertRows(sql, 'weeks', ['id', 'deliveredAt', 'isOpened'], deliveries, 'replace');

export const saveEnvelopeOpened = async (sql: TSql, weekId: string): Promise<void> => {
  await sql.runAsync('UPDATE weeks SET isOpened = 1 WHERE id = ?', weekId);
};

// Read

export const getDeliveriesBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<IDelivery[]> => {
  const rows = await sql.getAllAsync<Omit<IDelivery, 'isOpened'> & { isOpened: number }>(
    'SELECT * FROM weeks WHERE id BETWEEN ? AND ? ORDER BY id',
    from,
    to
  );
  return rows.map((row) => ({ ...row, isOpened: row.isOpened === 1 }));
};

/** The six main numbers, ascending, of each week that has all seven entries. */
export const getLinesBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<Map<string, number[]>> => {
  const rows = await sql.getAllAsync<{ weekId: string; line: string }>(
    `SELECT weekId, json_group_array(ball ORDER BY ball) FILTER (WHERE ballIndex < ${MAIN_COUNT}) AS line
     FROM entries WHERE weekId BETWEEN ? AND ? GROUP BY weekId HAVING count(*) = ${DAYS_IN_WEEK}`,
    from,
    to
  );
  return new Map(rows.map(({ weekId, line }) => [weekId, JSON.parse(line)]));
};

/** The first day on which anything was written, even if it is now removed. Null in an empty diary. */
export const getDiaryStart = async (sql: TSql): Promise<string | null> => {
  const row = await sql.getFirstAsync<{ date: string | null }>(
    `SELECT min(date) AS date FROM (
       SELECT min(date) AS date FROM entries
       UNION ALL SELECT min(date) FROM drafts
       UNION ALL SELECT min(date) FROM removed WHERE reason = 'deleted'
     )`
  );
  return row?.date ?? null;
};

// Delete

export const deleteDelivery = async (sql: TSql, weekId: string): Promise<void> => {
  await sql.runAsync('DELETE FROM weeks WHERE id = ?', weekId);
};
