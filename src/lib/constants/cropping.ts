import type { ICropRect } from '@/lib/types/diary/IPhoto';

export const WHOLE_PHOTO: ICropRect = { x: 0, y: 0, w: 1, h: 1 };

/** The frames on offer besides the photo's own shape. */
export const CROP_SHAPES = [
  { width: 1, height: 1 },
  { width: 4, height: 5 },
  { width: 9, height: 16 }
];

export const MAX_CROP_ZOOM = 5;
/** The cropper draws this much of a photo at most, so that it is sharp when zoomed: about 50 MB. */
export const MAX_AREA_PIXELS = 12_500_000;
