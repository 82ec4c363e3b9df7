import type { IPhoto } from './IPhoto';

/** Unfinished writing: a new entry, or an edit if its day is already filled. */
export interface IDraft {
  date: string;
  body: string;
  photos: IPhoto[];
}
