import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import { CHROME_FADE_MS } from '@/lib/constants/reader';

/** Everything in the reader but the photo. It moves on the UI thread, without a render. */
export interface IChrome {
  isShown: SharedValue<boolean>;
  /** 1 is shown and 0 hidden. */
  presence: SharedValue<number>;
  /** How far a photo has been pulled down, in points. */
  pull: SharedValue<number>;
}

export const createChrome = (): IChrome => ({
  isShown: makeMutable(true),
  presence: makeMutable(1),
  pull: makeMutable(0)
});

export const showChrome = (chrome: IChrome, isShown: boolean): void => {
  'worklet';
  if (chrome.isShown.get() === isShown) return;
  chrome.isShown.set(isShown);
  chrome.presence.set(withTiming(isShown ? 1 : 0, { duration: CHROME_FADE_MS }));
};

export const getChromeOpacity = ({ presence, pull }: IChrome): number => {
  'worklet';
  return presence.get() * Math.max(0, 1 - pull.get() / 80);
};
