import { createJpeg, decodePicture } from '@/device/jpeg/createJpeg';
import { getPhotoRecipe } from '@/device/jpeg/recipes';
import type { ICropRect } from '@/lib/types/diary/IPhoto';
import type { ISize } from '@/utils/photoUtils';

export interface IPhotoCropper {
  /** The proportions of the upright picture. Fails if it cannot be decoded. */
  getShape: (uri: string) => Promise<ISize>;
  /** A temporary upright JPEG of that part, at the size that the diary keeps. */
  crop: (uri: string, shape: ISize, rect: ICropRect) => Promise<ISize & { uri: string }>;
}

// Enough to give an ordinary photo's proportions to a thousandth.
const MEASURING_EDGE = 1200;

export const photoCropper: IPhotoCropper = {
  getShape: async (uri) => {
    const image = await decodePicture(uri, MEASURING_EDGE);
    const { width, height } = image;
    image.release();
    return { width, height };
  },

  crop: (uri, shape, rect) => createJpeg(uri, getPhotoRecipe(rect), shape)
};
