import type { IClosePage, IPhotoPage, IWritingPage } from '@/lib/types/reader/TPage';

import type { IStripRow } from './IStrip';

export interface IParagraphRow extends IStripRow {
  kind: 'paragraph';
  page: IWritingPage;
  /** Where it begins in the day's body. */
  start: number;
  text: string;
}

/** The ball and the time, after the paragraph that begins at `start`. */
export interface IEndingRow extends IStripRow {
  kind: 'ending';
  page: IWritingPage;
  start: number;
}

/** A page as it is scrolled. Writing is cut up, so that only what is near the view is mounted. */
export type TRow =
  | IParagraphRow
  | IEndingRow
  | (IStripRow & { kind: 'photo'; page: IPhotoPage })
  | (IStripRow & { kind: 'close'; page: IClosePage });
