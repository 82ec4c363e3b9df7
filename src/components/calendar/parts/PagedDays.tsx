import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef
} from 'react-native-reanimated-carousel';

import type { ICalendarPlace } from '@/hooks/calendar/useCalendar';
import type { IDaySlot } from '@/hooks/week/useThisWeek';
import { getPeriod } from '@/utils/calendarUtils';

import DayGrid from './DayGrid';

interface IPagedDaysProps extends ICalendarPlace {
  width: number;
  onTurnTo: (page: number) => void;
  onPressDay: (slot: IDaySlot) => void;
}

/** Pages to either side of the origin: 28 years of weeks. */
const REACH = 1500;
const PAGES = Array.from({ length: 2 * REACH + 1 }, (_, index) => index - REACH);
const HEIGHTS = { week: 80, month: 396 };
const SLIDE = { type: 'timing', duration: 200 } as const;
const SWIPE_SLOP = 12;

const leaveScrollingFree = (pan: CarouselPanGesture): void => {
  pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]).failOffsetY([-SWIPE_SLOP, SWIPE_SLOP]);
  pan.config.touchAction = 'pan-y';
};

/** The page in view and its two neighbours, turned by a swipe. Give it a new key with a new origin. */
const PagedDays = ({
  view,
  origin,
  page,
  width,
  onTurnTo,
  onPressDay
}: IPagedDaysProps): ReactElement => {
  const carousel = useRef<CarouselRef>(null);
  // The neighbours wait, so that the page in view is read and drawn first.
  const settledPage = useDeferredValue<number | null>(page, null);

  useEffect(() => {
    carousel.current?.scrollTo({ index: REACH + page, animated: false });
  }, [page]);

  return (
    <Carousel
      ref={carousel}
      data={PAGES}
      defaultIndex={REACH}
      loop={false}
      itemSize={width}
      renderWindowSize={2}
      animation={SLIDE}
      style={{ width, height: HEIGHTS[view] }}
      onConfigurePanGesture={leaveScrollingFree}
      onSnapToItem={(index) => onTurnTo(index - REACH)}
      renderItem={({ item }) => (
        <View className="flex-1">
          {(item === page || settledPage !== null) && (
            <DayGrid
              {...getPeriod(view, origin, item)}
              isInView={item === page}
              onPressDay={onPressDay}
            />
          )}
        </View>
      )}
    />
  );
};

export default PagedDays;
