import { logFailure } from '@/device/log';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { drainJournal, saveToJournal, type TJournal } from '@/storage/draftJournal';
import { deleteDraftRow, saveDrafts } from '@/storage/draftsStorage';

import type { IServices } from './services';

const SAVE_EVERY_MS = 500;

interface IAutosave {
  /** Keeps the day's draft from this moment on. Null means that there is none. */
  change: (draft: IDraft | null) => void;
  /** Brings the database up to date now. */
  flush: () => Promise<void>;
  /** Removes the draft. If that fails, the draft stays as it was. */
  discard: () => Promise<void>;
}

/** Moves the journal, and any later changes, into the database. */
export const storeJournal = ({ database }: IServices, later: TJournal = {}): Promise<void> =>
  drainJournal(async (journal) => {
    const changes = Object.entries({ ...journal, ...later });
    if (changes.length === 0) return;
    await database.write(async (sql) => {
      for (const [date, draft] of changes) {
        await (draft ? saveDrafts(sql, [draft]) : deleteDraftRow(sql, date));
      }
    });
  });

/** Saves one day's draft as it changes. `onOutcome` gets each save's error, or null. */
export const createAutosave = (
  services: IServices,
  date: string,
  onOutcome: (error: unknown) => void
): IAutosave => {
  let unsaved: TJournal | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    const saving = unsaved;
    try {
      await storeJournal(services, saving);
    } catch (error) {
      logFailure('Saving a draft', error);
      onOutcome(error);
      throw error;
    }
    if (unsaved === saving) unsaved = undefined;
    onOutcome(null);
  };

  const change: IAutosave['change'] = (draft) => {
    unsaved = { [date]: draft };
    timer ??= setTimeout(() => flush().catch(() => undefined), SAVE_EVERY_MS);
    try {
      saveToJournal(unsaved);
    } catch (error) {
      // The database may still take it, and says so if it cannot.
      logFailure('Journalling a draft', error);
    }
  };

  const discard = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    await storeJournal(services, { [date]: null });
    unsaved = undefined;
  };

  return { change, flush, discard };
};
