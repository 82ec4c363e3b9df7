import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

export interface IReaderDay extends Pick<
  IEntryWithPhotos,
  'date' | 'ball' | 'writtenAt' | 'photos'
> {
  paragraphs: string[];
}

/** One photo, or all of a day's writing. Swipe turns these; continuous stacks them. */
export interface IReaderPage {
  key: string;
  day: IReaderDay;
  /** Its first block, which is also its place among the day's pages. */
  block: number;
  /** Null on the writing page. */
  photo: IPhoto | null;
  /** Set on a writing page that has a written day after it. */
  nextDate: string | null;
  isDiaryStart: boolean;
  isDiaryEnd: boolean;
}
