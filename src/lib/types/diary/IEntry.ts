import type { IPhoto } from './IPhoto';
import type { TReadMode } from './TReadMode';

export interface IEntry {
  id: string;
  /** The local day whose slot was opened, as YYYY-MM-DD. It never changes. */
  date: string;
  weekId: string;
  body: string;
  writtenAt: string;
  ball: number;
  /** The weekday: 0 is Sunday. */
  ballIndex: number;
  readMode: TReadMode;
  createdAt: string;
  updatedAt: string;
}

export interface IEntryWithPhotos extends IEntry {
  /** In time order. */
  photos: IPhoto[];
}
