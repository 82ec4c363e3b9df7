import { type ReactElement, useRef } from 'react';
import { type ScrollView, type ScrollViewProps, View } from 'react-native';
import {
  cancelAnimation,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import useStrip, { type IStripOptions } from '@/hooks/reader/continuous/useStrip';
import useKeys from '@/hooks/reader/useKeys';
import type { IPlacedRow } from '@/utils/reader/continuous/IStrip';

import StripRow, { across, type TRowView } from './StripRow';
import StripScrollView from './StripScrollView';

interface IStripProps extends IStripOptions, Pick<ScrollViewProps, 'style' | 'testID'> {
  RowView: TRowView;
  /** Whether it lies in a pager, which then has the sideways touches and the keys that turn a page. */
  isPaged?: boolean;
  /** How far a finger has scrolled that came down before the strip was there to take it. */
  pushed?: SharedValue<number>;
}

const KEY_LINE = 80;
const KEY_PAGE_SHARE = 0.8;

/** Scrolls any number of rows, and mounts those near the view. */
const Strip = ({
  RowView,
  isPaged,
  pushed,
  style,
  testID,
  ...options
}: IStripProps): ReactElement => {
  const scroller = useRef<ScrollView>(null);
  const isAnimated = !useReducedMotion();
  const { frame, getView, handleScroll, handleRest, handleLayout, handleRowHeight } =
    useStrip(options);

  const { origin, isReady } = frame;

  const handlePush = useLatestCallback((distance: number): void =>
    scroller.current?.scrollTo({ y: distance - origin, animated: false })
  );
  useAnimatedReaction(
    () => (isReady && pushed ? pushed.get() : 0),
    (distance, before) => {
      if (distance !== (before ?? 0)) scheduleOnRN(handlePush, distance);
    }
  );

  const scrollBy = (distance: number, animated: boolean): void =>
    scroller.current?.scrollTo({ y: getView().offset + distance, animated });
  const back = (): void => scrollBy(-getView().height * KEY_PAGE_SHARE, isAnimated);
  const on = (): void => scrollBy(getView().height * KEY_PAGE_SHARE, isAnimated);
  useKeys(
    options.isActive
      ? {
          ArrowUp: () => scrollBy(-KEY_LINE, false),
          ArrowDown: () => scrollBy(KEY_LINE, false),
          ...(!isPaged && { PageUp: back, ArrowLeft: back, PageDown: on, ArrowRight: on })
        }
      : {}
  );

  const renderRow = (placed: IPlacedRow): ReactElement => (
    <StripRow key={placed.row.key} {...placed} RowView={RowView} onHeight={handleRowHeight} />
  );

  return (
    <StripScrollView
      ref={scroller}
      origin={origin}
      contentHeight={frame.contentHeight}
      testID={testID}
      style={style}
      className={isPaged ? 'touch-pan-y' : undefined}
      tabIndex={options.isActive ? 0 : -1}
      showsVerticalScrollIndicator={!!isPaged}
      onTouchStart={pushed && (() => cancelAnimation(pushed))}
      onScroll={handleScroll}
      onScrollEndDrag={handleRest}
      onMomentumScrollEnd={handleRest}
      onLayout={handleLayout}
    >
      {frame.sections.flatMap(({ box, rows }) =>
        box ? (
          <View
            key={box.date}
            testID={`reader-text-${box.date}`}
            style={[across, { top: box.top, height: box.height }]}
          >
            {rows.map(renderRow)}
          </View>
        ) : (
          rows.map(renderRow)
        )
      )}
    </StripScrollView>
  );
};

export default Strip;
