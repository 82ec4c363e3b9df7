import { useEffect } from 'react';
import { View } from 'react-native';

import { NativeImage } from '../support/nativeImage';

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

Image.loadAsync = (source, { maxWidth = undefined, maxHeight = undefined } = {}) => {
  diskCache.add(source);
  return NativeImage.load(source.uri ?? source, maxWidth, maxHeight);
};

Image.clearDiskCache = async () => diskCache.clear();
