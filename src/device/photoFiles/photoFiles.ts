import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createJpeg, sweepEarlierJpegs } from '@/device/jpeg/createJpeg';
import { THUMBNAIL } from '@/device/jpeg/recipes';

import { createThumbnailQueue } from './createThumbnailQueue';
import { type IPhotoFiles, PHOTO_FOLDER, type TPhotoSize } from './IPhotoFiles';

// A new size rule takes a new folder, so that thumbnails are built again.
const THUMBNAILS = 'thumbnails-2';
const OUTDATED_THUMBNAILS = 'thumbnails';

const deleteCache = (name: string): void => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

const sweep = async (): Promise<void> => {
  sweepEarlierJpegs();
  deleteCache(OUTDATED_THUMBNAILS);
  await Image.clearDiskCache();
};

// Thumbnails lie in the cache, which the system may empty at any time.
const getFile = (fileUri: string, size: TPhotoSize): File =>
  size === 'full' ? new File(Paths.document, fileUri) : new File(Paths.cache, THUMBNAILS, fileUri);

const moveInto = async (temporaryUri: string, target: File): Promise<void> => {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(target);
};

const peekUri: IPhotoFiles['peekUri'] = (fileUri, size) => {
  const file = getFile(fileUri, size);
  return file.exists ? file.uri : undefined;
};

const buildThumbnail = createThumbnailQueue(async (fileUri: string): Promise<void> => {
  const { uri } = await createJpeg(getFile(fileUri, 'full').uri, THUMBNAIL);
  await moveInto(uri, getFile(fileUri, 'thumbnail'));
});

export const photoFiles: IPhotoFiles = {
  save: (fileUri, temporaryUri) => moveInto(temporaryUri, getFile(fileUri, 'full')),

  getUri: async (fileUri, size) => {
    if (!peekUri(fileUri, size) && peekUri(fileUri, 'full')) await buildThumbnail(fileUri);
    return peekUri(fileUri, size) ?? null;
  },

  peekUri,

  list: async () => {
    const folder = new Directory(Paths.document, PHOTO_FOLDER);
    // Records, because `list` builds a native object for each of years of photos.
    const records = folder.exists ? folder.listAsRecords() : [];
    return records.map(({ uri }) => `${PHOTO_FOLDER}/${uri.slice(uri.lastIndexOf('/') + 1)}`);
  },

  remove: async (fileUris) => {
    for (const fileUri of fileUris) {
      for (const file of [getFile(fileUri, 'thumbnail'), getFile(fileUri, 'full')]) {
        if (file.exists) file.delete();
      }
    }
    // The image loader keeps a copy of whatever it decoded, and cannot drop just one.
    if (fileUris.length > 0) await Image.clearDiskCache();
  },

  sweep,

  clearCaches: async () => {
    deleteCache(THUMBNAILS);
    await sweep();
  }
};
