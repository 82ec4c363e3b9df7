import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';

import { logFailure } from '@/device/log';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { IMoment } from '@/lib/types/IMoment';
import { getLocalDate } from '@/utils/dateUtils';
import { getPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto, IPhotoLibrary, IPicks } from './IPhotoLibrary';
import { deleteCameraNote, readCameraNote, saveCameraNote } from './pickerFolder';

const words = WORDING.photos;

/** Gives the library's own record, so that the day's list knows it for the same photo. */
const saveToLibrary = async (uri: string, now: number): Promise<ILibraryPhoto> => {
  const asset = await Asset.create(uri);
  const instant = (await asset.getCreationTime()) || (await asset.getModificationTime()) || now;
  return { uri: asset.id, instant, name: await asset.getFilename() };
};

const shoot = async (getMoment: () => IMoment): Promise<IPicks> => {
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

export const takePhoto: IPhotoLibrary['takePhoto'] = async (getMoment) => {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  // A disk with no room for this has none for a shot, and the diarist is told so.
  saveCameraNote(getLocalDate(getMoment()));
  return shoot(getMoment).finally(deleteCameraNote);
};

export const recoverShot: IPhotoLibrary['recoverShot'] = async (today) => {
  const note = await readCameraNote();
  if (note?.shotUri) await Asset.create(note.shotUri);
  deleteCameraNote();
  return note && (note.shotUri || note.date === today) ? note.date : null;
};
