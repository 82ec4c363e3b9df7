import { atom } from 'jotai';
import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import type { IThumbnailPlace } from '@/hooks/reader/chrome';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import type { TRoutes } from '@/lib/types/TRoutes';

/** A reader on its way, from the finger's touch until the stage has given way to it. */
export interface IOpening {
  id: number;
  target: TRoutes['Reader'];
  /** The key of the screen that it opens from. */
  screen: string;
  /** The stage and the reader move the same pager, so a swipe begun on one carries on in the other. */
  pager: IPagerState;
  phase: 'touched' | 'tapped' | 'drawn';
}

export const openingAtom = atom<IOpening | null>(null);

export const GROWTH = { duration: 220, easing: Easing.out(Easing.cubic) };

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
