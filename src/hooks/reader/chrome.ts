import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

import { CHROME_FADE_MS } from '@/lib/constants/reader';

/** The controls that hide to leave a page alone. They move on the UI thread, without a render. */
export interface IChrome {
  isShown: SharedValue<boolean>;
  /** A screen reader cannot reach what is hidden, so for one nothing hides. */
  isPinned: SharedValue<boolean>;
  /** 1 is shown and 0 hidden. */
  presence: SharedValue<number>;
}

export const createChrome = (): IChrome => ({
  isShown: makeMutable(true),
  isPinned: makeMutable(false),
  presence: makeMutable(1)
});

export const showChrome = (chrome: IChrome, isShown: boolean): void => {
  'worklet';
  if (chrome.isShown.get() === isShown || (!isShown && chrome.isPinned.get())) return;
  chrome.isShown.set(isShown);
  chrome.presence.set(withTiming(isShown ? 1 : 0, { duration: CHROME_FADE_MS }));
};
