import type { IClosePage, IPhotoPage, IWritingPage } from '@/lib/types/reader/TPage';

/**
 * A page as it is scrolled. Writing is cut into paragraphs, so that only those near the view are
 * mounted, and an ending with the ball. A long caption is cut likewise, and a short one is part of
 * its photo's row. `start` is where a piece begins in the day's body, or in the caption.
 */
export type TRow = { key: string } & (
  | { kind: 'title'; page: IPhotoPage }
  | { kind: 'lead'; page: IPhotoPage }
  | { kind: 'photo'; page: IPhotoPage }
  | { kind: 'caption'; page: IPhotoPage; start: number; text: string; isLast: boolean }
  | { kind: 'paragraph'; page: IWritingPage | IPhotoPage; start: number; text: string }
  | { kind: 'ending'; page: IWritingPage | IPhotoPage; start: number }
  | { kind: 'close'; page: IClosePage }
);
