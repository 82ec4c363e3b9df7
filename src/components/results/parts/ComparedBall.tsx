import type { ReactElement } from 'react';
import { View } from 'react-native';

import Ball from '@/components/balls/Ball';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IComparedBall } from '@/utils/comparisonUtils';
import { formatShortWeekday, formatWeekday } from '@/utils/formatUtils';

const words = WORDING.result;

/** A ball of either line. A match has a frame, a tick and the weekday that issued it. */
const ComparedBall = ({
  ball,
  isMatched,
  isWinningBonus,
  weekday
}: IComparedBall): ReactElement => {
  const getLabels = (formatName: (index: number) => string): string[] => [
    ...(weekday !== null ? [formatName(weekday)] : isMatched ? [words.deletedDay] : []),
    ...(isWinningBonus ? [words.winningBonus] : [])
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={[ball, isMatched && words.matched, ...getLabels(formatWeekday)]
        .filter(Boolean)
        .join(', ')}
      testID={isMatched ? 'result-match' : undefined}
      className={`h-12 flex-row items-center gap-2 rounded-lg border-2 px-1 ${isMatched ? 'border-accent' : 'border-transparent'}`}
    >
      <Ball number={ball} size={34} />
      <View className="flex-1">
        {getLabels(formatShortWeekday).map((label) => (
          <AppText key={label} variant="label" color={isMatched ? 'ink' : 'soft'} numberOfLines={1}>
            {label}
          </AppText>
        ))}
      </View>
      {isMatched && <Glyph name="check" color="accent" size={18} />}
    </View>
  );
};

export default ComparedBall;
