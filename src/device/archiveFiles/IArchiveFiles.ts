import type { IZipItem } from '@/lib/types/IZipItem';

export type TBytes = Uint8Array<ArrayBuffer>;
export type TDestination = 'share' | 'folder' | 'download';
/** From 0 to 1. */
export type TOnFraction = (fraction: number) => void;

/** A photo's name in a zip, and in the photo store. */
export interface IPhotoNames {
  name: string;
  fileUri: string;
}

/** A file that the diarist chose, which may be anything. Only a `DiaryError` names a cause. */
export interface IPickedZip {
  /** Free space that `load` takes. */
  loadBytes: number;
  /** Brings the whole file within reach, and returns its first two bytes. */
  load: () => Promise<TBytes>;
  list: () => Promise<IZipItem[]>;
  /** Makes these files, and all in these folders, readable. Success does not prove them whole. */
  unpack: (paths: string[], onFraction?: TOnFraction) => Promise<void>;
  read: (item: IZipItem) => Promise<TBytes>;
  /** Puts files that were read into the photo store. */
  storePhotos: (photos: (IPhotoNames & { content: TBytes })[]) => Promise<void>;
  /** Deletes the app's copies. The diarist's own file is never touched. */
  close: () => Promise<void>;
}

export interface IZipInProgress {
  /** Copies stored photos in, and tells what each one held. One that cannot be read is left out. */
  addPhotos: (
    photos: IPhotoNames[],
    onCopied: (name: string, content: TBytes) => Promise<void>
  ) => Promise<void>;
  addBytes: (name: string, bytes: TBytes) => Promise<void>;
  /** Ends the zip, and returns its list as read back from it. */
  finish: (onFraction: TOnFraction) => Promise<IZipItem[]>;
  /** False if the diarist is known to have backed out. */
  deliver: (destination: TDestination) => Promise<boolean>;
  /** Deletes the zip, unless another program may still be reading it. That one is swept later. */
  close: () => Promise<void>;
}

export interface IArchiveFiles {
  /** Where an export can go here, the surest first. */
  destinations: TDestination[];
  /** How many times the photos' size must be free while a zip is written. */
  copiesWhileZipping: number;
  /** With what the system would purge to make room. Null where the device will not say. */
  getFreeBytes: () => Promise<number | null>;
  /** Null for each stored photo whose file is missing. */
  getPhotoSizes: (fileUris: string[]) => Promise<(number | null)[]>;
  /** Null if the diarist backs out. */
  pick: () => Promise<IPickedZip | null>;
  create: (fileName: string) => Promise<IZipInProgress>;
  /** Deletes the temporary files of every zip that is not open. */
  sweep: () => Promise<void>;
}
