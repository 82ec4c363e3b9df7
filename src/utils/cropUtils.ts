import { MAX_CROP_ZOOM, MAX_DECODED_PIXELS } from '@/lib/constants/cropping';
import { MAX_PHOTO_EDGE } from '@/lib/constants/limits';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

import type { ISize } from './photoUtils';

/** How a photo lies under the crop frame. At rest it is centred and just covers the frame. */
interface ICropView {
  scale: number;
  translateX: number;
  translateY: number;
}

/** Measured from the middle of the frame. */
interface IPoint {
  x: number;
  y: number;
}

export const AT_REST: ICropView = { scale: 1, translateX: 0, translateY: 0 };

const clamp = (value: number, low: number, high: number): number => {
  'worklet';
  return Math.min(high, Math.max(low, value));
};

/** The size of a photo at rest under a frame. */
export const getCoveringSize = (shape: ISize, frame: ISize): ISize => {
  const scale = Math.max(frame.width / shape.width, frame.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
};

/** Moves the picture as far as it can go with the frame still covered. */
export const moveView = (view: ICropView, by: IPoint, picture: ISize, frame: ISize): ICropView => {
  'worklet';
  const slackX = Math.max(0, picture.width * view.scale - frame.width) / 2;
  const slackY = Math.max(0, picture.height * view.scale - frame.height) / 2;
  return {
    scale: view.scale,
    translateX: clamp(view.translateX + by.x, -slackX, slackX),
    translateY: clamp(view.translateY + by.y, -slackY, slackY)
  };
};

/** Zooms so that what lies under `focus` stays there. */
export const zoomView = (
  view: ICropView,
  factor: number,
  focus: IPoint,
  picture: ISize,
  frame: ISize
): ICropView => {
  'worklet';
  const scale = clamp(view.scale * factor, 1, MAX_CROP_ZOOM);
  const growth = scale / view.scale - 1;
  const by = { x: (view.translateX - focus.x) * growth, y: (view.translateY - focus.y) * growth };
  return moveView({ ...view, scale }, by, picture, frame);
};

/** The part of the picture that the frame shows. */
export const getCropRect = (view: ICropView, picture: ISize, frame: ISize): ICropRect => {
  const getSpan = (side: keyof ISize, shift: number): [start: number, length: number] => {
    const whole = picture[side] * view.scale;
    // Rounding must not turn a whole side into a hair more or less than 1.
    const length = Number((frame[side] / whole).toPrecision(9));
    return [clamp((1 - length) / 2 - shift / whole, 0, 1 - length), length];
  };
  const [x, w] = getSpan('width', view.translateX);
  const [y, h] = getSpan('height', view.translateY);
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
