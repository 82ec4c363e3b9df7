import { Easing, withDecay, withTiming } from 'react-native-reanimated';

import { showChrome } from '@/hooks/reader/chrome';
import { clampTo, getPanRanges, type IZoom, keepInFrame, zoomAround } from '@/utils/motionUtils';
import { type IPhotoLayout, type IScreen, UNZOOMED } from '@/utils/reader/photoLayout';
import { carryZoom, getMaxScale, getSafeFrame, mixZooms } from '@/utils/reader/zoomUtils';

import { getPhotoInView, type IPagerState, type ITouch, setPageFrame } from './pagerState';

const EASE = { duration: 220, easing: Easing.out(Easing.cubic) };
// A pinch may go a little past its limits, and springs back.
const LEAST_PINCH = 0.5;
const PINCH_SLACK = 1.2;
const BARELY_ZOOMED = 1.05;

const getZoom = (pager: IPagerState): IZoom => {
  'worklet';
  return { scale: pager.scale.get(), x: pager.x.get(), y: pager.y.get() };
};

const setZoom = (pager: IPagerState, { scale, x, y }: IZoom): void => {
  'worklet';
  pager.scale.set(scale);
  pager.x.set(x);
  pager.y.set(y);
};

export const isZoomed = (pager: IPagerState): boolean => {
  'worklet';
  return pager.goal.get() > 1;
};

export const resetZoom = (pager: IPagerState): void => {
  'worklet';
  pager.goal.set(1);
  pager.zoomShare.set(withTiming(0, EASE));
  showChrome(pager.chrome, true);
};

/** Starts a zoom from the size and place that the photo in view has now, so that it does not jump. */
export const claimZoom = (pager: IPagerState): void => {
  'worklet';
  const tuck = getPhotoInView(pager)?.tuck ?? UNZOOMED;
  const resting = mixZooms(UNZOOMED, tuck, pager.chrome.presence.get());
  const share = pager.zoomedIndex.get() === pager.target.get() ? pager.zoomShare.get() : 0;
  setZoom(pager, mixZooms(resting, getZoom(pager), share));
  pager.zoomedIndex.set(pager.target.get());
  pager.zoomShare.set(1);
};

/** Eases to a scale around a point of the screen, within the photo's limits and edges. */
export const settleZoom = (
  pager: IPagerState,
  wanted: number,
  pointX: number,
  pointY: number
): void => {
  'worklet';
  const photo = getPhotoInView(pager);
  const screen = pager.screen.get();
  if (!photo || wanted < BARELY_ZOOMED) return resetZoom(pager);
  const scale = Math.min(wanted, getMaxScale(photo));
  const [fromX, fromY] = [pointX - screen.width / 2, pointY - screen.height / 2];
  const { x, y } = keepInFrame(
    zoomAround(getZoom(pager), scale, fromX, fromY),
    photo,
    getSafeFrame(screen)
  );
  pager.goal.set(scale);
  pager.scale.set(withTiming(scale, EASE));
  pager.x.set(withTiming(x, EASE));
  pager.y.set(withTiming(y, EASE));
  showChrome(pager.chrome, false);
};

export const toggleZoom = (pager: IPagerState, x: number, y: number): void => {
  'worklet';
  const photo = getPhotoInView(pager);
  if (!photo) return;
  claimZoom(pager);
  settleZoom(pager, isZoomed(pager) ? 1 : photo.enlargement, x, y);
};

/** The photo follows the fingers, in size and in place. */
export const followPinch = (pager: IPagerState, from: ITouch, to: ITouch): void => {
  'worklet';
  const photo = getPhotoInView(pager);
  if (!photo) return;
  const screen = pager.screen.get();
  const wanted = pager.scale.get() * (from.span > 0 ? to.span / from.span : 1);
  const scale = clampTo(wanted, [LEAST_PINCH, getMaxScale(photo) * PINCH_SLACK]);
  const [fromX, fromY] = [from.x - screen.width / 2, from.y - screen.height / 2];
  const { x, y } = zoomAround(getZoom(pager), scale, fromX, fromY);
  setZoom(pager, { scale, x: x + to.x - from.x, y: y + to.y - from.y });
  if (scale > BARELY_ZOOMED) showChrome(pager.chrome, false);
};

/** Moves a zoomed photo within its edges, and returns what is left over of the sideways distance. */
export const panPhoto = (pager: IPagerState, byX: number, byY: number): number => {
  'worklet';
  const photo = getPhotoInView(pager);
  if (!photo) return byX;
  const ranges = getPanRanges(photo, getSafeFrame(pager.screen.get()), pager.goal.get());
  const wanted = pager.x.get() + byX;
  const x = clampTo(wanted, ranges.x);
  showChrome(pager.chrome, false);
  pager.x.set(x);
  pager.y.set(clampTo(pager.y.get() + byY, ranges.y));
  return wanted - x;
};

export const throwPhoto = (pager: IPagerState, speedX: number, speedY: number): void => {
  'worklet';
  const photo = getPhotoInView(pager);
  if (!photo) return;
  const ranges = getPanRanges(photo, getSafeFrame(pager.screen.get()), pager.goal.get());
  if (ranges.x[0] < ranges.x[1]) pager.x.set(withDecay({ velocity: speedX, clamp: ranges.x }));
  if (ranges.y[0] < ranges.y[1]) pager.y.set(withDecay({ velocity: speedY, clamp: ranges.y }));
};

/** Tells the pager where a page's photo lies. One that is zoomed keeps its place at a new size. */
export const placePhoto = (pager: IPagerState, index: number, photo: IPhotoLayout): void => {
  'worklet';
  const before = pager.frames.get()[index]?.photo;
  setPageFrame(pager, index, { photo });
  const isResized = before && before.width !== photo.width;
  if (!isResized || !isZoomed(pager) || pager.zoomedIndex.get() !== index) return;
  const zoom = carryZoom(getZoom(pager), before, photo, pager.screen.get());
  pager.goal.set(zoom.scale);
  setZoom(pager, zoom);
};

/** A phone that is rotated onto its side gives the photo all of its screen. */
export const resizePager = (pager: IPagerState, screen: IScreen): void => {
  'worklet';
  const [before, { width, height }] = [pager.screen.get(), screen];
  pager.screen.set(screen);
  const hasRotated = (before.width - before.height) * (width - height) < 0;
  if (hasRotated && !isZoomed(pager))
    showChrome(pager.chrome, width < height || !getPhotoInView(pager));
};
