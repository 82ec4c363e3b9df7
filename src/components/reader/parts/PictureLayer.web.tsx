import type { ReactElement } from 'react';

import type { IPictureLayerProps } from './IPictureLayerProps';

// In a browser expo-image renders three times for each picture, and holds the frame to decode it.
const PictureLayer = ({ uri, testID, onError }: IPictureLayerProps): ReactElement => (
  <img
    alt=""
    src={uri}
    data-testid={testID}
    decoding="async"
    className="absolute h-full w-full object-contain"
    onError={onError}
  />
);

export default PictureLayer;
