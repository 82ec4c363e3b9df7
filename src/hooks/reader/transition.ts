import { Easing, makeMutable, type SharedValue } from 'react-native-reanimated';

import type { IThumbnailPlace } from './opening/thumbnails';

/** How the reader grows from a thumbnail, is pulled down, and shrinks back into one. */
export interface ITransition {
  /** 0 is inside the thumbnail at `origin`, and 1 is fully open. */
  growth: SharedValue<number>;
  origin: SharedValue<IThumbnailPlace | null>;
  /** How far the page has been pulled down, in points. */
  pull: SharedValue<number>;
}

export const GROWTH = { duration: 220, easing: Easing.out(Easing.cubic) };

export const createTransition = (growth: number = 1): ITransition => ({
  growth: makeMutable(growth),
  origin: makeMutable<IThumbnailPlace | null>(null),
  pull: makeMutable(0)
});
