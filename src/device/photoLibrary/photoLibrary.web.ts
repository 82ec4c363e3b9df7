import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';

import { measurePicture } from '@/device/jpeg/measurePicture.web';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { getDayBounds, getPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto, IPhotoLibrary, IPicks } from './IPhotoLibrary';
import { readPicks } from './readPicks';

// A browser has no library. The files chosen since the page opened stand for one.
const chosen = new Map<string, ILibraryPhoto>();

const readPick = async (uri: string, file: File, zone: string): Promise<ILibraryPhoto> => {
  const { name, size, lastModified } = file;
  const key = `${name} ${size} ${lastModified}`;
  const known = chosen.get(key);
  if (known) return known;
  await measurePicture(uri).catch((error) => {
    throw /\.hei[cf]$/i.test(name) ? new DiaryError(WORDING.photos.noHeic(name)) : error;
  });
  const { readCapture } = await import('@/utils/exifUtils');
  const photo = { uri, name, ...readCapture(await file.arrayBuffer(), lastModified, zone) };
  chosen.set(key, photo);
  return photo;
};

const readFiles = (assets: { uri: string; file?: File }[] | null, zone: string): Promise<IPicks> =>
  readPicks(
    (assets ?? []).flatMap(({ uri, file }) => (file ? { uri, file } : [])),
    ({ uri, file }) => readPick(uri, file, zone),
    ({ file }) => file.name
  );

export const photoLibrary: IPhotoLibrary = {
  requestAccess: async () => undefined,
  getAccess: async () => 'all',
  widenAccess: async () => undefined,
  // A page's picks go with the page.
  sweep: async () => undefined,
  recoverShot: async () => null,

  watch: () => () => undefined,

  listDay: async (date, zone) => {
    const { getSamplePhotos } = await import('./samplePhotos.web');
    const [start, end] = getDayBounds(date, zone);
    return [
      ...(await getSamplePhotos(date, zone)),
      ...[...chosen.values()].filter(({ instant }) => instant >= start && instant < end)
    ];
  },

  browse: async (zone) => {
    // The image picker would fail every pick for one that is no image.
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
    return readFiles(assets, zone);
  },

  // A phone's browser opens its camera, and any other asks for a file.
  takePhoto: async (getMoment) => readFiles((await launchCameraAsync()).assets, getMoment().zone),

  open: async ({ uri, place = getPlace() }) => ({ uri, place })
};
