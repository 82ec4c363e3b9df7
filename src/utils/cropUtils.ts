import { clamp } from 'es-toolkit/math';

import { MAX_AREA_PIXELS, MAX_CROP_ZOOM } from '@/lib/constants/cropping';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

import { clampTo, type IZoom, keepInFrame, zoomAround } from './motionUtils';
import type { ISize } from './photoUtils';

// Lengths here are in widths of the frame, so that a crop holds when the screen's layout changes.

/** How a photo lies under the frame. At rest it is centred and just covers it. */
export interface ICrop {
  /** Null is the photo's own shape. */
  frameShape: ISize | null;
  zoom: IZoom;
}

export interface ICropLayout {
  picture: ISize;
  frame: ISize;
}

export const UNCROPPED: ICrop = { frameShape: null, zoom: { scale: 1, x: 0, y: 0 } };

export const getCropLayout = (shape: ISize, frameShape: ISize | null): ICropLayout => {
  const { width, height } = frameShape ?? shape;
  const frame = { width: 1, height: height / width };
  const scale = Math.max(frame.width / shape.width, frame.height / shape.height);
  return { frame, picture: { width: shape.width * scale, height: shape.height * scale } };
};

/** Moves the picture as far as it can go with the frame still covered. */
export const moveCrop = (zoom: IZoom, x: number, y: number, layout: ICropLayout): IZoom => {
  'worklet';
  const moved = { scale: zoom.scale, x: zoom.x + x, y: zoom.y + y };
  return keepInFrame(moved, layout.picture, layout.frame);
};

/** Zooms around a point that is measured from the middle of the frame. */
export const zoomCrop = (
  zoom: IZoom,
  factor: number,
  { x, y }: { x: number; y: number },
  layout: ICropLayout
): IZoom => {
  'worklet';
  const scale = clampTo(zoom.scale * factor, [1, MAX_CROP_ZOOM]);
  return keepInFrame(zoomAround(zoom, scale, x, y), layout.picture, layout.frame);
};

/** The part of a photo that the frame shows. */
export const getCropRect = (shape: ISize, { frameShape, zoom }: ICrop): ICropRect => {
  const { picture, frame } = getCropLayout(shape, frameShape);
  const getSpan = (side: keyof ISize, shift: number): [start: number, length: number] => {
    const whole = picture[side] * zoom.scale;
    // Rounding must not turn a whole side into a hair more or less than 1.
    const length = Number((frame[side] / whole).toPrecision(9));
    return [clamp((1 - length) / 2 - shift / whole, 0, 1 - length), length];
  };
  const [x, w] = getSpan('width', zoom.x);
  const [y, h] = getSpan('height', zoom.y);
  return { x, y, w, h };
};

/**
 * How many times its resting size, in points, to lay a picture out before scaling it back down.
 * A phone decodes only the pixels that the layout needs, and zooming would stretch those.
 */
export const getOversize = ({ width, height }: ISize, pixelRatio: number): number =>
  clamp(Math.sqrt(MAX_AREA_PIXELS / (width * height)) / pixelRatio, 1, MAX_CROP_ZOOM);
