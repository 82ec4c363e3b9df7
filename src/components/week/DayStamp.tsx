import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { TThemeColor } from '@/lib/types/ITheme';
import { getCalendarDay, getWeekdayIndex } from '@/utils/dateUtils';
import { formatShortWeekday } from '@/utils/formatUtils';

/** A weekday over its date, at the head of a day's row. */
const DayStamp = ({ date, color }: { date: string; color?: TThemeColor }): ReactElement => (
  <View className="w-9 items-center">
    <AppText variant="label" color={color}>
      {formatShortWeekday(getWeekdayIndex(date))}
    </AppText>
    <AppText variant="strong" color={color} maxScale={1.3}>
      {getCalendarDay(date).day}
    </AppText>
  </View>
);

export default DayStamp;
