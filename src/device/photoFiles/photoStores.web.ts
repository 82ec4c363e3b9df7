import { createStore, type UseStore } from 'idb-keyval';

import type { TPhotoSize } from './IPhotoFiles';

export const PHOTO_STORES: Record<TPhotoSize, UseStore> = {
  full: createStore('diary-photos', 'files'),
  thumbnail: createStore('diary-thumbnails', 'files')
};
