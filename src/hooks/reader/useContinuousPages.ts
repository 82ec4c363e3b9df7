import { startTransition, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions
} from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import useColumnWidth from '@/hooks/useColumnWidth';
import { BAR_HEIGHT } from '@/lib/constants/layout';
import type { IReaderModeProps } from '@/lib/types/reader/IReaderModeProps';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { findPage, getPagesInReach } from '@/utils/reader/pageUtils';
import { getPageStart } from '@/utils/reader/positionUtils';

import { BlockScroller } from './BlockScroller';
import { type IChrome, showChrome } from './chrome';

interface IContinuousPages {
  scroller: BlockScroller;
  mounted: IReaderPage[];
  /** The pages whose photos are drawn at full size. */
  sharp: IReaderPage[];
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

// In screens, on each side of the page being read.
const REACH = 4;
const FIRST_REACH = 1;
// Seven full-size photos at most, which leaves one for the zoom view.
const SHARP_BEHIND = 2;
const SHARP_AHEAD = 4;
// A fling is followed in a few large steps, and exactly once it pauses.
const FOLLOW_EVERY_PAGES = 3;
const FOLLOW_EVERY_MS = 500;
const PAUSE_MS = 80;
// The header answers a scroll of this length in one direction.
const HEADER_TRAVEL = 24;

/** The stretch of pages that is drawn, which follows the scroll in both directions. */
const useContinuousPages = (
  { pages, start, onMove }: IReaderModeProps,
  chrome: IChrome
): IContinuousPages => {
  const width = useColumnWidth();
  const { height } = useWindowDimensions();

  const [scroller] = useState(() => new BlockScroller(start, BAR_HEIGHT));
  const [center, setCenter] = useState(start);
  const travel = useRef(0);
  const followed = useRef({ page: pages[findPage(pages, start)], time: 0 });
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isFirstDraw = useDeferredValue(false, true);

  const place = findPage(pages, center);
  const [first, last] = getPagesInReach(
    pages,
    place,
    width,
    height * (isFirstDraw ? FIRST_REACH : REACH)
  );
  const from = isFirstDraw && start.fraction >= 0 ? place : first;
  const drawn = place < 0 ? [] : pages.slice(from, last + 1);

  useLayoutEffect(() => {
    scroller.setPages(drawn);
    scroller.restore();
  });

  useLayoutEffect(
    () => () => {
      clearTimeout(pause.current);
      scheduleOnUI(showChrome, chrome, true);
    },
    [chrome]
  );

  const handleScroll = useLatestCallback(
    ({ nativeEvent, timeStamp }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      const reading = scroller.read(nativeEvent);
      const page = reading && pages[findPage(pages, reading.position)];
      if (!page) return;

      const follow = (): void => {
        const { date } = page.day;
        onMove(reading.position, scroller.isEndInView(page));
        followed.current = { page, time: timeStamp };
        startTransition(() =>
          setCenter((old) =>
            old.date === date && old.block === page.block ? old : getPageStart(date, page.block)
          )
        );
      };
      const passed = Math.abs(pages.indexOf(page) - pages.indexOf(followed.current.page ?? page));
      clearTimeout(pause.current);
      if (
        passed >= FOLLOW_EVERY_PAGES ||
        (passed > 0 && timeStamp - followed.current.time > FOLLOW_EVERY_MS)
      )
        follow();
      else pause.current = setTimeout(follow, PAUSE_MS);

      const isSameWay = Math.sign(reading.distance) === Math.sign(travel.current);
      travel.current = reading.distance + (isSameWay ? travel.current : 0);
      const isAtTop = nativeEvent.contentOffset.y < BAR_HEIGHT && page.isDiaryStart;
      if (isAtTop || Math.abs(travel.current) > HEADER_TRAVEL)
        scheduleOnUI(showChrome, chrome, isAtTop || travel.current < 0);
    }
  );

  return {
    scroller,
    handleScroll,
    mounted: drawn,
    sharp: pages.slice(Math.max(0, place - SHARP_BEHIND), place + SHARP_AHEAD + 1)
  };
};

export default useContinuousPages;
