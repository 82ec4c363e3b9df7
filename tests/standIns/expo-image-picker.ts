import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { gallery } from '../support/gallery';
import { phone } from '../support/phone';

const copyToCache = (path) => {
  const folder = join(phone.root, 'cache/ImagePicker');
  mkdirSync(folder, { recursive: true });
  const copy = join(folder, randomUUID() + extname(path));
  copyFileSync(path, copy);
  return copy;
};

const getResult = (assets) =>
  assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };

/** Copies `gallery.picks` into the cache, as the library does. Android names no asset. */
export const launchImageLibraryAsync = async () =>
  getResult(
    gallery.picks.splice(0).map(({ path, assetId = null, fileName = basename(path) }) => ({
      uri: pathToFileURL(copyToCache(path)).href,
      fileName,
      assetId: Platform.OS === 'ios' ? assetId : null
    }))
  );

export const requestCameraPermissionsAsync = async () => {
  gallery.wasAskedForCamera = true;
  const granted = gallery.allowsCamera;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
};

/**
 * The picture lies only in the cache. Android asks for the camera by itself, and iOS does not.
 * A shot that `isKilled` never comes back.
 */
export const launchCameraAsync = async () => {
  if (Platform.OS === 'android') await requestCameraPermissionsAsync();
  if (!gallery.wasAskedForCamera || !gallery.allowsCamera)
    throw new Error('Missing camera or camera roll permission');
  const shot = gallery.shots.shift();
  if (!shot) return getResult([]);
  const copy = copyToCache(shot.path);
  gallery.shotTimes.set(copy, shot.creationTime);
  if (shot.isKilled) return new Promise(() => undefined);
  return getResult([{ uri: pathToFileURL(copy).href, fileName: null, assetId: null }]);
};
