import { logFailure } from '@/device/log';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { TSql } from '@/storage/database';
import {
  deleteChangesUpTo,
  getJournalChanges,
  getStoredRevision,
  saveStoredRevision,
  saveToJournal,
  scrubJournal
} from '@/storage/draftJournal';
import { deleteDraftRow, saveDrafts } from '@/storage/draftsStorage';

import type { IServices } from './services';

const SAVE_EVERY_MS = 500;

type TWork<TResult> = (sql: TSql) => Promise<TResult>;

interface IAutosave {
  /** Keeps the day's draft from this moment on. Null means that there is none. */
  change: (draft: IDraft | null) => void;
  /** Brings the database up to date now. */
  flush: () => Promise<void>;
}

/**
 * A transaction for any write that touches drafts. It first takes in the journal as it stands now,
 * less the days that are `isSkipped`, so that none of that can come back over what `work` does.
 */
export const writeWithJournal = async <TResult>(
  { database }: IServices,
  work: TWork<TResult>,
  isSkipped: (date: string) => boolean = () => false
): Promise<TResult> => {
  const changes = getJournalChanges();
  const newest = changes.at(-1)?.revision;
  if (newest === undefined) return database.write(work);
  const result = await database.write(async (sql) => {
    // A write that was ahead in the queue may have taken some in.
    const storedRevision = await getStoredRevision(sql);
    for (const { revision, date, draft } of changes) {
      if (revision <= storedRevision || isSkipped(date)) continue;
      await (draft ? saveDrafts(sql, [draft]) : deleteDraftRow(sql, date));
    }
    await saveStoredRevision(sql, newest);
    return work(sql);
  });
  deleteChangesUpTo(newest);
  return result;
};

/**
 * The same, for `work` that removes or replaces the drafts of the days that are `isErased`. It needs
 * no room for their journalled changes, which `work` can still read, and leaves no trace of them.
 */
export const eraseWithJournal = async <TResult>(
  services: IServices,
  isErased: (date: string) => boolean,
  work: TWork<TResult>
): Promise<TResult> => {
  const result = await writeWithJournal(services, work, isErased);
  scrubJournal();
  return result;
};

/** Moves the journal into the database. */
export const storeJournal = async (services: IServices): Promise<void> => {
  if (getJournalChanges().length > 0) await writeWithJournal(services, async () => undefined);
};

/** If this fails, the draft stays as it was. */
export const discardDraft = (services: IServices, date: string): Promise<void> =>
  eraseWithJournal(
    services,
    (each) => each === date,
    (sql) => deleteDraftRow(sql, date)
  );

/** Saves one day's draft as it changes. `onOutcome` gets each save's error, or null. */
export const createAutosave = (
  services: IServices,
  date: string,
  onOutcome: (error: unknown) => void
): IAutosave => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    try {
      await storeJournal(services);
      onOutcome(null);
    } catch (error) {
      logFailure('Saving a draft', error);
      onOutcome(error);
    }
  };

  const change: IAutosave['change'] = (draft) => {
    saveToJournal({ [date]: draft });
    timer ??= setTimeout(flush, SAVE_EVERY_MS);
  };

  return { change, flush };
};
