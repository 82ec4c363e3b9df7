import type { ICropRect } from '@/lib/types/diary/IPhoto';

export const WHOLE_PHOTO: ICropRect = { x: 0, y: 0, w: 1, h: 1 };

/** The frames on offer besides the photo's own shape. */
export const CROP_SHAPES = [
  { width: 1, height: 1 },
  { width: 4, height: 5 },
  { width: 9, height: 16 }
];

export const MAX_CROP_ZOOM = 5;
export const PHOTO_QUALITY = 0.88;
/** A phone decodes no more than this for a crop: about 100 MB. */
export const MAX_DECODED_PIXELS = 25_000_000;
