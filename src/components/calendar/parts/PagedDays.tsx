import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import useLatestCallback from 'use-latest-callback';

import { claimTouches, COVERED_PROPS } from '@/device/views/views';
import type { ICalendarPlace, TPressDay } from '@/hooks/calendar/useCalendar';
import useNeighbourPages from '@/hooks/calendar/useNeighbourPages';
import usePageSwipe from '@/hooks/calendar/usePageSwipe';
import { getPeriod } from '@/utils/calendarUtils';

import DayGrid from './DayGrid';

interface IPagedDaysProps extends ICalendarPlace {
  width: number;
  onStep: (pages: number) => void;
  onPressDay: TPressDay;
}

/** Pages to either side of the origin: 28 years of weeks. */
const REACH = 1500;
const PAGES = Array.from({ length: 2 * REACH + 1 }, (_, index) => index - REACH);
const HEIGHTS = { week: 80, month: 396 };

/** The page in view and its two neighbours. Give it a new key with a new view or origin. */
const PagedDays = ({
  view,
  origin,
  page,
  width,
  onStep,
  onPressDay
}: IPagedDaysProps): ReactElement => {
  const swipe = usePageSwipe(REACH + page, width, onStep);
  const isDrawn = useNeighbourPages(page, getPeriod(view, origin, page));

  const handlePressDay = useLatestCallback<TPressDay>((slot, openReader) => {
    if (!swipe.isDragging()) onPressDay(slot, openReader);
  });

  return (
    <GestureDetector gesture={swipe.pan} touchAction="pan-y">
      <View ref={(element) => claimTouches(element, swipe.isDragging)} collapsable={false}>
        {/* It only lays the pages out. Its own swipe would lose the second of two quick flicks. */}
        <Carousel
          scrollEnabled={false}
          data={PAGES}
          defaultIndex={REACH}
          loop={false}
          itemSize={width}
          renderWindowSize={2}
          scrollOffsetValue={swipe.offset}
          style={{ width, height: HEIGHTS[view] }}
          renderItem={({ item }) => (
            <View className="flex-1" {...(item === page ? undefined : COVERED_PROPS)}>
              {isDrawn(item) && (
                <DayGrid
                  {...getPeriod(view, origin, item)}
                  isInView={item === page}
                  onPressDay={handlePressDay}
                />
              )}
            </View>
          )}
        />
      </View>
    </GestureDetector>
  );
};

export default PagedDays;
