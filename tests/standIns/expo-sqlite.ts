// The library's own JavaScript, over real SQLite (sql.js) in place of its native module.
import initSqlJs from 'sql.js';

import { reachStep } from '../support/faults';
import { getFreeBytes, onPhoneReset, phone } from '../support/phone';

const engine = initSqlJs();
const files = new Map();
onPhoneReset(() => files.clear());

const bind = (statement, params) =>
  statement.bind(
    Object.values(params).map((value) => (typeof value === 'string' ? value.split('\0')[0] : value))
  );

class NativeStatement {
  async runAsync({ db }, params) {
    reachStep(this.source);
    if (phone.isDiskFull && /^\s*(INSERT|UPDATE)/i.test(this.source))
      throw new Error('database or disk is full');
    // Even a deletion first copies the pages that it changes to a journal.
    if (phone.filledAt !== null && !/^\s*SELECT/i.test(this.source) && getFreeBytes() < 32_768)
      throw new Error('database or disk is full');
    bind(this.statement, params);
    this.isDone = !this.statement.step();
    const firstRowValues = this.isDone ? [] : this.statement.get();
    return { lastInsertRowId: 0, changes: db.getRowsModified(), firstRowValues };
  }
  async stepAsync() {
    return !this.isDone && this.statement.step() ? this.statement.get() : null;
  }
  async getAllAsync() {
    const rows = [];
    while (!this.isDone && this.statement.step()) rows.push(this.statement.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }
  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  constructor(path) {
    this.path = path;
    this.install = phone.root;
  }
  async initAsync() {
    const { Database } = await engine;
    if (!files.has(this.path)) files.set(this.path, new Database());
    this.db = files.get(this.path);
  }
  async execAsync(source) {
    // An earlier test's app is gone. A late save of its own would take this test's journal away.
    if (this.install !== phone.root) await new Promise(() => undefined);
    reachStep(source);
    this.db.exec(source);
  }
  async prepareAsync(native, source) {
    Object.assign(native, { source, statement: this.db.prepare(source) });
  }
  async isInTransactionAsync() {
    try {
      this.db.exec('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }
  async closeAsync() {}
}

jest.doMock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: () => undefined,
  unregisterDatabaseForDevToolsAsync: () => undefined
}));
jest.doMock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'SQLite',
  ensureDatabasePathExistsAsync: async () => undefined
}));

export const { openDatabaseAsync } = jest.requireActual(
  '../../node_modules/expo-sqlite/build/SQLiteDatabase'
);

/** For tests: the diary's database file, as bytes. */
export const databaseFile = {
  read: () => {
    const db = files.get('SQLite/diary.db');
    const bytes = db.export();
    // Exporting reopens the connection.
    db.exec('PRAGMA foreign_keys = ON');
    return bytes;
  },
  /** As SQLite does on opening a file whose last user was killed. */
  rollBack: () => files.get('SQLite/diary.db').exec('SAVEPOINT inCaseNoneIsOpen; ROLLBACK'),
  write: async (bytes) => files.set('SQLite/diary.db', new (await engine).Database(bytes))
};
