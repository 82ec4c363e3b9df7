import { startTransition, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import useColumnWidth from '@/hooks/useColumnWidth';
import type { IReadingPosition } from '@/lib/types/IReadingPosition';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { getWeekId } from '@/utils/dateUtils';
import { findPage, getPagesInReach, widenOverKept } from '@/utils/reader/pageUtils';

import useAfterRest from './useAfterRest';

interface IDrawnPages {
  drawn: IReaderPage[];
  /** Call on every scroll, with the page being read and the way that the diarist is heading. */
  follow: (page: IReaderPage, isOnwards: boolean) => void;
}

// In screens, on each side of the page being read.
const FIRST_REACH = 1;
const URGENT_REACH = 3;
const LEAST_REACH = 4;
const MOST_REACH = 14;

/**
 * The stretch of pages that is drawn. While the diarist reads, it grows a page at a time in the
 * direction of travel, so that the next fling has nothing left to draw.
 */
const useDrawnPages = (pages: IReaderPage[], start: IReadingPosition): IDrawnPages => {
  const width = useColumnWidth();
  const { height } = useWindowDimensions();
  const afterRest = useAfterRest();
  const [{ center, kept }, setStretch] = useState({
    center: { date: start.date, block: start.block },
    kept: [] as IReaderPage[]
  });
  const latest = useRef({ center, isOnwards: true });
  const isFirstDraw = useDeferredValue(false, true);

  const getReach = (place: number, screens: number): [number, number] =>
    getPagesInReach(pages, place, width, height * screens);

  const place = findPage(pages, center);
  const [first, last] = widenOverKept(
    pages,
    getReach(place, isFirstDraw ? FIRST_REACH : LEAST_REACH),
    getReach(place, MOST_REACH),
    kept
  );
  const from = isFirstDraw && start.fraction >= 0 ? place : first;
  const drawn = place < 0 ? [] : pages.slice(from, last + 1);

  /** Moves the stretch to the page being read, unless it is there and has nothing to add. */
  const catchUp = (added: IReaderPage[]): void => {
    const next = { center: latest.current.center, kept: [...drawn, ...added] };
    if (added.length > 0 || findPage(pages, next.center) !== place)
      startTransition(() => setStretch(next));
  };

  const grow = useLatestCallback((): void => {
    const [least, most] = getReach(findPage(pages, latest.current.center), MOST_REACH);
    const next = latest.current.isOnwards ? last + 1 : first - 1;
    catchUp(next >= least && next <= most ? pages.slice(next, next + 1) : []);
  });

  useEffect(() => afterRest(grow), [afterRest, grow, pages, first, last]);

  const follow: IDrawnPages['follow'] = ({ day: { date }, block }, isOnwards) => {
    latest.current = { center: { date, block }, isOnwards };
    const [least, most] = getReach(findPage(pages, { date, block }), URGENT_REACH);
    // The pages that are loaded follow the week, and would leave an older centre behind.
    const isNewWeek = getWeekId(date) !== getWeekId(center.date);
    if (isNewWeek || least < first || most > last) catchUp([]);
    afterRest(grow);
  };

  return { drawn, follow };
};

export default useDrawnPages;
