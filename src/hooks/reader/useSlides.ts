import type { ExtractAtomValue } from 'jotai';
import { startTransition, useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { dateAtom, slidesAtom, turnAtom } from '@/atoms/readerAtoms';
import { useReaderStore, useReaderValue } from '@/providers/ReaderContext';
import { formatDay } from '@/utils/formatUtils';
import { getPageName } from '@/utils/reader/pageNames';

import type { IPagerState } from './pager/pagerState';

type TSlides = Pick<ExtractAtomValue<typeof slidesAtom>, 'slides' | 'current'>;

/** Moves the reader's position at each turn of the pager, and returns the pages to draw around it. */
const useSlides = ({ target, range }: IPagerState): TSlides => {
  const store = useReaderStore();
  const { slides, current, first, last } = useReaderValue(slidesAtom);

  useLayoutEffect(() => range.set([first, last]), [range, first, last]);

  const handleTurn = useLatestCallback((index: number): void =>
    // The page is gliding already, and drawing the next must not hold it up.
    startTransition(() => {
      const before = store.get(dateAtom);
      const page = store.set(turnAtom, index);
      if (!page) return;
      const day = page.day.date === before ? '' : `${formatDay(page.day.date)}. `;
      AccessibilityInfo.announceForAccessibility(day + getPageName(page));
    })
  );

  useAnimatedReaction(
    () => target.get(),
    (index) => scheduleOnRN(handleTurn, index)
  );

  return { slides, current };
};

export default useSlides;
