import { File } from 'expo-file-system';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import {
  addListener,
  Asset,
  AssetField,
  type AssetMetadata,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync
} from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { logFailure } from '@/device/log';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { getLocalDate } from '@/utils/dateUtils';
import { getDayBounds, getPlace, type TPlace } from '@/utils/photoUtils';

import { recoverShot, takePhoto } from './camera';
import type { ILibraryPhoto, IPhotoLibrary } from './IPhotoLibrary';
import { deletePickerCopies } from './pickerFolder';
import { readPicks } from './readPicks';

const words = WORDING.photos;

const findImages = (field: AssetField, [start, end]: [number, number]): Promise<AssetMetadata[]> =>
  new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .gte(field, start)
    .lt(field, end)
    .exeForMetadata();

const readPlace = async (asset: Asset): Promise<TPlace> => {
  try {
    let location = await asset.getLocation();
    // Android removes the place from what that reads. Only the older call asks for the original.
    if (!location && Platform.OS === 'android') {
      const bareId = asset.id.slice(asset.id.lastIndexOf('/') + 1);
      location = (await getAssetInfoAsync(bareId)).location ?? null;
    }
    return getPlace(location?.latitude, location?.longitude);
  } catch (error) {
    // Access to places can be refused apart from access to photos.
    logFailure('Reading a photo’s place', error);
    return getPlace();
  }
};

const getLibraryPhoto = (asset: AssetMetadata): ILibraryPhoto => ({
  uri: asset.id,
  instant: asset.creationTime || (asset.modificationTime ?? 0),
  name: asset.filename ?? asset.id
});

const listDay: IPhotoLibrary['listDay'] = async (date, zone) => {
  const bounds = getDayBounds(date, zone);
  const [taken, modified] = await Promise.all([
    findImages(AssetField.CREATION_TIME, bounds),
    findImages(AssetField.MODIFICATION_TIME, bounds)
  ]);
  return [...taken, ...modified.filter(({ creationTime }) => !creationTime)].map(getLibraryPhoto);
};

/** The library's own record of a pick. Only iOS names one, and limited access may hide it. */
const findById = async (assetId: string): Promise<ILibraryPhoto | null> => {
  const asset = new Asset(`ph://${assetId}`);
  const instant = await asset.getCreationTime();
  return instant === null ? null : { uri: asset.id, instant, name: await asset.getFilename() };
};

/** Android's picker calls a pick by its file's name, or by its id in the library. */
const findByName = async (
  name: string,
  date: string,
  zone: string
): Promise<ILibraryPhoto | null> => {
  const id = `/${name.split('.')[0]}`;
  const photos = await listDay(date, zone);
  return photos.find((photo) => photo.name === name || photo.uri.endsWith(id)) ?? null;
};

const readPick = async (pick: ImagePickerAsset, zone: string): Promise<ILibraryPhoto> => {
  const { assetId, uri, fileName: name } = pick;
  const isIos = Platform.OS === 'ios';
  const known = isIos && assetId && (await findById(assetId).catch(() => null));
  if (known) return known;

  const { readCapture } = await import('@/utils/exifUtils');
  // The picker hands over a fresh copy, whose file date says nothing of the photo.
  const capture = readCapture(await new File(uri).arrayBuffer(), NaN, zone);
  if (Number.isNaN(capture.instant)) throw new DiaryError(words.undated(name ?? words.unnamed));
  const date = getLocalDate({ instant: capture.instant, zone });
  const listed = !isIos && name && (await findByName(name, date, zone).catch(() => null));
  return listed || { uri, name, ...capture };
};

export const photoLibrary: IPhotoLibrary = {
  requestAccess: async () => {
    // Under limited access, Android would put its picker up at every request.
    const { granted } = await getPermissionsAsync(false, ['photo']);
    // Whatever `canAskAgain` says: Android takes a prompt that was dismissed for a final refusal.
    if (!granted) await requestPermissionsAsync(false, ['photo']);
  },

  getAccess: async () => {
    const { granted, accessPrivileges } = await getPermissionsAsync(false, ['photo']);
    if (accessPrivileges === 'limited') return 'limited';
    return granted ? 'all' : 'none';
  },

  widenAccess: () => presentPermissionsPicker(['photo']),

  listDay,

  takePhoto,

  recoverShot,

  browse: async (zone) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      // Anything less is encoded again, which drops the capture time.
      quality: 1
    });
    return readPicks(
      assets ?? [],
      (pick) => readPick(pick, zone),
      (pick) => pick.fileName
    );
  },

  open: async ({ uri, place }) => {
    if (place) return { uri, place };
    const asset = new Asset(uri);
    return {
      // iOS downsamples only from a file. Android's files are reached through their content address.
      uri: Platform.OS === 'ios' ? await asset.getUri() : uri,
      place: await readPlace(asset)
    };
  },

  sweep: deletePickerCopies,

  watch: (onChange) => {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  }
};
