import type { IPurchase } from '@/lib/types/diary/IPurchase';

import type { TSql } from './database';
import { insertRows } from './insertRows';

// Save

export const savePurchases = (sql: TSql, purchases: IPurchase[]): Promise<void> =>
  insertRows(
    sql,
    'purchases',
    ['weekId', 'bought', 'tickets', 'spent', 'won'],
    purchases,
    'replace'
  );

// Read

export const getPurchasesBetween = async (
  sql: TSql,
  from: string,
  to: string
): Promise<IPurchase[]> => {
  const rows = await sql.getAllAsync<Omit<IPurchase, 'bought'> & { bought: number }>(
    'SELECT * FROM purchases WHERE weekId BETWEEN ? AND ? ORDER BY weekId',
    from,
    to
  );
  return rows.map((row) => ({ ...row, bought: row.bought === 1 }));
};

export const getPurchase = async (sql: TSql, weekId: string): Promise<IPurchase | null> =>
  (await getPurchasesBetween(sql, weekId, weekId))[0] ?? null;
