import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { unzip } from 'react-native-zip-archive';

import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

import { photoFiles } from '../photoFiles/photoFiles';
import type { IPickedZip } from './IArchiveFiles';
import { getLocalPath, listZip, watchZipProgress } from './nativeZip';
import { deleteWorkFolder, openWorkFolder } from './workFolder';

const { causes } = WORDING.archive;

const isAndroid = Platform.OS === 'android';

// The library's list gives no method. Android says this as it lists, and iOS as it unpacks.
const UNKNOWN_METHOD = /unknown compression method|failed to open file in zip archive/i;

const nameMethodFault = (error: unknown): never => {
  throw UNKNOWN_METHOD.test(String(error)) ? new DiaryError(causes.compression) : error;
};

const openPickedZip = ({ uri, size = 0 }: DocumentPickerAsset): IPickedZip => {
  const folder = openWorkFolder();
  const zip = new File(folder, 'picked.zip');
  const unpacked = new Directory(folder, 'unpacked');
  // Android's unzip reads a backslash as a slash; iOS keeps it in the name.
  const getFile = (name: string): File =>
    new File(unpacked, isAndroid ? name.replaceAll('\\', '/') : name);

  return {
    loadBytes: isAndroid ? size : 0,
    load: async () => {
      // iOS hands over a copy. Android lends the original, which the zip library cannot open, and
      // from which `File.copy` takes no bytes at all if its provider streams it.
      await (isAndroid ? copyAsync({ from: uri, to: zip.uri }) : new File(uri).move(zip));
      if (zip.size < size) throw new DiaryError(causes.notFetched);
      const handle = zip.open();
      try {
        return handle.readBytes(2);
      } finally {
        handle.close();
      }
    },
    list: () => listZip(zip).catch(nameMethodFault),
    unpack: (entries, onFraction) =>
      watchZipProgress(
        () => unzip(getLocalPath(zip), getLocalPath(unpacked), { entries }),
        onFraction
      ).catch(nameMethodFault),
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

export const pickZip = async (): Promise<IPickedZip | null> => {
  // Zips come under several types. The picker's own copying would block Android's main thread.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  return assets?.[0] ? openPickedZip(assets[0]) : null;
};
