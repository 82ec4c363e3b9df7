import type { IPhotoFiles } from '@/device/photoFiles/IPhotoFiles';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import type { IStory, TCardPhoto } from '@/lib/types/share/IStory';
import { getStoryText, rankPhotos } from '@/utils/cardUtils';

/** A photo whose file is missing gives way to the next best, so that it leaves no hole in a card. */
export const createStory = async (
  photoFiles: IPhotoFiles,
  entry: IEntryWithPhotos,
  photoCount: number
): Promise<IStory> => {
  const waiting = rankPhotos(entry.photos, photoCount);
  const photos: TCardPhoto[] = [];
  while (photos.length < photoCount && waiting.length > 0) {
    const batch = waiting.splice(0, photoCount - photos.length);
    const uris = await Promise.all(batch.map(({ fileUri }) => photoFiles.getUri(fileUri, 'full')));
    photos.push(...batch.filter((_, index) => uris[index] !== null));
  }
  return { date: entry.date, ball: entry.ball, ...getStoryText(entry.body), photos };
};
