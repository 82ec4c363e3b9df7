import { createJpeg } from '@/device/jpeg/createJpeg';
import { decodePicture } from '@/device/jpeg/decodePicture';
import { PHOTO_QUALITY } from '@/lib/constants/cropping';
import { MAX_PHOTO_EDGE } from '@/lib/constants/limits';
import { getDecodeEdge } from '@/utils/cropUtils';

import type { IPhotoCropper } from './IPhotoCropper';

// Enough to give the proportions to a thousandth.
const MEASURING_EDGE = 1200;

export const photoCropper: IPhotoCropper = {
  getShape: async (uri) => {
    const image = await decodePicture(uri, MEASURING_EDGE);
    const { width, height } = image;
    image.release();
    return { width, height };
  },

  crop: (uri, shape, rect) =>
    createJpeg(
      uri,
      { rect, edge: MAX_PHOTO_EDGE, quality: PHOTO_QUALITY },
      getDecodeEdge(shape, rect)
    )
};
