import type { ISize } from '@/utils/photoUtils';

/** A photo as it lies unzoomed: its size, and the height of its centre on the screen. */
export interface IPhotoFrame extends ISize {
  centerY: number;
}

export interface IZoom {
  scale: number;
  x: number;
  y: number;
}

export type TRange = [low: number, high: number];

export const clampTo = (value: number, [low, high]: TRange): number => {
  'worklet';
  return Math.min(high, Math.max(low, value));
};

/** How far a zoomed photo may move each way before an edge of it would leave an edge of the screen. */
export const getPanRanges = (
  photo: IPhotoFrame,
  screen: ISize,
  scale: number
): { x: TRange; y: TRange } => {
  'worklet';
  const spare = Math.max(0, (photo.width * scale - screen.width) / 2);
  const topAligned = (photo.height * scale) / 2 - photo.centerY;
  const bottomAligned = screen.height - photo.centerY - (photo.height * scale) / 2;
  const resting = clampTo(0, [topAligned, bottomAligned]);
  return {
    x: [-spare, spare],
    y: topAligned > bottomAligned ? [bottomAligned, topAligned] : [resting, resting]
  };
};

/** Enough for a tall screenshot to fill the width, and for a panorama to fill half the height. */
export const getDoubleTapScale = (photo: IPhotoFrame, screen: ISize): number => {
  'worklet';
  return Math.max(2.5, screen.width / photo.width, screen.height / 2 / photo.height);
};

export const getMaxScale = (photo: IPhotoFrame, screen: ISize): number => {
  'worklet';
  return getDoubleTapScale(photo, screen) * 2.4;
};

/** Scales so that what lies under a point, measured from the photo's resting centre, stays there. */
export const zoomAround = (zoom: IZoom, scale: number, x: number, y: number): IZoom => {
  'worklet';
  const growth = scale / zoom.scale;
  return { scale, x: x - growth * (x - zoom.x), y: y - growth * (y - zoom.y) };
};
