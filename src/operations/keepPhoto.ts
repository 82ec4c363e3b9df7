import { createId } from '@/device/crypto';
import { logFailure } from '@/device/log';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import type { ICropRect, IPhoto } from '@/lib/types/diary/IPhoto';
import { getLocalTime } from '@/utils/dateUtils';
import type { ISize, TPlace } from '@/utils/photoUtils';

import { savePhotoFile } from './photoStore';
import type { IServices } from './services';

/** A library photo that is on the device and can be decoded. */
export interface IOpenedPhoto extends ILibraryPhoto {
  place: TPlace;
  shape: ISize;
}

export const openPhoto = async (
  { device }: IServices,
  photo: ILibraryPhoto
): Promise<IOpenedPhoto> => {
  try {
    const { uri, place } = await device.photoLibrary.open(photo);
    return { ...photo, uri, place, shape: await device.photoCropper.getShape(uri) };
  } catch (error) {
    logFailure('Loading a photo', error);
    throw new DiaryError(WORDING.photos.cannotLoad);
  }
};

/** Stores the diary's own cropped copy of a photo, and returns its record for a draft. */
export const keepPhoto = async (
  services: IServices,
  { uri, instant, name, place, shape }: IOpenedPhoto,
  cropRect: ICropRect
): Promise<IPhoto> => {
  const { clock, photoCropper } = services.device;
  const { uri: temporaryUri, width, height } = await photoCropper.crop(uri, shape, cropRect);
  const time = getLocalTime({ instant, zone: clock.getMoment().zone });
  const { parsePhoto } = await import('@/storage/photoRecords');
  return parsePhoto({
    id: createId(),
    fileUri: await savePhotoFile(services, temporaryUri),
    takenAt: time.toFormat("yyyy-MM-dd'T'HH:mm:ss.SSSZZ"),
    caption: '',
    ...place,
    isCover: false,
    cropRect,
    width,
    height,
    ...(name && { sourceName: name })
  });
};
