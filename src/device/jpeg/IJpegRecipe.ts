import { WHOLE_PHOTO } from '@/lib/constants/cropping';
import { THUMBNAIL_EDGE, THUMBNAIL_QUALITY } from '@/lib/constants/limits';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

/** How to make an upright JPEG from a picture. It carries none of the picture's metadata. */
export interface IJpegRecipe {
  rect: ICropRect;
  /** The most that its long edge may be. */
  edge: number;
  quality: number;
}

export const THUMBNAIL: IJpegRecipe = {
  rect: WHOLE_PHOTO,
  edge: THUMBNAIL_EDGE,
  quality: THUMBNAIL_QUALITY
};
