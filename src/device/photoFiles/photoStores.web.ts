import { createStore, keys, type UseStore } from 'idb-keyval';

import type { TPhotoSize } from './IPhotoFiles';

export const PHOTO_STORES: Record<TPhotoSize, UseStore> = {
  full: createStore('diary-photos', 'files'),
  // A new size rule takes a new store, so that thumbnails are built again.
  thumbnail: createStore('diary-thumbnails-2', 'files')
};

export const listFolder = async (folder: string): Promise<string[]> =>
  (await keys<string>(PHOTO_STORES.full)).filter((path) => path.startsWith(`${folder}/`));

export const OUTDATED_THUMBNAILS = 'diary-thumbnails';
