import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import type { ICalendarPlace } from '@/hooks/calendar/useCalendar';
import useColumnWidth from '@/hooks/useColumnWidth';
import useDayOpener from '@/hooks/week/useDayOpener';
import { GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { type IPeriod, isInPeriod } from '@/utils/calendarUtils';
import { formatMonthDay, formatShortWeekday } from '@/utils/formatUtils';

import PagedDays from './parts/PagedDays';

interface IDaySheetProps {
  place: ICalendarPlace;
  period: IPeriod;
  onTurnTo: (page: number) => void;
}

/** The border and padding at both sides together. */
const FRAME = 6;

/** The weekdays' names over the pages of days. */
const DaySheet = ({ place, period, onTurnTo }: IDaySheetProps): ReactElement => {
  const openDay = useDayOpener();
  // On a narrow phone the margins give way before the days shrink below a thumb.
  const width = Math.max(useColumnWidth() - 2 * GUTTER - FRAME, DAYS_IN_WEEK * TOUCH_TARGET);
  const [locked, setLocked] = useState<{ date: string; why: string | null } | null>(null);

  const handlePressDay = (slot: IDaySlot): void =>
    setLocked({ date: slot.date, why: openDay(slot, formatMonthDay(slot.date)) });

  return (
    <View
      className="self-center rounded-xl border border-line bg-surface p-0.5"
      style={{ width: width + FRAME }}
    >
      <View aria-hidden className="flex-row py-1">
        {WORDING.common.weekdays.map((name, index) => (
          <AppText key={name} variant="label" className="flex-1 text-center">
            {formatShortWeekday(index).toUpperCase()}
          </AppText>
        ))}
      </View>
      <PagedDays
        key={`${place.view} ${place.origin}`}
        {...place}
        width={width}
        onTurnTo={onTurnTo}
        onPressDay={handlePressDay}
      />
      <ErrorNote
        message={locked && isInPeriod(locked.date, period) ? locked.why : null}
        className="p-3"
      />
    </View>
  );
};

export default DaySheet;
