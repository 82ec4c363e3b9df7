import type { ReactElement } from 'react';
import { View } from 'react-native';

import BallLine from '@/components/balls/BallLine';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { useMoment } from '@/providers/ClockProvider';
import { getSalesCloseInstant } from '@/utils/drawUtils';
import { formatLocalDayTime } from '@/utils/formatUtils';

const words = WORDING.week;

/** Shown ahead of the envelope, because sales close before that arrives. */
const SixNumbers = ({ week }: { week: IWeekWithBalls }): ReactElement => {
  const { instant, zone } = useMoment();
  const closing = getSalesCloseInstant(week.id);
  const when = formatLocalDayTime({ instant: closing, zone });
  return (
    <View className="gap-2 px-4 py-3">
      <AppText variant="strong">{words.sixNumbers}</AppText>
      <BallLine balls={week.balls} testID="week-numbers" />
      <AppText variant="note">
        {instant < closing ? words.salesClose(when) : words.salesClosed(when)}
      </AppText>
    </View>
  );
};

export default SixNumbers;
