import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { NO_COMPRESSION, zip } from 'react-native-zip-archive';

import { ZIP_MIME_TYPE } from '@/lib/constants/archive';

import type { IZipInProgress } from './IArchiveFiles';
import { getLocalPath, listZip, watchZipProgress } from './nativeZip';
import { saveToFolder } from './saveToFolder';
import { deleteWorkFolder, openWorkFolder, releaseWorkFolder } from './workFolder';

/** The library zips only whole folders, so the files are first copied under their new names. */
export const createZip = async (fileName: string): Promise<IZipInProgress> => {
  const folder = openWorkFolder();
  const staging = new Directory(folder, 'staging');
  const target = new File(folder, fileName);
  let mayBeInUse = false;

  const prepareFile = (name: string): File => {
    const file = new File(staging, name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  };

  return {
    addPhotos: async (photos, onCopied) => {
      for (const { name, fileUri } of photos) {
        const photo = new File(Paths.document, fileUri);
        const content = await photo.bytes().catch(() => null);
        if (!content) continue;
        await photo.copy(prepareFile(name));
        await onCopied(name, content);
      }
    },
    addBytes: async (name, bytes) => prepareFile(name).write(bytes),
    finish: async (onFraction) => {
      await watchZipProgress(
        () => zip(getLocalPath(staging), getLocalPath(target), NO_COMPRESSION),
        onFraction
      );
      staging.delete();
      return listZip(target);
    },
    deliver: async (destination) => {
      if (destination === 'folder') return saveToFolder(target);
      // Android's sheet closes before the chosen app has read the file.
      mayBeInUse = Platform.OS === 'android';
      await shareAsync(target.uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' });
      return true;
    },
    close: async () => (mayBeInUse ? releaseWorkFolder(folder) : deleteWorkFolder(folder))
  };
};
