import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import { useMoment } from '@/providers/ClockProvider';
import { formatWeekRange } from '@/utils/formatUtils';
import { formatStanding } from '@/utils/weekStanding';
import { getSixNumbers } from '@/utils/weekUtils';

interface IWeekRowProps {
  weekId: string;
  /** Undefined while it loads. */
  standing: IWeekFacts | undefined;
  onPress: () => void;
}

const BALL_SIZE = 22;

/** A week of the month, with its numbers and what it came to. */
const WeekRow = ({ weekId, standing, onPress }: IWeekRowProps): ReactElement => {
  const moment = useMoment();
  const range = formatWeekRange(weekId);
  const outcome = standing ? formatStanding(standing, moment) : '';
  const sixNumbers = getSixNumbers(standing?.balls ?? []);
  const bonus = standing?.balls[SATURDAY];
  const hasNumbers = sixNumbers.length > 0;
  const line = bonus
    ? WORDING.calendar.line(sixNumbers, bonus)
    : WORDING.week.line.openNumbers(sixNumbers.join(', '));
  return (
    <Tappable
      testID={`calendar-week-${weekId}`}
      aria-label={[range, hasNumbers && line, outcome].filter(Boolean).join(', ')}
      className="min-h-16 flex-row items-center gap-1 py-2 pl-4 pr-2"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <AppText variant="subtitle" color="ink">
            {range}
          </AppText>
          {hasNumbers && (
            <View className="flex-row items-center gap-0.5">
              {sixNumbers.map((ball) => (
                <Ball key={ball} number={ball} size={BALL_SIZE} />
              ))}
              {!!bonus && (
                <>
                  <AppText variant="label">+</AppText>
                  <Ball number={bonus} size={BALL_SIZE} />
                </>
              )}
            </View>
          )}
        </View>
        <AppText variant="note" color={standing?.result?.rank ? 'accent' : 'soft'}>
          {outcome || '\u00A0'}
        </AppText>
      </View>
      <Glyph name="next" color="soft" />
    </Tappable>
  );
};

export default WeekRow;
