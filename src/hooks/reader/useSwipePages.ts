import {
  startTransition,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { IReaderModeProps, TReportPosition } from '@/lib/types/reader/IReaderModeProps';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { formatDay } from '@/utils/formatUtils';
import { findPage, getPageName } from '@/utils/reader/pageUtils';
import { getPageStart } from '@/utils/reader/positionUtils';

import type { IPagerState } from './pager/pagerState';

interface ISwipePages {
  /** The page in view, and its index. */
  current: { page: IReaderPage | undefined; index: number };
  /** Passes on a move within a writing page, unless that page has been left. */
  handleMove: TReportPosition;
  mounted: { page: IReaderPage; index: number }[];
}

// Two, so that the next day's first photo is ready from behind the writing page.
const NEIGHBOURS = 2;

/** Ties the pager's indexes to the diary's pages. An index keeps its page while the window moves. */
const useSwipePages = (
  { pages, start, onMove }: IReaderModeProps,
  pager: IPagerState
): ISwipePages => {
  const [{ index, position }, setCurrent] = useState({ index: 0, position: start });
  const turnedTo = useRef({
    index: 0,
    date: start.date,
    isWriting: !pages[findPage(pages, start)]?.photo
  });
  // The page that was asked for is drawn first, then the controls and the pages a swipe away.
  const firstReach = useDeferredValue(1, 0);
  const [isWhole, setIsWhole] = useState(false);
  const reach = isWhole ? NEIGHBOURS : firstReach;

  useEffect(() => {
    if (firstReach > 0) startTransition(() => setIsWhole(true));
  }, [firstReach]);

  const place = findPage(pages, position);
  const firstIndex = index - place;
  const target = pager.target;

  useLayoutEffect(() => {
    if (place >= 0) pager.range.set([firstIndex, firstIndex + pages.length - 1]);
  }, [pager, place, firstIndex, pages.length]);

  const handleTurn = useLatestCallback((turned: number): void => {
    const page = pages[turned - firstIndex];
    const last = turnedTo.current;
    if (!page || place < 0 || turned === last.index) return;
    const { date } = page.day;
    const next = getPageStart(date, page.block);
    turnedTo.current = { index: turned, date, isWriting: !page.photo };
    onMove(next, false);
    startTransition(() => setCurrent({ index: turned, position: next }));
    AccessibilityInfo.announceForAccessibility(
      date === last.date ? getPageName(page) : `${formatDay(date)}. ${getPageName(page)}`
    );
  });

  const handleMove = useLatestCallback<TReportPosition>((moved, isEndInView) => {
    const { date, isWriting } = turnedTo.current;
    if (isWriting && date === moved.date) onMove(moved, isEndInView);
  });

  useAnimatedReaction(
    () => target.get(),
    (turned) => scheduleOnRN(handleTurn, turned)
  );

  const from = Math.max(0, place - reach);
  return {
    current: { page: pages[place], index },
    handleMove,
    mounted:
      place < 0
        ? []
        : pages
            .slice(from, place + reach + 1)
            .map((page, step) => ({ page, index: firstIndex + from + step }))
  };
};

export default useSwipePages;
