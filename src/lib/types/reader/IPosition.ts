import type { TReadMode } from '@/lib/types/diary/TReadMode';

/**
 * A place in the diary that means the same in both modes and at any size: a photo, a character of
 * the writing, or the week's close that follows the day. A date alone is the day's first page.
 */
export interface IPosition {
  date: string;
  photoId?: string;
  offset?: number;
  /** With `photoId`: a character of its caption, if that is long. */
  captionOffset?: number;
  isClose?: boolean;
  /** How much of the photo or paragraph has passed the top. Negative if it starts lower down. */
  fraction?: number;
}

/** Where reading stopped, and in which mode. */
export interface IKeptPosition extends IPosition {
  mode?: TReadMode;
}
