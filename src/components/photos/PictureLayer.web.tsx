import type { ReactElement } from 'react';

import type { IPictureLayerProps } from './IPictureLayerProps';

const FITS = { contain: 'object-contain', cover: 'object-cover' };

// In a browser expo-image renders three times for each picture, and holds the frame to decode it.
const PictureLayer = ({ uri, fit, testID, onError }: IPictureLayerProps): ReactElement => (
  <img
    alt=""
    src={uri}
    data-testid={testID}
    decoding="async"
    draggable={false}
    className={`absolute h-full w-full ${FITS[fit]}`}
    onError={onError}
  />
);

export default PictureLayer;
