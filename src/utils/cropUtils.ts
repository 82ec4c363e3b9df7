import { MAX_CROP_ZOOM, MAX_DECODED_PIXELS } from '@/lib/constants/cropping';
import { MAX_PHOTO_EDGE } from '@/lib/constants/limits';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

import { getFittedSize, type ISize } from './photoUtils';

/** How a photo lies under the crop frame. At rest it is centred and just covers the frame. */
export interface ICropView {
  scale: number;
  translateX: number;
  translateY: number;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** What the frame shows. A photo caught while it springs back counts as where it will settle. */
export const getCropRect = (shape: ISize, frame: ISize, view: ICropView): ICropRect => {
  const widest = getFittedSize(frame, shape);
  const scale = clamp(view.scale, 1, MAX_CROP_ZOOM);
  const getSpan = (share: number, shift: number): [start: number, length: number] => {
    // Rounding must not turn a whole side into 0.9999999 or 1.0000001 of it.
    const length = Number((share / scale).toFixed(6));
    return [clamp((1 - length) / 2 - shift * length, 0, 1 - length), length];
  };
  const [x, w] = getSpan(widest.width / shape.width, view.translateX / frame.width);
  const [y, h] = getSpan(widest.height / shape.height, view.translateY / frame.height);
  return { x, y, w, h };
};

/** Whole pixels inside the image, and at least one: Android throws at anything else. */
export const getPixelRect = (
  { x, y, w, h }: ICropRect,
  image: ISize
): ISize & { originX: number; originY: number } => {
  const width = clamp(Math.round(w * image.width), 1, image.width);
  const height = clamp(Math.round(h * image.height), 1, image.height);
  return {
    originX: clamp(Math.round(x * image.width), 0, image.width - width),
    originY: clamp(Math.round(y * image.height), 0, image.height - height),
    width,
    height
  };
};

/** The long edge at which to decode a photo, so that its crop is sharp and memory is bounded. */
export const getDecodeEdge = ({ width, height }: ISize, { w, h }: ICropRect): number => {
  const sharpEnough = MAX_PHOTO_EDGE / Math.max(w * width, h * height);
  const affordable = Math.sqrt(MAX_DECODED_PIXELS / (width * height));
  return Math.ceil(Math.max(width, height) * Math.min(sharpEnough, affordable));
};
