import { WHOLE_PHOTO } from '@/lib/constants/cropping';
import { type ISizeRule, PHOTO_SIZE, THUMBNAIL_SIZE } from '@/lib/constants/limits';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

/** How to make an upright JPEG from a picture. It carries none of the picture's metadata. */
export interface IJpegRecipe {
  rect: ICropRect;
  size: ISizeRule;
  quality: number;
}

export const THUMBNAIL: IJpegRecipe = { rect: WHOLE_PHOTO, size: THUMBNAIL_SIZE, quality: 0.75 };

export const getPhotoRecipe = (rect: ICropRect): IJpegRecipe => ({
  rect,
  size: PHOTO_SIZE,
  quality: 0.88
});
