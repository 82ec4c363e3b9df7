import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { ICalendarPlace, TPressDay } from '@/hooks/calendar/useCalendar';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER, TOUCH_TARGET } from '@/lib/constants/layout';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { formatShortWeekday } from '@/utils/formatUtils';

import PagedDays from './parts/PagedDays';

interface IDaySheetProps {
  place: ICalendarPlace;
  onPressDay: TPressDay;
  onStep: (pages: number) => void;
}

/** The border and padding at both sides together. */
const FRAME = 6;

/** The weekdays' names over the pages of days. */
const DaySheet = ({ place, onStep, onPressDay }: IDaySheetProps): ReactElement => {
  // On a narrow phone the margins give way before the days shrink below a thumb.
  const width = Math.max(useColumnWidth() - 2 * GUTTER - FRAME, DAYS_IN_WEEK * TOUCH_TARGET);

  return (
    <View
      className="self-center rounded-xl border border-line bg-surface p-0.5"
      style={{ width: width + FRAME }}
    >
      <View aria-hidden className="flex-row py-1">
        {WORDING.common.weekdays.map((name, index) => (
          <AppText key={name} variant="label" className="flex-1 text-center">
            {formatShortWeekday(index)}
          </AppText>
        ))}
      </View>
      <PagedDays
        key={`${place.view} ${place.origin}`}
        {...place}
        width={width}
        onStep={onStep}
        onPressDay={onPressDay}
      />
    </View>
  );
};

export default DaySheet;
