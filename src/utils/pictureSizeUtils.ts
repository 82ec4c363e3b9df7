import { clamp } from 'es-toolkit/math';

import { type ISizeRule, MAX_DECODED_PIXELS } from '@/lib/constants/limits';
import type { ICropRect } from '@/lib/types/diary/IPhoto';

import type { ISize } from './photoUtils';

/** The scale that the rule asks of a shape, which is over 1 for a small picture. */
const getRuleScale = ({ width, height }: ISize, rule: ISizeRule): number => {
  const long = Math.max(width, height);
  const legible = Math.max(rule.longEdge / long, rule.shortEdge / Math.min(width, height));
  return Math.min(legible, rule.maxEdge / long, Math.sqrt(rule.maxPixels / (width * height)));
};

/** The size at which a picture is kept: in whole pixels, and never enlarged. */
export const getReducedSize = (size: ISize, rule: ISizeRule): ISize => {
  const scale = Math.min(1, getRuleScale(size, rule));
  const toPixels = (round: (length: number) => number): ISize => ({
    width: Math.max(1, round(size.width * scale)),
    height: Math.max(1, round(size.height * scale))
  });
  const nearest = toPixels(Math.round);
  return nearest.width * nearest.height > rule.maxPixels ? toPixels(Math.floor) : nearest;
};

/** Whether the rule keeps this shape longer than its usual edge, for the sake of its short one. */
export const isLongShape = ({ width, height }: ISize, rule: ISizeRule): boolean =>
  Math.max(width, height) * rule.shortEdge > Math.min(width, height) * rule.longEdge;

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

/**
 * The long edge at which to decode a picture, so that its crop is sharp and memory is bounded.
 * `shape` is of a reduced copy, whose short side may be a pixel off.
 */
export const getDecodeEdge = (shape: ISize, { w, h }: ICropRect, rule: ISizeRule): number => {
  const long = Math.max(shape.width, shape.height);
  const getLeast = (side: number): number => (side === long ? side : Math.max(0.5, side - 1));
  const crop = { width: w * getLeast(shape.width), height: h * getLeast(shape.height) };
  const affordable = Math.sqrt(MAX_DECODED_PIXELS / (shape.width * shape.height));
  return Math.round(long * Math.min(getRuleScale(crop, rule), affordable));
};
