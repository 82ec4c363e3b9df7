import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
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
  IStripFrame,
  IStripRow
} from '@/utils/reader/continuous/IStrip';
import { getFrame, getReading } from '@/utils/reader/continuous/stripFrame';
import {
  changeContent,
  layOut,
  measureRow,
  openStrip
} from '@/utils/reader/continuous/stripLayout';
import { comeToRest, followScroll } from '@/utils/reader/continuous/stripScroll';

export interface IStripOptions<TRow> {
  content: IStripContent<TRow>;
  /** Where it opens. To send it elsewhere, mount it anew. */
  getStart: () => IPin;
  /** Whether it is the one being read. It then has the keys, and says where it stands. */
  isActive: boolean;
  onRead: (reading: IReading<TRow>) => void;
}

interface IStripState<TRow> {
  frame: IStripFrame<TRow>;
  getView: () => { offset: number; height: number };
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleRest: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleRowHeight: (key: string, height: number) => void;
}

/** Feeds a strip its scroll and layout events, and renders only when what is drawn changes. */
const useStrip = <TRow extends IStripRow>({
  content,
  getStart,
  isActive,
  onRead
}: IStripOptions<TRow>): IStripState<TRow> => {
  const window = useWindowDimensions();
  const [opened] = useState(() => openStrip(content, getStart(), window.height));
  const [frame, setFrame] = useState(() => getFrame(opened));
  const latest = useRef({ strip: opened, frame });

  const update = useLatestCallback((change: (strip: IStrip<TRow>) => IStrip<TRow>): void => {
    const strip = change(latest.current.strip);
    const next = getFrame(strip);
    if (!isEqual(next, latest.current.frame)) setFrame(next);
    latest.current = { strip, frame: next };
  });

  const report = useLatestCallback((): void => {
    const reading = isActive && getReading(latest.current.strip);
    if (reading) onRead(reading);
  });

  useLayoutEffect(() => update((strip) => changeContent(strip, content)), [update, content]);
  useEffect(() => report(), [report, isActive, frame.isReady]);

  // A browser gives no height to whatever lies under another screen, hence the checks for one.
  return {
    frame,
    getView: () => {
      const { viewTop, origin, viewHeight } = latest.current.strip;
      return { offset: viewTop - origin, height: viewHeight };
    },
    handleScroll: ({ nativeEvent, timeStamp }) => {
      const { pin } = latest.current.strip;
      const scroll = {
        offset: nativeEvent.contentOffset.y,
        contentHeight: nativeEvent.contentSize.height,
        viewHeight: nativeEvent.layoutMeasurement.height,
        time: timeStamp
      };
      if (scroll.viewHeight > 0) update((strip) => followScroll(strip, scroll));
      if (latest.current.strip.pin !== pin) report();
    },
    handleRest: () => update(comeToRest),
    handleLayout: ({ nativeEvent: { layout } }) => {
      if (layout.height > 0) update((strip) => layOut({ ...strip, viewHeight: layout.height }));
    },
    handleRowHeight: (key, height) => {
      if (height > 0) update((strip) => measureRow(strip, key, height));
    }
  };
};

export default useStrip;
