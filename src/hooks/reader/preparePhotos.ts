import { logFailure } from '@/device/log';
import type { IPhotoFiles } from '@/device/photoFiles/IPhotoFiles';
import type { IPhoto } from '@/lib/types/diary/IPhoto';

/** Has the files found and their thumbnails made, so that each photo is drawn in its first frame. */
export const preparePhotos = (photoFiles: IPhotoFiles, photos: IPhoto[]): void => {
  for (const { fileUri } of photos) {
    Promise.all([
      photoFiles.getUri(fileUri, 'full'),
      photoFiles.getUri(fileUri, 'thumbnail')
    ]).catch((error) => logFailure('Preparing a photo', error));
  }
};
