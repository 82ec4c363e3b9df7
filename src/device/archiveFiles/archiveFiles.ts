import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IArchiveFiles } from './IArchiveFiles';
import { sweepWorkFolders } from './workFolder';

const isAndroid = Platform.OS === 'android';

// The libraries are loaded on first use, because launch has no need of them.
export const archiveFiles: IArchiveFiles = {
  // Android's share sheet may offer no way to save on the phone itself.
  destinations: isAndroid ? ['folder', 'share'] : ['share'],
  // The staging folder and the zip. On iOS a copy is a clone, which takes no room.
  copiesWhileZipping: isAndroid ? 2 : 1,

  // On iOS `Paths.availableDiskSpace` leaves out what the system would purge. This counts it.
  getFreeBytes: async () =>
    (await import('expo-file-system/legacy')).getFreeDiskStorageAsync().catch(() => null),

  getPhotoSizes: async (fileUris) =>
    fileUris
      .map((fileUri) => new File(Paths.document, fileUri))
      .map((file) => (file.exists ? file.size : null)),

  pick: async () => (await import('./pickZip')).pickZip(),
  create: async (fileName) => (await import('./createZip')).createZip(fileName),
  sweep: sweepWorkFolders
};
