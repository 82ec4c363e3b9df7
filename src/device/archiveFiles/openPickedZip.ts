import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { unzip } from 'react-native-zip-archive';

import { photoFiles } from '../photoFiles/photoFiles';
import type { IPickedZip } from './IArchiveFiles';
import { getLocalPath, listZip, watchZipProgress } from './nativeZip';
import { deleteWorkFolder, openWorkFolder } from './workFolder';

export const openPickedZip = ({ uri, size = 0 }: DocumentPickerAsset): IPickedZip => {
  const isAndroid = Platform.OS === 'android';
  const folder = openWorkFolder();
  const zip = new File(folder, 'picked.zip');
  const unpacked = new Directory(folder, 'unpacked');
  // Android's unzip reads a backslash as a slash; iOS keeps it in the name.
  const getFile = (name: string): File =>
    new File(unpacked, isAndroid ? name.replaceAll('\\', '/') : name);

  return {
    loadBytes: isAndroid ? size : 0,
    load: async () => {
      // Android lends the original, which the zip library cannot open. iOS hands over a copy.
      await new File(uri)[isAndroid ? 'copy' : 'move'](zip);
      const handle = zip.open();
      try {
        return handle.readBytes(2);
      } finally {
        handle.close();
      }
    },
    list: () => listZip(zip),
    unpack: (entries, onFraction) =>
      watchZipProgress(
        () => unzip(getLocalPath(zip), getLocalPath(unpacked), { entries }),
        onFraction
      ),
    read: async ({ name, bytes }) => {
      const file = getFile(name);
      // The limits were checked against the list, which the content need not obey.
      if (file.size !== bytes) throw new Error('Not the listed size');
      return file.bytes();
    },
    storePhotos: async (photos) => {
      for (const { name, fileUri } of photos) await photoFiles.save(fileUri, getFile(name).uri);
    },
    close: async () => deleteWorkFolder(folder)
  };
};
