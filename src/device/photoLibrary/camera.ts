import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';

import { logFailure } from '@/device/log';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { getPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto, IPhotoLibrary } from './IPhotoLibrary';

const words = WORDING.photos;

/** Gives the library's own record, so that the day's list knows it for the same photo. */
const saveToLibrary = async (uri: string, now: number): Promise<ILibraryPhoto> => {
  const asset = await Asset.create(uri);
  const instant = (await asset.getCreationTime()) || (await asset.getModificationTime()) || now;
  return { uri: asset.id, instant, name: await asset.getFilename() };
};

export const takePhoto: IPhotoLibrary['takePhoto'] = async (getMoment) => {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  // Anything less than full quality is encoded again.
  const { assets } = await launchCameraAsync({ quality: 1 }).catch((error) => {
    logFailure('Opening the camera', error);
    throw new DiaryError(words.noCamera);
  });
  const uri = assets?.[0]?.uri;
  if (!uri) return { photos: [], refusals: [] };

  const { instant } = getMoment();
  try {
    return { photos: [await saveToLibrary(uri, instant)], refusals: [] };
  } catch (error) {
    logFailure('Saving a photo to the library', error);
    return { photos: [{ uri, instant, place: getPlace() }], refusals: [words.shotNotSaved] };
  }
};
