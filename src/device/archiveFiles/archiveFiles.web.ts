import { getDocumentAsync } from 'expo-document-picker';
import { getMany } from 'idb-keyval';

import { PHOTO_STORES } from '../photoFiles/photoStores.web';
import type { IArchiveFiles } from './IArchiveFiles';
import { sweepWorkFiles } from './workFiles.web';

// The zip library is loaded on first use, because launch has no need of it.
export const archiveFiles: IArchiveFiles = {
  destinations: ['download'],
  copiesWhileZipping: 1,

  getFreeBytes: async () => {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : Math.max(quota - usage, 0);
  },

  getPhotoSizes: async (fileUris) =>
    (await getMany<Blob>(fileUris, PHOTO_STORES.full)).map((photo) => photo?.size ?? null),

  pick: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? (await import('./browserZip.web')).openPickedZip(file) : null;
  },

  create: async (fileName) => (await import('./browserZip.web')).createZip(fileName),
  sweep: sweepWorkFiles
};
