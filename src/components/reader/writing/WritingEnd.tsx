import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';
import { useMoment } from '@/providers/ClockProvider';
import { getLocalDate } from '@/utils/dateUtils';
import { formatLocalDayTime, formatLocalTime } from '@/utils/formatUtils';

import { column } from './column';

interface IWritingEndProps {
  day: IEntryWithPhotos;
  ballSize?: number;
}

const words = WORDING.reader;

/** The day's ball and the time of Complete, with its day if the entry was filled in later. */
const WritingEnd = ({ day, ballSize = 32 }: IWritingEndProps): ReactElement => {
  const moment = { instant: Date.parse(day.writtenAt), zone: useMoment().zone };
  return (
    <View className="flex-row items-center gap-3 py-4" style={column}>
      <Ball number={day.ball} size={ballSize} />
      <AppText variant="subtitle" className="flex-1">
        {getLocalDate(moment) === day.date
          ? words.writtenAt(formatLocalTime(moment))
          : words.writtenOn(formatLocalDayTime(moment))}
      </AppText>
    </View>
  );
};

export default WritingEnd;
