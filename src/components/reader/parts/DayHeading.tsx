import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { formatDay } from '@/utils/formatUtils';

/** Marks the first page of a day. */
const DayHeading = ({ page: { day, isDiaryStart } }: { page: IReaderPage }): ReactElement => (
  <View className="flex-1">
    <AppText role="heading" variant="heading">
      {formatDay(day.date)}
    </AppText>
    <AppText variant="chip" maxScale={1.5}>
      {[day.date.slice(0, 4), isDiaryStart && WORDING.reader.start].filter(Boolean).join(' · ')}
    </AppText>
  </View>
);

export default DayHeading;
