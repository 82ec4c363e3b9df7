import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import useReaderLink from '@/hooks/reader/useReaderLink';
import { WORDING } from '@/lib/constants/wording';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatDay, formatShortWeekday } from '@/utils/formatUtils';

/** In degrees, from Sunday: prints that have slid out of an envelope. */
const TILTS = [-3, 2, -1.5, 3, 2.5, -2, 1.5];

const CoverPrint = ({ date, ball, coverFileUri }: IEntrySummary): ReactElement => {
  const { thumbnailRef, handlePressIn, handlePress } = useReaderLink({ date }, coverFileUri);
  const weekday = getWeekdayIndex(date);
  return (
    <Tappable
      testID={`envelope-cover-${date}`}
      aria-label={`${formatDay(date)}, ${WORDING.common.ball(ball)}`}
      className="w-[23%] rounded border border-line bg-surface p-1 pb-0.5"
      style={{ transform: [{ rotate: `${TILTS[weekday]}deg` }] }}
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      <Thumbnail ref={thumbnailRef} fileUri={coverFileUri} className="aspect-square w-full" />
      <AppText variant="receiptNote" color="ink" maxScale={1.2} className="text-center">
        {formatShortWeekday(weekday)}
      </AppText>
    </Tappable>
  );
};

/** The week's covers, each of which opens its day. */
const WeekCovers = ({ entries }: { entries: IEntrySummary[] }): ReactElement => (
  <View className="flex-row flex-wrap justify-center gap-x-1.5 gap-y-2">
    {entries.map((entry) => (
      <CoverPrint key={entry.date} {...entry} />
    ))}
  </View>
);

export default WeekCovers;
