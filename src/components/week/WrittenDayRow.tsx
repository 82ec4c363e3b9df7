import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Thumbnail from '@/components/photos/Thumbnail';
import AppText from '@/components/text/AppText';
import useReaderLink from '@/hooks/reader/useReaderLink';
import { WORDING } from '@/lib/constants/wording';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import { formatDay } from '@/utils/formatUtils';
import { getOneLine } from '@/utils/textUtils';

import DayStamp from './DayStamp';

interface IWrittenDayRowProps {
  entry: IEntrySummary;
  /** A few accented words under the first words. */
  note?: string;
  testID?: string;
}

/** A written day in a `RowGroup`: its date, cover, first words and ball. It opens the reader. */
const WrittenDayRow = ({ entry, note, testID }: IWrittenDayRowProps): ReactElement => {
  const { thumbnailRef, handlePressIn, handlePress } = useReaderLink(
    { date: entry.date },
    entry.coverFileUri
  );
  const firstWords = getOneLine(entry.firstWords);
  return (
    <Tappable
      testID={testID}
      aria-label={[formatDay(entry.date), firstWords, note, WORDING.common.ball(entry.ball)]
        .filter(Boolean)
        .join(', ')}
      className="min-h-14 flex-row items-center gap-3 py-1.5 pl-2 pr-3"
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      <DayStamp date={entry.date} />
      <Thumbnail ref={thumbnailRef} fileUri={entry.coverFileUri} className="h-11 w-11 rounded-lg" />
      <View className="flex-1">
        <AppText variant="subtitle" color="ink" numberOfLines={note ? 1 : 2} maxScale={1.7}>
          {firstWords}
        </AppText>
        {note !== undefined && (
          <AppText variant="note" color="accent" maxScale={1.7}>
            {note}
          </AppText>
        )}
      </View>
      <Ball number={entry.ball} size={32} />
    </Tappable>
  );
};

export default WrittenDayRow;
