import type { IDraft } from './IDraft';
import type { IEntry } from './IEntry';

/** What the diarist removed goes after a time. What an import set aside stays until it is erased. */
export type TRemovalReason = 'deleted' | 'discarded' | 'wiped' | 'unplaced' | 'replaced';

/** Writing that has left its day, as Recently removed holds it. */
export interface IRemoved extends IDraft {
  id: string;
  reason: TRemovalReason;
  removedAt: string;
  /** The rest of the entry, if it was one. */
  entry: Omit<IEntry, 'date' | 'weekId' | 'ballIndex' | 'body'> | null;
  /** The version of the entry that it started from, if it was an unsaved edit. */
  editOf: string | null;
}
