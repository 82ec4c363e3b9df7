import { atom } from 'jotai';
import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { createChrome, type IThumbnailPlace } from '@/hooks/reader/chrome';
import { createPagerState, type IPagerState } from '@/hooks/reader/pager/pagerState';
import type { TRoutes } from '@/lib/types/TRoutes';

/** A stage that waits unseen, takes the picture of whichever day is touched, and opens one reader. */
export interface IOpening {
  id: number;
  /** The stage and the reader move the same pager, so a swipe begun on one carries on in the other. */
  pager: IPagerState;
  phase: 'waiting' | 'tapped' | 'drawn';
  target?: TRoutes['Reader'];
  /** The key of the screen that it opens from. */
  screen?: string;
  /** Set by the tap. Only its first call counts. */
  openReader?: () => void;
}

export const GROWTH = { duration: 220, easing: Easing.out(Easing.cubic) };

const createOpening = (id: number): IOpening => ({
  id,
  pager: createPagerState(createChrome(0)),
  phase: 'waiting'
});

/** Null at first, so that launch does not pay for it. */
export const openingAtom = atom<IOpening | null>(null);

export const readyStageAtom = atom(null, (get, set, aim?: Pick<IOpening, 'target' | 'screen'>) => {
  const opening = get(openingAtom) ?? createOpening(0);
  if (opening.phase === 'waiting') set(openingAtom, { ...opening, ...aim });
});

/** Replaces a stage that has been touched, or only the one with this id. */
export const clearStageAtom = atom(null, (get, set, id?: number) => {
  const opening = get(openingAtom);
  if (opening?.target && (id ?? opening.id) === opening.id)
    set(openingAtom, createOpening(opening.id + 1));
});

/** Every mounted thumbnail that leads to the reader. */
export const thumbnails = new Set<{ screen: string; date: string; ref: RefObject<View | null> }>();

/** Null unless it is in view. */
export const measureThumbnail = (view: View | null): IThumbnailPlace | null => {
  const box = view?.getBoundingClientRect();
  if (!box?.width) return null;
  const { width, height } = Dimensions.get('window');
  const [x, y] = [box.left + (box.width - width) / 2, box.top + (box.height - height) / 2];
  const isInView = Math.abs(x) < width / 2 && Math.abs(y) < height / 2;
  return isInView ? { x, y, side: Math.sqrt(box.width * box.height) } : null;
};

export const findThumbnail = (screen: string | undefined, date: string): IThumbnailPlace | null =>
  [...thumbnails]
    .filter((thumbnail) => thumbnail.screen === screen && thumbnail.date === date)
    .map(({ ref }) => measureThumbnail(ref.current))
    .find(Boolean) ?? null;
