import { isEqual } from 'es-toolkit/predicate';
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
import { getFrame, getReading } from '@/utils/reader/continuous/stripFrame';
import {
  changeContent,
  measureRow,
  measureView,
  openStrip
} from '@/utils/reader/continuous/stripLayout';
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

/** Feeds a strip its scroll and layout events, and renders only when what is drawn changes. */
const useStrip = ({ content, getStart, isActive, onRead }: IStripOptions): IStripState => {
  const window = useWindowDimensions();
  const [opened] = useState(() => openStrip(content, getStart(), window.height));
  const [frame, setFrame] = useState(() => getFrame(opened));
  const latest = useRef({ strip: opened, frame });

  const update = useLatestCallback((change: (strip: IStrip) => IStrip): void => {
    const strip = change(latest.current.strip);
    if (strip === latest.current.strip) return;
    const next = getFrame(strip);
    if (!isEqual(next, latest.current.frame)) setFrame(next);
    latest.current = { strip, frame: next };
  });

  const report = useLatestCallback((): void => {
    const reading = isActive && getReading(latest.current.strip);
    if (reading) onRead(reading);
  });

  // Once it is open, rows are drawn ahead of the view, which must not hold up the next frame.
  const follow = (change: (strip: IStrip) => IStrip): void => {
    const { pin, isReady, origin } = latest.current.strip;
    const work = (): void => {
      update(change);
      if (latest.current.strip.pin !== pin) report();
    };
    if (isReady) startTransition(work);
    else work();
    // A new top cannot wait its turn, or a fling would run on past the diary's start.
    if (latest.current.strip.origin !== origin) setFrame(latest.current.frame);
  };

  useLayoutEffect(() => update((strip) => changeContent(strip, content)), [update, content]);
  useEffect(() => report(), [report, isActive, frame.isReady]);

  return {
    frame,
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
    handleRest: () => update((strip) => ({ ...strip, focus: strip.viewTop })),
    handleLayout: ({ nativeEvent: { layout } }) =>
      update((strip) => measureView(strip, layout.height)),
    handleRowHeight: (key, height) => {
      // A row that has changed size overlaps its neighbour until it is placed again.
      const apply = key in latest.current.strip.heights ? update : follow;
      apply((strip) => measureRow(strip, key, height));
    }
  };
};

export default useStrip;
