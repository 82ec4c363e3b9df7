import type { ReactElement } from 'react';
import { View } from 'react-native';

import WeekLine from '@/components/balls/WeekLine';
import Tappable from '@/components/buttons/Tappable';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import { useToday } from '@/providers/ClockProvider';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { getSixNumbers } from '@/utils/weekUtils';

const FRAME = 'px-3 pb-2 pt-3';

/** This week's line. With its six numbers in, it stands in ascending order and opens them large. */
const LineRow = ({ week }: { week: IWeekFacts }): ReactElement => {
  const router = useRouter();
  const today = useToday();

  const sixNumbers = getSixNumbers(week.balls);
  const line = (
    <WeekLine isSorted balls={week.balls} marked={getWeekdayIndex(today)} testID="week-line" />
  );

  if (sixNumbers.length === 0) return <View className={FRAME}>{line}</View>;
  return (
    <Tappable
      testID="week-numbers"
      aria-label={WORDING.week.line.openNumbers(sixNumbers.join(', '))}
      className={FRAME}
      onPress={() => router.navigate('Numbers', { weekId: week.id })}
    >
      {line}
    </Tappable>
  );
};

export default LineRow;
