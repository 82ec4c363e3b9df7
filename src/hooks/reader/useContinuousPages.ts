import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { BAR_HEIGHT } from '@/lib/constants/layout';
import type { IReaderModeProps } from '@/lib/types/reader/IReaderModeProps';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { getWeekId } from '@/utils/dateUtils';
import { findPage } from '@/utils/reader/pageUtils';

import { BlockScroller } from './BlockScroller';
import { type IChrome, showChrome } from './chrome';
import useAfterRest from './useAfterRest';
import useDrawnPages from './useDrawnPages';

interface IContinuousPages {
  scroller: BlockScroller;
  mounted: IReaderPage[];
  /** The pages whose photos are drawn at full size. */
  sharp: IReaderPage[];
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

// Seven full-size photos at most, which leaves one for the zoom view.
const SHARP_BEHIND = 2;
const SHARP_AHEAD = 4;
// In points a millisecond. A photo that passes faster is not worth decoding at full size.
const BLUR_SPEED = 1.5;
// A scroll is reported in a few large steps, and exactly once it pauses.
const REPORT_EVERY_MS = 500;
// The header answers a scroll of this length in one direction.
const HEADER_TRAVEL = 24;

/** Follows the scroll with the position, the pages that are drawn and sharp, and the header. */
const useContinuousPages = (
  { pages, start, onMove }: IReaderModeProps,
  chrome: IChrome
): IContinuousPages => {
  const [scroller] = useState(() => new BlockScroller(start, BAR_HEIGHT));
  const { drawn, follow } = useDrawnPages(pages, start);
  const [sharpPage, setSharpPage] = useState(() => pages[findPage(pages, start)]);
  const travel = useRef(0);
  const scrolledAt = useRef(0);
  const reported = useRef({ page: sharpPage, time: 0 });
  const afterRest = useAfterRest();

  const sharpPlace = pages.findIndex(({ key }) => key === sharpPage?.key);

  useLayoutEffect(() => {
    scroller.setPages(drawn);
    scroller.restore();
  });

  useLayoutEffect(() => () => scheduleOnUI(showChrome, chrome, true), [chrome]);

  const handleScroll = useLatestCallback(
    ({ nativeEvent, timeStamp }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      const reading = scroller.read(nativeEvent);
      const page = reading && pages[findPage(pages, reading.position)];
      if (!page) return;

      const report = (isSharp: boolean): void => {
        onMove(reading.position, scroller.isEndInView(page));
        reported.current = { page, time: timeStamp };
        if (isSharp) startTransition(() => setSharpPage(page));
      };
      const { page: before = page, time } = reported.current;
      const isLegible = Math.abs(reading.distance) < BLUR_SPEED * (timeStamp - scrolledAt.current);
      const isDue = timeStamp - time > REPORT_EVERY_MS;
      // The week decides which days are loaded, so it cannot wait.
      const isNewWeek = getWeekId(page.day.date) !== getWeekId(before.day.date);
      if (isNewWeek || (isDue && page !== (isLegible ? sharpPage : before))) report(isLegible);
      afterRest(() => report(true));
      scrolledAt.current = timeStamp;

      const isSameWay = Math.sign(reading.distance) === Math.sign(travel.current);
      travel.current = reading.distance + (isSameWay ? travel.current : 0);
      follow(page, travel.current > 0);
      const isAtTop = nativeEvent.contentOffset.y < BAR_HEIGHT && page.isDiaryStart;
      if (isAtTop || Math.abs(travel.current) > HEADER_TRAVEL)
        scheduleOnUI(showChrome, chrome, isAtTop || travel.current < 0);
    }
  );

  return {
    scroller,
    handleScroll,
    mounted: drawn,
    sharp:
      sharpPlace < 0
        ? []
        : pages.slice(Math.max(0, sharpPlace - SHARP_BEHIND), sharpPlace + SHARP_AHEAD + 1)
  };
};

export default useContinuousPages;
