import type { IMoment } from '@/lib/types/IMoment';
import type { TPlace } from '@/utils/photoUtils';

export type TLibraryAccess = 'all' | 'limited' | 'none';

export interface ILibraryPhoto {
  /** An address that can be drawn, and that tells this photo from the others. */
  uri: string;
  /** The capture time, or the file's date if there is none. */
  instant: number;
  name?: string | null;
  /** Known only for a loose file. The library is asked for the rest when they are opened. */
  place?: TPlace;
  isSample?: boolean;
}

export interface IPicks {
  photos: ILibraryPhoto[];
  /** A message for each pick that something went wrong with. */
  refusals: string[];
}

export interface IPhotoLibrary {
  /** Asks the diarist, unless access has been given. */
  requestAccess: () => Promise<void>;
  getAccess: () => Promise<TLibraryAccess>;
  /** Under limited access, lets the diarist share more photos. */
  widenAccess: () => Promise<void>;
  /** The photos of a local day, in any order. Nothing is downloaded. */
  listDay: (date: string, zone: string) => Promise<ILibraryPhoto[]>;
  /** Opens the system's picker, which offers every day. */
  browse: (zone: string) => Promise<IPicks>;
  /** Opens the system's camera, asking for it first, and saves the picture to the library. */
  takePhoto: (getMoment: () => IMoment) => Promise<IPicks | 'denied'>;
  /** After a kill behind the camera, saves its shot to the library and gives the day to return to. */
  recoverShot: (today: string) => Promise<string | null>;
  /** A file to crop from, downloaded if need be, and where it was taken. */
  open: (photo: ILibraryPhoto) => Promise<{ uri: string; place: TPlace }>;
  /** Deletes the copies of originals that the system's picker has made. */
  sweep: () => Promise<void>;
  /** Returns the function that stops watching. */
  watch: (onChange: () => void) => () => void;
}
