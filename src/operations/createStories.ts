import type { IPhotoFiles } from '@/device/photoFiles/IPhotoFiles';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IStory } from '@/lib/types/share/IStory';
import { getEntriesBetween } from '@/storage/entriesStorage';
import { rankPhotos } from '@/utils/cardPhotoUtils';
import { getCardPhoto, getStoryText } from '@/utils/cardUtils';

import type { IServices } from './services';

/** A photo whose file is missing gives way to the next best, so that it leaves no hole in a card. */
const findBestPhotos = async (
  photoFiles: IPhotoFiles,
  photos: IPhoto[],
  count: number
): Promise<IPhoto[]> => {
  const waiting = rankPhotos(photos);
  const found: IPhoto[] = [];
  while (found.length < count && waiting.length > 0) {
    const batch = waiting.splice(0, count - found.length);
    const uris = await Promise.all(batch.map(({ fileUri }) => photoFiles.getUri(fileUri, 'full')));
    found.push(...batch.filter((_, index) => uris[index] !== null));
  }
  return found;
};

/** The written days of a range. The database is free again before any file is looked for. */
export const createStories = async (
  { database, device }: IServices,
  from: string,
  to: string,
  photoCount: number
): Promise<IStory[]> => {
  const entries = await database.read((sql) => getEntriesBetween(sql, from, to));
  return Promise.all(
    entries.map(async ({ date, ball, body, photos }) => ({
      date,
      ball,
      ...getStoryText(body),
      photos: (await findBestPhotos(device.photoFiles, photos, photoCount)).map(getCardPhoto)
    }))
  );
};
