import { measurePicture } from '@/device/jpeg/measurePicture.web';
import { photoWorker } from '@/device/photoWorker/photoWorker.web';
import { PHOTO_QUALITY } from '@/lib/constants/cropping';
import { MAX_PHOTO_EDGE } from '@/lib/constants/limits';

import type { IPhotoCropper } from './IPhotoCropper';

export const photoCropper: IPhotoCropper = {
  getShape: measurePicture,

  crop: async (uri, _shape, rect) => {
    const { blob, width, height } = await photoWorker.createJpegBlob(
      await (await fetch(uri)).blob(),
      {
        rect,
        edge: MAX_PHOTO_EDGE,
        quality: PHOTO_QUALITY
      }
    );
    return { uri: URL.createObjectURL(blob), width, height };
  }
};
