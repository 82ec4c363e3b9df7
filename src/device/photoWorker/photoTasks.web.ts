// Runs in a worker: reading, decoding and encoding photos would each drop frames on the page.
import { expose } from 'comlink';
import { get, set } from 'idb-keyval';

import { createJpegBlob } from '@/device/jpeg/createJpegBlob.web';
import { THUMBNAIL } from '@/device/jpeg/recipes';
import { createThumbnailQueue } from '@/device/photoFiles/createThumbnailQueue';
import type { TPhotoSize } from '@/device/photoFiles/IPhotoFiles';
import { PHOTO_STORES } from '@/device/photoFiles/photoStores.web';

const buildThumbnail = createThumbnailQueue(async (fileUri: string): Promise<Blob | undefined> => {
  const photo = await get<Blob>(fileUri, PHOTO_STORES.full);
  if (!photo) return undefined;
  const { blob } = await createJpegBlob(photo, THUMBNAIL);
  await set(fileUri, blob, PHOTO_STORES.thumbnail);
  return blob;
});

const tasks = {
  createJpegBlob,
  createAddress: async (fileUri: string, size: TPhotoSize): Promise<string | null> => {
    const stored = await get<Blob>(fileUri, PHOTO_STORES[size]);
    const blob = stored ?? (size === 'thumbnail' ? await buildThumbnail(fileUri) : undefined);
    return blob ? URL.createObjectURL(blob) : null;
  }
};

export type TPhotoTasks = typeof tasks;

expose(tasks);
