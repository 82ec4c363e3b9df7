import { Directory, File, Paths } from 'expo-file-system';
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
import { readCapture } from '@/utils/exifUtils';
import { getDayBounds, getPlace, type TPlace } from '@/utils/photoUtils';

import type { ILibraryPhoto, IPhotoLibrary } from './IPhotoLibrary';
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

/** The library's own record of a pick. Only iOS names one, and limited access may hide it. */
const findInLibrary = async ({ assetId }: ImagePickerAsset): Promise<ILibraryPhoto | null> => {
  if (!assetId || Platform.OS !== 'ios') return null;
  const uri = `ph://${assetId}`;
  const instant = await new Asset(uri).getCreationTime().catch(() => null);
  return instant === null ? null : { uri, instant };
};

const readPick = async (pick: ImagePickerAsset, zone: string): Promise<ILibraryPhoto> => {
  const known = await findInLibrary(pick);
  if (known) return { ...known, name: pick.fileName };
  // The picker hands over a fresh copy, whose file date says nothing of the photo.
  const capture = readCapture(await new File(pick.uri).arrayBuffer(), NaN, zone);
  if (Number.isNaN(capture.instant))
    throw new DiaryError(words.undated(pick.fileName ?? words.unnamed));
  return { uri: pick.uri, name: pick.fileName, ...capture };
};

export const photoLibrary: IPhotoLibrary = {
  requestAccess: async () => {
    // Under limited access, Android would put its picker up at every request.
    const { granted, canAskAgain } = await getPermissionsAsync(false, ['photo']);
    if (!granted && canAskAgain) await requestPermissionsAsync(false, ['photo']);
  },

  getAccess: async () => {
    const { granted, accessPrivileges } = await getPermissionsAsync(false, ['photo']);
    if (accessPrivileges === 'limited') return 'limited';
    return granted ? 'all' : 'none';
  },

  widenAccess: () => presentPermissionsPicker(['photo']),

  listDay: async (date, zone) => {
    const bounds = getDayBounds(date, zone);
    const [taken, modified] = await Promise.all([
      findImages(AssetField.CREATION_TIME, bounds),
      findImages(AssetField.MODIFICATION_TIME, bounds)
    ]);
    const undated = modified.filter(({ creationTime }) => !creationTime);
    return [...taken, ...undated].map(({ id, creationTime, modificationTime }) => ({
      uri: id,
      instant: creationTime || (modificationTime ?? 0)
    }));
  },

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

  sweep: async () => {
    const copies = new Directory(Paths.cache, 'ImagePicker');
    if (copies.exists) copies.delete();
  },

  watch: (onChange) => {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  }
};
