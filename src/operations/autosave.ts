import { logFailure } from '@/device/log';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import { getJournalChanges, saveToJournal } from '@/storage/draftJournal';

import type { IServices } from './services';
import { writeWithJournal } from './writeWithJournal';

const SAVE_EVERY_MS = 500;

interface IAutosave {
  /** Keeps the day's draft, or that there is none, from this moment on, with any text that it lost. */
  change: (draft: IDraft | null, wiped?: IRemoved) => void;
  /** Brings the database up to date now. */
  flush: () => Promise<void>;
}

/** Moves the journal into the database. */
export const storeJournal = async (services: IServices): Promise<void> => {
  if (getJournalChanges().length > 0) await writeWithJournal(services, async () => undefined);
};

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

  const change: IAutosave['change'] = (draft, wiped) => {
    saveToJournal({ [date]: draft }, wiped);
    timer ??= setTimeout(flush, SAVE_EVERY_MS);
  };

  return { change, flush };
};
