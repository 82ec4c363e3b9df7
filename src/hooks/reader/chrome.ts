import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import { CHROME_FADE_MS } from '@/lib/constants/reader';

/** A thumbnail's middle, measured from the screen's, and the length of its side. */
export interface IThumbnailPlace {
  x: number;
  y: number;
  side: number;
}

/** Everything in the reader but the photo. It moves on the UI thread, without a render. */
export interface IChrome {
  isShown: SharedValue<boolean>;
  /** A screen reader cannot reach what is hidden, so for one nothing hides. */
  isPinned: SharedValue<boolean>;
  /** 1 is shown and 0 hidden. */
  presence: SharedValue<number>;
  /** How far a photo has been pulled down, in points. */
  pull: SharedValue<number>;
  /** 1 is open, and 0 is back in the thumbnail at `origin`. */
  entry: SharedValue<number>;
  origin: SharedValue<IThumbnailPlace | null>;
}

export const createChrome = (entry: number = 1): IChrome => ({
  isShown: makeMutable(true),
  isPinned: makeMutable(false),
  presence: makeMutable(1),
  pull: makeMutable(0),
  entry: makeMutable(entry),
  origin: makeMutable<IThumbnailPlace | null>(null)
});

export const showChrome = (chrome: IChrome, isShown: boolean): void => {
  'worklet';
  if (chrome.isShown.get() === isShown || (!isShown && chrome.isPinned.get())) return;
  chrome.isShown.set(isShown);
  chrome.presence.set(withTiming(isShown ? 1 : 0, { duration: CHROME_FADE_MS }));
};
