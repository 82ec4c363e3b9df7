import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IComparedBall } from '@/utils/comparisonUtils';
import { formatShortWeekday, formatWeekday } from '@/utils/formatUtils';

interface IComparedBallProps extends IComparedBall {
  size: number;
  /** Whether a marked ball stands over the weekday that issued it. */
  hasWeekday?: boolean;
}

const words = WORDING.result;
const TEST_IDS = { match: 'result-match', bonus: 'result-bonus-match' };
const SPOKEN_MARKS = { match: words.matched, bonus: words.winningBonus };

/** A ball of either line. A match is lit, the winning bonus is ringed, and the rest are plain. */
const ComparedBall = ({
  ball,
  mark,
  weekday,
  size,
  hasWeekday
}: IComparedBallProps): ReactElement => {
  const formatSource = (formatName: (index: number) => string): string =>
    weekday === null ? words.deletedDay : formatName(weekday);
  return (
    <View
      accessible
      role="img"
      aria-label={[ball, ...(mark ? [SPOKEN_MARKS[mark], formatSource(formatWeekday)] : [])].join(
        ', '
      )}
      testID={mark ? TEST_IDS[mark] : undefined}
      className="items-center gap-0.5"
      style={{ width: size }}
    >
      {mark === 'match' ? (
        <Ball number={ball} size={size} />
      ) : (
        <View
          className={`items-center justify-center rounded-full ${mark ? 'border-2 border-dashed border-accent' : 'border border-line'}`}
          style={{ width: size, height: size }}
        >
          <AppText variant="tightTitle" color={mark ? 'accent' : 'soft'}>
            {ball}
          </AppText>
        </View>
      )}
      {mark && hasWeekday && (
        <AppText
          variant="label"
          color="ink"
          maxScale={weekday === null ? 1 : undefined}
          className="w-14 text-center"
        >
          {formatSource(formatShortWeekday)}
        </AppText>
      )}
    </View>
  );
};

export default ComparedBall;
