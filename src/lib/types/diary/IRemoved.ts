import type { IDraft } from './IDraft';
import type { IEntry } from './IEntry';

/** The last two are an import's: what it could not place, and what it had a newer edit of. */
export type TRemovalReason = 'deleted' | 'discarded' | 'wiped' | 'unplaced' | 'replaced';

/** Writing that has left its day, as Recently removed holds it. */
export interface IRemoved extends IDraft {
  reason: TRemovalReason;
  removedAt: string;
  /** The rest of the entry, if it was one. */
  entry: Omit<IEntry, 'date' | 'weekId' | 'ballIndex' | 'body'> | null;
  /** The version of the entry that it started from, if it was an unsaved edit. */
  editOf: string | null;
  /** The envelope that its deletion withdrew, and the seven balls that it was delivered for. */
  envelope?: { deliveredAt: string; isOpened: boolean; balls: (number | null)[] };
}

export interface IStoredRemoved extends IRemoved {
  id: number;
}

export interface IRemovedSummary extends Pick<
  IStoredRemoved,
  'id' | 'date' | 'reason' | 'removedAt'
> {
  ball: number | null;
  firstWords: string;
  firstFileUri: string | null;
}
