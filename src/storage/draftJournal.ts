import { createMMKV } from 'react-native-mmkv';

import { logFailure } from '@/device/log';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IRemoved } from '@/lib/types/diary/IRemoved';

import type { TSql } from './database';
import { getStoredJson } from './getStoredJson';

// SQLite writes later, on another thread, so each keystroke comes here first. Either store can be
// behind after a kill. So changes are numbered, and the database notes the last that it took in.

/** Changes that the drafts table has yet to get, by date. Null is a draft that has gone. */
type TJournal = Record<string, IDraft | null>;

interface IJournalChange {
  revision: number;
  date: string;
  draft: IDraft | null;
  /** Text that this change wiped, on its way to Recently removed. */
  wiped?: IRemoved;
}

const KEY = 'journal';
// iOS and the newest Androids have the largest memory page.
const PAGE_BYTES = 16_384;

const store = createMMKV({ id: 'draftJournal' });

let pending: IJournalChange[] = [];
let lastRevision = 0;

// Save

/** If this fails the database may still take the changes, and says so if it cannot. */
const setPending = (changes: IJournalChange[]): void => {
  pending = changes;
  try {
    store.set(KEY, JSON.stringify(changes));
  } catch (error) {
    logFailure('Journalling a draft', error);
  }
};

export const saveToJournal = (journal: TJournal, wiped?: IRemoved): void =>
  setPending([
    ...pending.filter((change) => change.wiped || !(change.date in journal)),
    ...Object.entries(journal).map(([date, draft]) => ({
      revision: ++lastRevision,
      date,
      draft,
      wiped
    }))
  ]);

export const saveStoredRevision = async (sql: TSql, revision: number): Promise<void> => {
  await sql.runAsync('UPDATE journal SET revision = max(revision, ?)', revision);
};

// Read

/** Oldest first. */
export const getJournalChanges = (): IJournalChange[] => pending;

export const getJournal = (): TJournal =>
  Object.fromEntries(pending.map(({ date, draft }) => [date, draft]));

export const getStoredRevision = async (sql: TSql): Promise<number> =>
  (await sql.getFirstAsync<{ revision: number }>('SELECT revision FROM journal'))?.revision ?? 0;

/** Version 1.0 numbered nothing. Its change is old if the database holds more of the same text. */
const numberChanges = async (sql: TSql, journal: TJournal): Promise<IJournalChange[]> => {
  const changes: IJournalChange[] = [];
  for (const [date, draft] of Object.entries(journal)) {
    const [stored] = await sql.getAllAsync<{ body: string }>(
      'SELECT body FROM drafts WHERE date = ? UNION ALL SELECT body FROM entries WHERE date = ?',
      date,
      date
    );
    const isOld = draft && stored?.body !== draft.body && stored?.body.startsWith(draft.body);
    if (!isOld) changes.push({ revision: 1, date, draft });
  }
  return changes;
};

/** Takes up what an earlier run left, less what the database has had already. */
export const openJournal = async (sql: TSql): Promise<void> => {
  const left: IJournalChange[] | TJournal = getStoredJson(store, KEY) ?? [];
  const storedRevision = await getStoredRevision(sql);
  const changes = Array.isArray(left) ? left : await numberChanges(sql, left);
  pending = changes.filter(({ revision }) => revision > storedRevision);
  lastRevision = pending.at(-1)?.revision ?? storedRevision;
};

// Delete

export const deleteChangesUpTo = (storedRevision: number): void =>
  setPending(pending.filter(({ revision }) => revision > storedRevision));

/**
 * Wipes old writing from an empty journal's file. MMKV leaves what it replaces in place, and
 * clearing only cuts the file to its first page, so that page is written over.
 */
export const scrubJournal = (): void => {
  if (pending.length > 0) return;
  try {
    store.clearAll();
    store.set(KEY, '[]'.padEnd(PAGE_BYTES));
    store.clearAll();
  } catch (error) {
    logFailure('Wiping the journal', error);
  }
};
