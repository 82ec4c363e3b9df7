import { Easing, withTiming } from 'react-native-reanimated';

import { clampTo } from '@/utils/motionUtils';

import type { IPagerState } from './pagerState';
import { isZoomed, resetZoom } from './zoomMotion';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
// Past either end of the diary the page gives only a little.
const END_RESISTANCE = 0.3;

/** Heads for a page. One that is not a neighbour is shown at once, since those between are not drawn. */
export const turnTo = (pager: IPagerState, wanted: number): void => {
  'worklet';
  const index = clampTo(wanted, pager.range.get());
  const distance = Math.abs(index - pager.target.get());
  if (distance > 0 && isZoomed(pager)) resetZoom(pager);
  pager.target.set(index);
  if (pager.offset.get() !== index)
    pager.offset.set(distance > 2 ? index : withTiming(index, GLIDE));
};

export const turnBy = (pager: IPagerState, step: number): void => {
  'worklet';
  turnTo(pager, pager.target.get() + step);
};

export const dragPages = (pager: IPagerState, points: number): void => {
  'worklet';
  const offset = pager.offset.get();
  const step = -points / pager.screen.get().width;
  const isPastEnd = clampTo(offset + step, pager.range.get()) !== offset + step;
  pager.offset.set(offset + step * (isPastEnd ? END_RESISTANCE : 1));
};

/** How far the page in view has been dragged to the right, in points. */
export const getPageShift = (pager: IPagerState): number => {
  'worklet';
  return (pager.target.get() - pager.offset.get()) * pager.screen.get().width;
};
