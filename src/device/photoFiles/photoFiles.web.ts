import { createStore, delMany, get, keys, set, type UseStore } from 'idb-keyval';

import { createJpegBlob } from '@/device/jpeg/createJpegBlob.web';
import { THUMBNAIL } from '@/device/jpeg/IJpegRecipe';

import { createThumbnailQueue } from './createThumbnailQueue';
import type { IPhotoFiles, TPhotoSize } from './IPhotoFiles';

const STORES: Record<TPhotoSize, UseStore> = {
  full: createStore('diary-photos', 'files'),
  thumbnail: createStore('diary-thumbnails', 'files')
};

// One address for each file, so that the browser decodes it once.
const ADDRESSES: Record<TPhotoSize, Map<string, string>> = {
  full: new Map(),
  thumbnail: new Map()
};

const buildThumbnail = createThumbnailQueue(async (fileUri: string): Promise<Blob | undefined> => {
  const photo = await get<Blob>(fileUri, STORES.full);
  if (!photo) return undefined;
  const { blob: thumbnail } = await createJpegBlob(photo, THUMBNAIL);
  await set(fileUri, thumbnail, STORES.thumbnail);
  return thumbnail;
});

export const photoFiles: IPhotoFiles = {
  save: async (fileUri, temporaryUri) => {
    await set(fileUri, await (await fetch(temporaryUri)).blob(), STORES.full);
    URL.revokeObjectURL(temporaryUri);
  },

  getUri: async (fileUri, size) => {
    const addresses = ADDRESSES[size];
    if (!addresses.has(fileUri)) {
      const stored = await get<Blob>(fileUri, STORES[size]);
      const blob = stored ?? (size === 'thumbnail' ? await buildThumbnail(fileUri) : undefined);
      if (blob && !addresses.has(fileUri)) addresses.set(fileUri, URL.createObjectURL(blob));
    }
    return addresses.get(fileUri) ?? null;
  },

  peekUri: (fileUri, size) => ADDRESSES[size].get(fileUri),

  list: () => keys<string>(STORES.full),

  remove: async (fileUris) => {
    for (const size of ['thumbnail', 'full'] as const) {
      await delMany(fileUris, STORES[size]);
      for (const fileUri of fileUris) {
        URL.revokeObjectURL(ADDRESSES[size].get(fileUri) ?? '');
        ADDRESSES[size].delete(fileUri);
      }
    }
  }
};
