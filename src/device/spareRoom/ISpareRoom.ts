import { MEGABYTE } from '@/lib/constants/archive';

export const SPARE_FILE = 'spare-room';
/** More than SQLite must write to delete the longest day, with an edit of it. */
export const SPARE_BYTES = 2 * MEGABYTE;

/** An empty file that holds some storage back, because even deleting a record takes room. */
export interface ISpareRoom {
  setAside: () => Promise<void>;
  release: () => Promise<void>;
}
