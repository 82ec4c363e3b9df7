import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

interface IPage {
  key: string;
  day: IEntryWithPhotos;
  /** Its place among the day's pages, from 0. */
  number: number;
  /** Set on a day's last page, if a written day follows. */
  nextDate: string | null;
  isDiaryStart: boolean;
  isDiaryEnd: boolean;
}

export interface IPhotoPage extends IPage {
  kind: 'photo';
  photo: IPhoto;
  /** A day of one photo and a few sentences has them here, and no writing page. */
  hasWriting?: boolean;
}

export interface IWritingPage extends IPage {
  kind: 'writing';
}

/** It follows `day`, the last written day of a finished week, and is no entry itself. */
export interface IClosePage extends IPage {
  kind: 'close';
  weekId: string;
  days: IEntryWithPhotos[];
}

/** Swipe mode turns these, and continuous mode stacks them. */
export type TPage = IPhotoPage | IWritingPage | IClosePage;
