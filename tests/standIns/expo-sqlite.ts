// The library's own JavaScript, over real SQLite (sql.js) in place of its native module.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { attempt } from 'es-toolkit/util';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { reachStep } from '../support/faults';
import { getFreeBytes, onPhoneReset, phone } from '../support/phone';

const engine = initSqlJs();
// A database is in memory while it is open, and reaches its file when it is closed.
const connections = new Map();
onPhoneReset(() => connections.clear());

const DIARY = 'SQLite/diary.db';

// Even a deletion first copies the pages that it changes to a journal.
const requireRoom = () => {
  if (phone.filledAt !== null && getFreeBytes() < 32_768)
    throw new Error('database or disk is full');
};

const bind = (statement, params) =>
  statement.bind(
    Object.values(params).map((value) => (typeof value === 'string' ? value.split('\0')[0] : value))
  );

class NativeStatement {
  async runAsync({ db }, params) {
    reachStep(this.source);
    if (phone.isDiskFull && /^\s*(INSERT|UPDATE)/i.test(this.source))
      throw new Error('database or disk is full');
    if (!/^\s*(SELECT|PRAGMA \w+$)/i.test(this.source)) requireRoom();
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

const getPath = (name) => join(phone.root, 'documents', name);

const saveFile = (name, bytes) => {
  mkdirSync(dirname(getPath(name)), { recursive: true });
  writeFileSync(getPath(name), bytes);
};

/** As on both phones, every handle on one path gets the same connection, which counts them. */
class NativeDatabase {
  constructor(path) {
    this.path = path;
    this.install = phone.root;
  }
  get db() {
    if (this.connection.isClosed) throw new Error('Access to closed resource');
    return this.connection.db;
  }
  async initAsync() {
    const { Database } = await engine;
    if (!connections.has(this.path)) {
      const bytes = existsSync(getPath(this.path)) ? readFileSync(getPath(this.path)) : undefined;
      connections.set(this.path, { db: new Database(bytes && new Uint8Array(bytes)), handles: 0 });
    }
    this.connection = connections.get(this.path);
    this.connection.handles++;
  }
  async execAsync(source) {
    // An earlier test's app is gone. A late save of its own would take this test's journal away.
    if (this.install !== phone.root) await new Promise(() => undefined);
    reachStep(source);
    if (/\b(CREATE|ALTER|DROP) /.test(source)) requireRoom();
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
  async closeAsync() {
    const { db } = this;
    if (--this.connection.handles > 0) return;
    // sql.js cannot export a file that is no database, and has not changed it.
    attempt(() => saveFile(this.path, db.export()));
    this.connection.isClosed = true;
    connections.delete(this.path);
  }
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
    if (!connections.has(DIARY)) return new Uint8Array(readFileSync(getPath(DIARY)));
    const { db } = connections.get(DIARY);
    const bytes = db.export();
    // Exporting reopens the connection.
    db.exec('PRAGMA foreign_keys = ON');
    return bytes;
  },
  /** As SQLite does on opening a file whose last user was killed. */
  rollBack: () => connections.get(DIARY).db.exec('SAVEPOINT inCaseNoneIsOpen; ROLLBACK'),
  /** Puts another file there, for the next runtime to open. */
  write: async (bytes) => {
    connections.delete(DIARY);
    saveFile(DIARY, bytes);
  }
};

/** For tests: collects all handles but the newest. On Android that closes the shared connection. */
export const collectOldHandles = () => {
  for (const connection of connections.values()) {
    if (Platform.OS === 'android' && connection.handles > 1) connection.isClosed = true;
  }
};
