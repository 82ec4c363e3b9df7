import type { IDraft } from './IDraft';
import type { IEntryWithPhotos } from './IEntry';

/** All the writing that one date can hold. Beside an entry, the draft is an unsaved edit of it. */
export interface IWrittenDay {
  entry?: IEntryWithPhotos | null;
  draft?: IDraft | null;
}

export interface IDayInWeek extends IWrittenDay {
  /** Its week's seven places. */
  balls: (number | null)[];
}
