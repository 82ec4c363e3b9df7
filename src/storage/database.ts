import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'diary.db';

export type TSql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

type TAccess = <TResult>(work: (sql: TSql) => Promise<TResult>) => Promise<TResult>;

/** One job runs at a time, so calling either from inside a job would wait for ever. */
export interface IDatabase {
  /** Sees one consistent state. */
  read: TAccess;
  /** A transaction: all of it happens, or none. */
  write: TAccess;
}

const runTransaction = async <TResult>(
  connection: SQLiteDatabase,
  work: (sql: TSql) => Promise<TResult>
): Promise<TResult> => {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk has rolled back already, and a second rollback would hide that cause.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
};

const migrate = async (connection: SQLiteDatabase): Promise<void> => {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DiaryError(WORDING.common.newerDatabase);
  if (version === MIGRATIONS.length) return;
  await runTransaction(connection, async (sql) => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};

/** A database that will not open, or is from a newer version, is left as it is. */
export const openDatabase = async (): Promise<IDatabase> => {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  try {
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  // Queries share the connection, so any that overlapped a transaction would join it.
  const enqueue = pLimit(1);
  return {
    read: (work) => enqueue(() => work(connection)),
    write: (work) => enqueue(() => runTransaction(connection, work))
  };
};
