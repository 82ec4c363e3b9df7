import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { IChrome } from '@/hooks/reader/chrome';
import type { ISize } from '@/utils/photoUtils';
import type { IPhotoFrame, TRange } from '@/utils/reader/zoomUtils';

/** What a gesture must know of a mounted page. */
export interface IPageFrame {
  /** Null on a writing page. */
  photo: IPhotoFrame | null;
  /** Below this lie the page's own controls. */
  bottom: number;
}

export interface ITouch {
  /** `spent` waits for the fingers to lift and does nothing. */
  action: 'none' | 'undecided' | 'page' | 'pan' | 'pull' | 'pinch' | 'spent';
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
  screen: SharedValue<ISize>;
  frames: SharedValue<Record<number, IPageFrame | undefined>>;
  /** The indexes that are loaded. */
  range: SharedValue<TRange>;
  /** The page that is, or is about to be, in view. */
  target: SharedValue<number>;
  /** Where the pages are just now, in pages. */
  offset: SharedValue<number>;
  zoomedIndex: SharedValue<number>;
  /** The scale that the zoom is heading for. */
  goal: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  touch: SharedValue<ITouch>;
  lastTap: SharedValue<{ time: number; x: number; y: number } | null>;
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

export const createPagerState = (chrome: IChrome, screen: ISize): IPagerState => ({
  chrome,
  screen: makeMutable(screen),
  frames: makeMutable({}),
  range: makeMutable<TRange>([0, 0]),
  target: makeMutable(0),
  offset: makeMutable(0),
  zoomedIndex: makeMutable(0),
  goal: makeMutable(1),
  scale: makeMutable(1),
  x: makeMutable(0),
  y: makeMutable(0),
  touch: makeMutable(NO_TOUCH),
  lastTap: makeMutable<{ time: number; x: number; y: number } | null>(null)
});

export const setPageFrame = (
  pager: IPagerState,
  index: number,
  frame: IPageFrame | undefined
): void => {
  'worklet';
  const frames = { ...pager.frames.get(), [index]: frame };
  if (!frame) delete frames[index];
  pager.frames.set(frames);
};

export const getPhotoInView = (pager: IPagerState): IPhotoFrame | null => {
  'worklet';
  return pager.frames.get()[pager.target.get()]?.photo ?? null;
};
