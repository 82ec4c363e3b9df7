import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { THUMBNAIL_EDGE, THUMBNAIL_QUALITY } from '@/lib/constants/limits';

import { createThumbnailQueue } from './createThumbnailQueue';
import { type IPhotoFiles, PHOTO_FOLDER, type TPhotoSize } from './IPhotoFiles';

// Thumbnails lie in the cache, which the system may empty at any time.
const getFile = (fileUri: string, size: TPhotoSize): File =>
  size === 'full'
    ? new File(Paths.document, fileUri)
    : new File(Paths.cache, 'thumbnails', fileUri);

const moveInto = async (temporaryUri: string, target: File): Promise<void> => {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(target);
};

const peekUri: IPhotoFiles['peekUri'] = (fileUri, size) => {
  const file = getFile(fileUri, size);
  return file.exists ? file.uri : undefined;
};

const buildThumbnail = createThumbnailQueue(async (fileUri: string): Promise<void> => {
  const held: { release: () => void }[] = [];
  try {
    // The manipulator alone would decode the photo at full size.
    const reduced = await Image.loadAsync(getFile(fileUri, 'full').uri, {
      maxWidth: THUMBNAIL_EDGE,
      maxHeight: THUMBNAIL_EDGE
    });
    held.push(reduced);
    const context = ImageManipulator.manipulate(reduced);
    held.push(context);
    const image = await context.renderAsync();
    held.push(image);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY });
    await moveInto(uri, getFile(fileUri, 'thumbnail'));
  } finally {
    held.forEach((reference) => reference.release());
  }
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
  }
};
