import type { Directory, File } from 'expo-file-system';
import { listContents, subscribe } from 'react-native-zip-archive';

import type { IZipItem } from '@/lib/types/IZipItem';

import type { TOnFraction } from './IArchiveFiles';

/** The zip library strips `file://`, and decodes nothing. */
export const getLocalPath = ({ uri }: File | Directory): string =>
  decodeURIComponent(uri).replace(/\/$/, '');

export const listZip = async (zip: File): Promise<IZipItem[]> =>
  (await listContents(getLocalPath(zip)))
    .filter(({ isDirectory }) => !isDirectory)
    .map(({ path, size, isEncrypted }) => ({ name: path, bytes: size, isEncrypted }));

export const watchZipProgress = async (
  work: () => Promise<unknown>,
  onFraction?: TOnFraction
): Promise<void> => {
  const subscription = subscribe(({ progress }) => onFraction?.(progress));
  try {
    await work();
  } finally {
    subscription.remove();
  }
};
