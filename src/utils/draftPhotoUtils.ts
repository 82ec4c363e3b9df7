import type { IPhoto } from '@/lib/types/diary/IPhoto';

import { sortByTime } from './photoUtils';

export const starPhoto = (photos: IPhoto[], id: string | undefined): IPhoto[] =>
  photos.map((photo) => ({ ...photo, isCover: photo.id === id }));

/** In time order, with exactly one cover: the last listed with a star, or else the earliest. */
export const arrangePhotos = (photos: IPhoto[]): IPhoto[] => {
  const sorted = sortByTime(photos);
  return starPhoto(sorted, (photos.findLast((photo) => photo.isCover) ?? sorted[0])?.id);
};

/** Tells one original from another. A file's time is known only to the second. */
export const getSourceKey = (instant: number, name?: string | null): string =>
  `${Math.floor(instant / 1000)} ${name ?? ''}`;

export const getSourceKeyOf = ({ takenAt, sourceName }: IPhoto): string =>
  getSourceKey(Date.parse(takenAt), sourceName);

export const getFileUris = (photos: IPhoto[]): string[] => photos.map((photo) => photo.fileUri);
