import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { TPressDay } from '@/hooks/calendar/useCalendar';
import useDaySlots from '@/hooks/week/useDaySlots';
import { getPeriodWeekIds, type IPeriod, isInPeriod } from '@/utils/calendarUtils';
import { getWeekDates } from '@/utils/dateUtils';

import DayCell from './DayCell';

interface IDayGridProps extends IPeriod {
  isInView: boolean;
  onPressDay: TPressDay;
}

/** One page of days, a week to a row. */
const DayGrid = ({ from, to, isInView, onPressDay }: IDayGridProps): ReactElement | null => {
  const latest = useDaySlots(from, to);
  // A page to either side is drawn in slices, so that it never holds up a turn.
  const deferred = useDeferredValue(latest);
  const getSlot = isInView ? latest : deferred;
  if (!getSlot) return null;

  const rows = getPeriodWeekIds({ from, to }).map((weekId) =>
    getWeekDates(weekId).map((date) => (isInPeriod(date, { from, to }) ? getSlot(date) : null))
  );
  return (
    <>
      {rows.map((slots, row) => (
        <View key={row} className="flex-1 flex-row border-t border-line py-0.5">
          {slots.map((slot, weekday) =>
            slot ? (
              <DayCell key={weekday} slot={slot} onPress={onPressDay} />
            ) : (
              <View key={weekday} className="flex-1 p-0.5" />
            )
          )}
        </View>
      ))}
    </>
  );
};

export default memo(DayGrid);
