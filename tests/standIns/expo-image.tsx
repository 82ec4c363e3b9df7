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

Image.loadAsync = (source, { maxWidth = undefined, maxHeight = undefined } = {}) =>
  NativeImage.load(source.uri ?? source, maxWidth, maxHeight);
