import { type IZoom, keepInFrame } from '@/utils/motionUtils';
import type { ISize } from '@/utils/photoUtils';

import type { IPhotoLayout, IScreen } from './photoLayout';

export const getMaxScale = (photo: IPhotoLayout): number => {
  'worklet';
  return photo.enlargement * 2.4;
};

/** A zoomed photo's edges can be dragged this far in, clear of the system's bars and the notch. */
export const getSafeFrame = ({ width, height, top, bottom, side }: IScreen): ISize => {
  'worklet';
  return { width: width - 2 * side, height: height - 2 * Math.max(top, bottom) };
};

/** Enlarges a long picture around a part of it, from 0 at its top or left to 1 at its end. */
export const getZoomAt = (photo: IPhotoLayout, screen: IScreen, at: number): IZoom => {
  const { width, height, enlargement: scale } = photo;
  const shift = (0.5 - at) * Math.max(width, height) * scale;
  const [x, y] = width > height ? [shift, 0] : [0, shift];
  return keepInFrame({ scale, x, y }, photo, getSafeFrame(screen));
};

/** Keeps the same part of a photo in the middle of a screen that has changed size. */
export const carryZoom = (
  zoom: IZoom,
  before: IPhotoLayout,
  after: IPhotoLayout,
  screen: IScreen
): IZoom => {
  'worklet';
  const scale = Math.max(1.1, (zoom.scale * after.enlargement) / before.enlargement);
  const growth = (after.width * scale) / (before.width * zoom.scale);
  return keepInFrame(
    { scale, x: zoom.x * growth, y: zoom.y * growth },
    after,
    getSafeFrame(screen)
  );
};

export const mixZooms = (from: IZoom, to: IZoom, share: number): IZoom => {
  'worklet';
  return {
    scale: from.scale + (to.scale - from.scale) * share,
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share
  };
};
