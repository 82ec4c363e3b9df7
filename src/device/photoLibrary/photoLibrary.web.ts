import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { measurePicture } from '@/device/jpeg/measurePicture.web';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { readCapture } from '@/utils/exifUtils';
import { getDayBounds, getPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto, IPhotoLibrary } from './IPhotoLibrary';
import { readPicks } from './readPicks';
import { getSamplePhotos } from './samplePhotos.web';

// A browser has no library. The files chosen since the page opened stand for one.
const chosen = new Map<string, ILibraryPhoto>();

const readPick = async (
  { uri, name, size, lastModified, file }: DocumentPickerAsset,
  zone: string
): Promise<ILibraryPhoto> => {
  const key = `${name} ${size} ${lastModified}`;
  const known = chosen.get(key);
  if (known) return known;
  await measurePicture(uri).catch((error) => {
    throw /\.hei[cf]$/i.test(name) ? new DiaryError(WORDING.photos.noHeic(name)) : error;
  });
  const bytes = await (file ?? (await fetch(uri))).arrayBuffer();
  const photo = { uri, name, ...readCapture(bytes, lastModified, zone) };
  chosen.set(key, photo);
  return photo;
};

export const photoLibrary: IPhotoLibrary = {
  requestAccess: async () => undefined,
  getAccess: async () => 'all',
  widenAccess: async () => undefined,
  // A page's picks go with the page.
  sweep: async () => undefined,

  watch: () => () => undefined,

  listDay: async (date, zone) => {
    const [start, end] = getDayBounds(date, zone);
    return [
      ...(await getSamplePhotos(date, zone)),
      ...[...chosen.values()].filter(({ instant }) => instant >= start && instant < end)
    ];
  },

  browse: async (zone) => {
    // The image picker would fail every pick for one that is no image.
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
    return readPicks(
      assets ?? [],
      (pick) => readPick(pick, zone),
      (pick) => pick.name
    );
  },

  open: async ({ uri, place = getPlace() }) => ({ uri, place })
};
