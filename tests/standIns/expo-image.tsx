import { useEffect } from 'react';
import { Platform, View } from 'react-native';

import { NativeImage } from '../support/nativeImage';
import { onPhoneReset } from '../support/phone';

export const Image = ({ onLoad, onDisplay, ...props }) => {
  const uri = props.source?.uri;
  useEffect(() => {
    if (!uri) return;
    onLoad?.({ source: { url: uri } });
    onDisplay?.();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Once for each picture.
  }, [uri]);
  return <View {...props} />;
};

/** For tests: what the loader has copied to its cache on disk. */
export const diskCache = new Set();

onPhoneReset(() => diskCache.clear());

Image.loadAsync = async (source, { maxWidth = undefined, maxHeight = undefined } = {}) => {
  const image = await NativeImage.load(source.uri ?? source, maxWidth, maxHeight);
  // The copy is written only after the promise has resolved.
  setImmediate(() => diskCache.add(source));
  return image;
};

/** For tests: the limits given to the cache. Only iOS has the call. */
export const cacheConfig = {};

Image.configureCache = (config) => {
  if (Platform.OS !== 'ios') throw new TypeError('ImageModule.configureCache is not a function');
  Object.assign(cacheConfig, config);
};

Image.clearMemoryCache = async () => true;

Image.clearDiskCache = async () => diskCache.clear();
