import type { SQLiteBindValue } from 'expo-sqlite';

import type { TSql } from './database';

const ROWS_IN_A_BATCH = 100;

const toBindValue = (value: unknown = null): SQLiteBindValue =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SQLiteBindValue);

/**
 * Inserts many records in few statements. Objects are stored as JSON. With `replace`, a record
 * takes the place of one with the same key.
 */
export const insertRows = async <TRecord extends object>(
  sql: TSql,
  table: string,
  columns: readonly (keyof TRecord & string)[],
  records: TRecord[],
  onConflict: 'abort' | 'replace' = 'abort'
): Promise<void> => {
  const row = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < records.length; start += ROWS_IN_A_BATCH) {
    const batch = records.slice(start, start + ROWS_IN_A_BATCH);
    await sql.runAsync(
      `INSERT OR ${onConflict} INTO ${table} (${columns.join()}) VALUES ${batch.map(() => row).join()}`,
      batch.flatMap((record) => columns.map((column) => toBindValue(record[column])))
    );
  }
};
