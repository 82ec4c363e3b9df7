import { Platform } from 'react-native';

import { onPhoneReset } from './phone';

const createGallery = () => ({
  /** How the diarist answers a request to read photos: 'all', 'limited' or 'none'. */
  readAnswer: 'all',
  /** Whether the diarist lets the app add photos. */
  allowsSaving: true,
  allowsCamera: true,
  /** The next prompt for photos is closed with Back, unanswered. */
  dismissesPrompt: false,
  wasDismissed: false,
  wasAskedForCamera: false,
  wasAskedToRead: false,
  wasAskedToSave: false,
  assets: [],
  /** What the app has saved, as `{ name, bytes }`. */
  saved: [],
  /** What the system picker returns next, as `{ path, assetId }`. With none it is cancelled. */
  picks: [],
  /** What the camera returns next, as `{ path, creationTime }`. With none it is cancelled. */
  shots: [],
  /** When each of the camera's files was taken, by its path. */
  shotTimes: new Map()
});

/** The pretend phone's photo library. */
export const gallery = createGallery();
onPhoneReset(() => Object.assign(gallery, createGallery()));

export const galleryListeners = new Set();

/**
 * Adds a photo. Times are epoch milliseconds. One without a `path` is in a cloud that cannot be
 * reached, and one that is not `isShared` is hidden under limited access.
 */
export const addToGallery = (fields) => {
  const nativeId = Platform.select({
    ios: `A${gallery.assets.length}/L0/001`,
    android: `${1000 + gallery.assets.length}`
  });
  const asset = {
    nativeId,
    id: Platform.select({
      ios: `ph://${nativeId}`,
      android: `content://media/external/images/media/${nativeId}`
    }),
    mediaType: 'image',
    creationTime: null,
    modificationTime: fields.creationTime ?? null,
    location: null,
    isShared: true,
    ...fields
  };
  gallery.assets.push(asset);
  galleryListeners.forEach((listener) => listener({ hasIncrementalChanges: false }));
  return asset;
};

export const getReadableAssets = () => {
  if (!gallery.wasAskedToRead || gallery.readAnswer === 'none')
    throw new Error('Missing permission to read the media library');
  return gallery.assets.filter((asset) => gallery.readAnswer === 'all' || asset.isShared);
};
