import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createZip, getStoredPhoto } from './createZip';
import type { IArchiveFiles } from './IArchiveFiles';
import { openPickedZip } from './openPickedZip';
import { sweepWorkFolders } from './workFolder';

export const archiveFiles: IArchiveFiles = {
  // Android's share sheet may offer no way to save on the phone itself.
  destinations: Platform.OS === 'android' ? ['folder', 'share'] : ['share'],
  // The staging folder and the zip.
  copiesWhileZipping: 2,

  getFreeBytes: async () => Paths.availableDiskSpace ?? null,

  getPhotoSizes: async (fileUris) =>
    fileUris.map(getStoredPhoto).map((file) => (file.exists ? file.size : null)),

  pick: async () => {
    // Zips come under several types. The picker's own copying would block Android's main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0] ? openPickedZip(assets[0]) : null;
  },

  create: createZip,
  sweep: sweepWorkFolders
};
