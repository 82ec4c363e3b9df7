import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Tappable from '@/components/buttons/Tappable';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { formatWeekRange } from '@/utils/formatUtils';
import { formatStanding, type IWeekStanding } from '@/utils/weekStanding';

interface IWeekRowProps {
  weekId: string;
  /** Undefined while it loads. */
  standing: IWeekStanding | undefined;
  onPress: () => void;
}

const BALL_SIZE = 22;

/** A week of the month, with its line and what it came to. */
const WeekRow = ({ weekId, standing, onPress }: IWeekRowProps): ReactElement => {
  const today = useToday();
  const range = formatWeekRange(weekId);
  const outcome = standing ? formatStanding(standing, today) : '';
  const { mainNumbers = [], bonus } = standing?.week ?? {};
  return (
    <Tappable
      testID={`calendar-week-${weekId}`}
      aria-label={[range, bonus && WORDING.calendar.line(mainNumbers, bonus), outcome]
        .filter(Boolean)
        .join(', ')}
      className="min-h-16 flex-row items-center gap-1 py-2 pl-4 pr-2"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <AppText variant="subtitle" color="ink">
            {range}
          </AppText>
          {!!bonus && (
            <View className="flex-row items-center gap-0.5">
              {mainNumbers.map((ball) => (
                <Ball key={ball} number={ball} size={BALL_SIZE} />
              ))}
              <AppText variant="label">+</AppText>
              <Ball number={bonus} size={BALL_SIZE} />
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
