import { measurePicture } from '@/device/jpeg/measurePicture.web';
import { getPhotoRecipe } from '@/device/jpeg/recipes';
import { photoWorker } from '@/device/photoWorker/photoWorker.web';

import type { IPhotoCropper } from './photoCropper';

export const photoCropper: IPhotoCropper = {
  getShape: measurePicture,

  crop: async (uri, _shape, rect) => {
    const picture = await (await fetch(uri)).blob();
    const { blob, ...size } = await photoWorker.createJpegBlob(picture, getPhotoRecipe(rect));
    return { uri: URL.createObjectURL(blob), ...size };
  }
};
