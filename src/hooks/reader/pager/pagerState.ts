import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { IChrome } from '@/hooks/reader/chrome';
import type { ITransition } from '@/hooks/reader/transition';
import type { IZoom, TRange } from '@/utils/motionUtils';
import { type IPhotoLayout, type IScreen, UNZOOMED } from '@/utils/reader/photoLayout';

/** What a gesture must know of a mounted page. */
export interface IPageFrame {
  photo?: IPhotoLayout;
  /** Where the page's own controls lie, such as its caption. They keep their taps and scrolls. */
  controls?: { x: number; y: number; height: number };
  /** How much of the foot of that is paper, whose edges still turn the page. */
  paperHeight?: number;
  /** The week's close, which is pulled down like a photo. */
  isCard?: boolean;
}

export interface ITouch {
  /**
   * `pan` and `panDown` move a zoomed photo, and only `pan` can carry on into a turn. `push` scrolls
   * a reader that is still opening. `ignored` is left to whatever lies under the finger.
   */
  action: 'none' | 'undecided' | 'page' | 'pan' | 'panDown' | 'pull' | 'push' | 'pinch' | 'ignored';
  startX: number;
  startY: number;
  startTime: number;
  /** The middle of the fingers, and how far apart they are. */
  x: number;
  y: number;
  span: number;
  fingers: number;
  time: number;
  speedX: number;
  speedY: number;
}

/** All that moves in the pager. Pages have whole-number indexes, which may be negative. */
export interface IPagerState {
  chrome: IChrome;
  transition: ITransition;
  screen: SharedValue<IScreen>;
  frames: SharedValue<Record<number, IPageFrame | undefined>>;
  /** The indexes that are loaded. */
  range: SharedValue<TRange>;
  /** The page that is, or is about to be, in view. */
  target: SharedValue<number>;
  /** Where the pages are just now, in pages. */
  offset: SharedValue<number>;
  zoomedIndex: SharedValue<number>;
  /** How much of the zoom applies. It falls to 0 as the photo returns to its place on the page. */
  zoomShare: SharedValue<number>;
  /** The scale that the zoom is heading for. */
  goal: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  touch: SharedValue<ITouch>;
  lastTap: SharedValue<{ time: number; x: number; y: number } | null>;
  /** Set once a page has been pulled down far enough to leave. */
  isDismissed: SharedValue<boolean>;
}

export const NO_TOUCH: ITouch = {
  action: 'none',
  startX: 0,
  startY: 0,
  startTime: 0,
  x: 0,
  y: 0,
  span: 0,
  fingers: 0,
  time: 0,
  speedX: 0,
  speedY: 0
};

export const createPagerState = (
  chrome: IChrome,
  transition: ITransition,
  zoom: IZoom = UNZOOMED
): IPagerState => ({
  chrome,
  transition,
  screen: makeMutable({ width: 1, height: 1, top: 0, bottom: 0, side: 0 }),
  frames: makeMutable({}),
  range: makeMutable<TRange>([0, 0]),
  target: makeMutable(0),
  offset: makeMutable(0),
  zoomedIndex: makeMutable(0),
  zoomShare: makeMutable(zoom.scale > 1 ? 1 : 0),
  goal: makeMutable(zoom.scale),
  scale: makeMutable(zoom.scale),
  x: makeMutable(zoom.x),
  y: makeMutable(zoom.y),
  touch: makeMutable(NO_TOUCH),
  lastTap: makeMutable<{ time: number; x: number; y: number } | null>(null),
  isDismissed: makeMutable(false)
});

/** Adds to what is known of a page, or forgets it. */
export const setPageFrame = (pager: IPagerState, index: number, part: IPageFrame | null): void => {
  'worklet';
  const frames = { ...pager.frames.get() };
  if (part) frames[index] = { ...frames[index], ...part };
  else delete frames[index];
  pager.frames.set(frames);
};

export const getFrameInView = (pager: IPagerState): IPageFrame => {
  'worklet';
  return pager.frames.get()[pager.target.get()] ?? {};
};

export const getPhotoInView = (pager: IPagerState): IPhotoLayout | null => {
  'worklet';
  return getFrameInView(pager).photo ?? null;
};
