import { atom } from 'jotai';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { createChrome } from '@/hooks/reader/chrome';
import { createPagerState, type IPagerState } from '@/hooks/reader/pager/pagerState';
import { createTransition } from '@/hooks/reader/transition';
import type { TRoutes } from '@/lib/types/TRoutes';

export interface ITouchedDay {
  target: TRoutes['Reader'];
  /** The picture that grows until the day has been read. Null opens without one. */
  fileUri: string | null;
  /** The key of the screen that it was touched on. */
  screen: string;
}

/** What the stage hands to one reader, so that a finger that is already moving loses nothing. */
export interface IOpening {
  id: number;
  pager: IPagerState;
  /** How far a finger on the stage has scrolled, in points. */
  pushed: SharedValue<number>;
  isReaderDrawn: SharedValue<boolean>;
  day?: ITouchedDay;
  /** Present from the tap on. Only its first call counts. */
  openReader?: () => void;
}

export const createOpening = (id: number): IOpening => ({
  id,
  pager: createPagerState(createChrome(), createTransition(0)),
  pushed: makeMutable(0),
  isReaderDrawn: makeMutable(false)
});

/** Null at first, so that launch does not pay for the stage. */
export const openingAtom = atom<IOpening | null>(null);

/** Empties a stage that has been used, for the next day. */
export const clearStageAtom = atom(null, (get, set) => {
  const opening = get(openingAtom);
  if (opening?.day) set(openingAtom, createOpening(opening.id + 1));
});
