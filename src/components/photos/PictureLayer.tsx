import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IPictureLayerProps } from './IPictureLayerProps';

const PictureLayer = ({
  uri,
  fit,
  hasAllPixels = false,
  ...rest
}: IPictureLayerProps): ReactElement => (
  <Image
    source={{ uri }}
    contentFit={fit}
    cachePolicy="memory"
    allowDownscaling={!hasAllPixels}
    style={StyleSheet.absoluteFill}
    {...rest}
  />
);

export default PictureLayer;
