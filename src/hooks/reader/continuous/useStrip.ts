import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type {
  IPin,
  IReading,
  IStrip,
  IStripContent,
  IStripFrame
} from '@/utils/reader/continuous/IStrip';
import { getFrame, isOutdated } from '@/utils/reader/continuous/stripFrame';
import {
  changeContent,
  isRushing,
  measureRow,
  measureView,
  openStrip
} from '@/utils/reader/continuous/stripLayout';
import { getProgress, getReading } from '@/utils/reader/continuous/stripReading';
import { followScroll } from '@/utils/reader/continuous/stripScroll';

export interface IStripOptions {
  content: IStripContent;
  /** Where it opens. To send it elsewhere, mount it anew. */
  getStart: () => IPin;
  /** Whether it is the one being read. It then has the keys, and says where it stands. */
  isActive: boolean;
  onRead: (reading: IReading) => void;
}

interface IStripState {
  frame: IStripFrame;
  getView: () => { offset: number; height: number };
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleRest: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleRowHeight: (key: string, height: number) => void;
}

type TChange = (strip: IStrip) => IStrip;

/**
 * Feeds a strip its scroll and layout events. A phone pays for every commit, so the strip is drawn
 * only when it is out of date near the view, or when a new page makes the header commit anyway.
 */
const useStrip = ({ content, getStart, isActive, onRead }: IStripOptions): IStripState => {
  const window = useWindowDimensions();
  const [drawn, setDrawn] = useState(() => openStrip(content, getStart(), window.height));
  // Events come faster than renders. `told` is the strip when its reading was last passed on.
  const latest = useRef({ strip: drawn, drawn, told: drawn });

  const draw = (): void => {
    latest.current.drawn = latest.current.strip;
    setDrawn(latest.current.strip);
  };

  const tell = useLatestCallback((): void => {
    const { strip } = latest.current;
    const reading = isActive && getReading(strip);
    latest.current.told = strip;
    if (reading) onRead(reading);
  });

  const update = useLatestCallback((change: TChange): void => {
    const before = latest.current.strip;
    latest.current.strip = change(before);
    if (latest.current.strip !== before && isOutdated(latest.current.drawn, latest.current.strip))
      draw();
  });

  const follow = (change: TChange): void => {
    const { strip: before, drawn: drawnBefore, told } = latest.current;
    const work = (): void => {
      update(change);
      const { strip } = latest.current;
      if (strip.pin === told.pin) return;
      const progress = getProgress(told, strip);
      // Nobody can read the header in a rush, but it must hide or show, and name the right day.
      const isDue =
        progress === 'day' ||
        strip.isOnwards !== told.isOnwards ||
        latest.current.drawn !== drawnBefore;
      if (isRushing(strip) && !isDue) return;
      if (progress !== 'line') draw();
      tell();
    };
    // Once it is open, rows are drawn ahead of the view, which must not hold up the next frame.
    if (before.isReady) startTransition(work);
    else work();
    // A new origin cannot wait, or a fling would run on past the diary's start.
    if (latest.current.strip.origin !== before.origin) draw();
  };

  useLayoutEffect(() => update((strip) => changeContent(strip, content)), [update, content]);
  useEffect(() => tell(), [tell, isActive, drawn.isReady]);

  return {
    frame: getFrame(drawn),
    getView: () => {
      const { viewTop, origin, viewHeight } = latest.current.strip;
      return { offset: viewTop - origin, height: viewHeight };
    },
    handleScroll: ({ nativeEvent, timeStamp }) => {
      const scroll = {
        offset: nativeEvent.contentOffset.y,
        contentHeight: nativeEvent.contentSize.height,
        viewHeight: nativeEvent.layoutMeasurement.height,
        time: timeStamp
      };
      // A browser gives no height to whatever lies under another screen.
      if (scroll.viewHeight > 0) follow((strip) => followScroll(strip, scroll));
    },
    handleRest: () => follow((strip) => ({ ...strip, focus: strip.viewTop })),
    handleLayout: ({ nativeEvent: { layout } }) =>
      update((strip) => measureView(strip, layout.height)),
    handleRowHeight: (key, height) => {
      // A row that has changed size overlaps its neighbour until it is drawn again, so that cannot wait.
      const apply = key in latest.current.strip.heights ? update : follow;
      apply((strip) => measureRow(strip, key, height));
    }
  };
};

export default useStrip;
