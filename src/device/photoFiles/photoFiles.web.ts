import { clear, delMany, promisifyRequest, set } from 'idb-keyval';

import { photoWorker } from '@/device/photoWorker/photoWorker.web';

import { type IPhotoFiles, PHOTO_FOLDER, type TPhotoSize } from './IPhotoFiles';
import { listFolder, OUTDATED_THUMBNAILS, PHOTO_STORES } from './photoStores.web';

// One address for each file, so that the browser decodes it once.
const ADDRESSES: Record<TPhotoSize, Map<string, string>> = {
  full: new Map(),
  thumbnail: new Map()
};

const sweep = async (): Promise<void> => {
  await promisifyRequest(indexedDB.deleteDatabase(OUTDATED_THUMBNAILS));
};

export const photoFiles: IPhotoFiles = {
  save: async (fileUri, temporaryUri) => {
    await set(fileUri, await (await fetch(temporaryUri)).blob(), PHOTO_STORES.full);
    URL.revokeObjectURL(temporaryUri);
  },

  getUri: async (fileUri, size) => {
    const addresses = ADDRESSES[size];
    if (!addresses.has(fileUri)) {
      const address = await photoWorker.createAddress(fileUri, size);
      if (address && addresses.has(fileUri)) URL.revokeObjectURL(address);
      else if (address) addresses.set(fileUri, address);
    }
    return addresses.get(fileUri) ?? null;
  },

  peekUri: (fileUri, size) => ADDRESSES[size].get(fileUri),

  list: () => listFolder(PHOTO_FOLDER),

  remove: async (fileUris) => {
    for (const size of ['thumbnail', 'full'] as const) {
      await delMany(fileUris, PHOTO_STORES[size]);
      for (const fileUri of fileUris) {
        URL.revokeObjectURL(ADDRESSES[size].get(fileUri) ?? '');
        ADDRESSES[size].delete(fileUri);
      }
    }
  },

  sweep,

  clearCaches: async () => {
    await sweep();
    await clear(PHOTO_STORES.thumbnail);
    // An address holds its bytes on disk. What is on screen has been decoded already.
    ADDRESSES.thumbnail.forEach((address) => URL.revokeObjectURL(address));
    ADDRESSES.thumbnail.clear();
  }
};
