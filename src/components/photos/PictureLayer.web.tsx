import { noop } from 'es-toolkit/function';
import type { ReactElement } from 'react';

import type { IPictureLayerProps } from './IPictureLayerProps';

const FITS = { contain: 'object-contain', cover: 'object-cover' };

// In a browser expo-image renders three times for each picture, and holds the frame to decode it.
const PictureLayer = ({
  uri,
  fit,
  testID,
  onDisplay,
  onError
}: IPictureLayerProps): ReactElement => (
  <img
    // A failure reaches `onError` too.
    ref={onDisplay && ((image) => void image?.decode().then(onDisplay, noop))}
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
