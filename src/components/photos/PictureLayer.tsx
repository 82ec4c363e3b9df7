import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { IPictureLayerProps } from './IPictureLayerProps';

// The cache has no limit on iOS until it is given one. Android's has its own, and no such call.
if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: 128_000_000 });

const PictureLayer = ({
  uri,
  fit,
  hasAllPixels = false,
  testID,
  onDisplay,
  onError
}: IPictureLayerProps): ReactElement => (
  <Image
    source={{ uri }}
    contentFit={fit}
    cachePolicy="memory"
    allowDownscaling={!hasAllPixels}
    // Else iOS decodes every pixel and resamples on the main thread. It fits, so it cannot cover.
    enforceEarlyResizing={fit === 'contain' && !hasAllPixels}
    testID={testID}
    style={StyleSheet.absoluteFill}
    onDisplay={onDisplay}
    onError={onError}
  />
);

export default PictureLayer;
