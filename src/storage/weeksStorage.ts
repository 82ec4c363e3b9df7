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

/** The diary begins with its oldest entry. Null while it has none. */
export const getDiaryStart = async (sql: TSql): Promise<string | null> =>
  (await sql.getFirstAsync<{ date: string | null }>('SELECT min(date) AS date FROM entries'))
    ?.date ?? null;

// Delete

export const deleteDelivery = async (sql: TSql, weekId: string): Promise<void> => {
  await sql.runAsync('DELETE FROM weeks WHERE id = ?', weekId);
};
