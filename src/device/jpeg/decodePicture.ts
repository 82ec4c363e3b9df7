import { Image, type ImageRef } from 'expo-image';

/** Decodes no larger than `edge`. The caller releases the image. */
export const decodePicture = async (uri: string, edge: number): Promise<ImageRef> => {
  try {
    return await Image.loadAsync(uri, { maxWidth: edge, maxHeight: edge });
  } finally {
    // The loader always leaves a copy on disk, which would outlive the entry's deletion.
    await Image.clearDiskCache();
  }
};
