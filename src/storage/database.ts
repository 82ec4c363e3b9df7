import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { DamageError, isUnexplained } from '@/utils/errorUtils';

import { openJournal } from './draftJournal';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'diary.db';
const CHECK = 'PRAGMA quick_check(1)';

export type TSql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

type TAccess = <TResult>(work: (sql: TSql) => Promise<TResult>) => Promise<TResult>;

/** One job runs at a time, so calling either from inside a job would wait for ever. */
export interface IDatabase {
  /** Sees one consistent state. */
  read: TAccess;
  /** A transaction: all of it happens, or none. */
  write: TAccess;
  close: () => Promise<void>;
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

const migrate = async (
  connection: SQLiteDatabase,
  hasPhotos: () => Promise<boolean>
): Promise<void> => {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DiaryError(WORDING.common.newerDatabase);
  if (version === MIGRATIONS.length) return;
  // A file that was emptied or lost passes for a new one, whose sweep would delete every photo.
  if (version === 0 && (await hasPhotos())) throw new DamageError();
  await runTransaction(connection, async (sql) => {
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};

/** In a browser a failed statement hides its cause, so the file is asked whether it is whole. */
const throwCause = async (sql: TSql, error: unknown): Promise<never> => {
  if (!isUnexplained(error)) throw error;
  // This call names the fault of a file that cannot even be checked.
  await sql.execAsync(CHECK);
  const row = await sql.getFirstAsync<{ quick_check: string }>(CHECK);
  throw row?.quick_check === 'ok' ? error : new DamageError();
};

/** A database that will not open, or is from a newer version, is left as it is. */
export const openDatabase = async (hasPhotos: () => Promise<boolean>): Promise<IDatabase> => {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Queries share the connection, so any that overlapped a transaction would join it.
  const enqueue = pLimit(1);
  const read: TAccess = (work) =>
    enqueue(() => work(connection).catch((error) => throwCause(connection, error)));
  const database: IDatabase = {
    read,
    write: (work) => read(() => runTransaction(connection, work)),
    close: () => enqueue(() => connection.closeAsync())
  };
  try {
    await read(async (sql) => {
      await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      await migrate(connection, hasPhotos);
      await openJournal(sql);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};
