export const PHOTO_FOLDER = 'photos';

export type TPhotoSize = 'thumbnail' | 'full';

/** The diary's own JPEGs, named by `fileUri`: `photos/<name>.jpg`. A file is never rewritten. */
export interface IPhotoFiles {
  /** Takes over a temporary JPEG (a `file:` or `blob:` address), which is gone afterwards. */
  save: (fileUri: string, temporaryUri: string) => Promise<void>;
  /** An address to draw, or null if the file is missing. A missing thumbnail is rebuilt. */
  getUri: (fileUri: string, size: TPhotoSize) => Promise<string | null>;
  /** The same address, if it can be given without waiting. */
  peekUri: (fileUri: string, size: TPhotoSize) => string | undefined;
  list: () => Promise<string[]>;
  /** Removes files, their thumbnails and every copy. One that is already gone is no error. */
  remove: (fileUris: string[]) => Promise<void>;
  /** Deletes the copies that making photos and thumbnails left in an earlier run. */
  sweep: () => Promise<void>;
  /** Gives up thumbnails too, when storage is full. Each is rebuilt when it is next drawn. */
  clearCaches: () => Promise<void>;
}
