import type { IClosePage, IPhotoPage, IWritingPage } from '@/lib/types/reader/TPage';

/**
 * A page as it is scrolled. Writing is cut into paragraphs, so that only those near the view are
 * mounted, and an ending with the ball. `start` is where a paragraph begins in the day's body.
 */
export type TRow = { key: string } & (
  | { kind: 'title'; page: IPhotoPage }
  | { kind: 'photo'; page: IPhotoPage }
  | { kind: 'paragraph'; page: IWritingPage; start: number; text: string }
  | { kind: 'ending'; page: IWritingPage; start: number }
  | { kind: 'close'; page: IClosePage }
);
