import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import RowGroup from '@/components/views/RowGroup';
import useColumnWidth from '@/hooks/useColumnWidth';
import { GUTTER } from '@/lib/constants/layout';
import { DAYS_IN_WEEK } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import { compareLines, type IComparedLine } from '@/utils/comparisonUtils';

import ComparedBall from './parts/ComparedBall';

interface IComparisonProps {
  /** The week's seven slots. */
  balls: (number | null)[];
  result: IDrawResult;
}

interface ILineRowProps extends IComparedLine {
  title: string;
  hasWeekdays?: boolean;
  testID: string;
}

// The card's margins and padding, the plus, and the least gaps.
const ROOM_AROUND_BALLS = 2 * (GUTTER + 13) + 10 + DAYS_IN_WEEK * 4;
const LARGEST_BALL = 44;

const words = WORDING.result;

const LineRow = ({ title, main, seventh, hasWeekdays, testID }: ILineRowProps): ReactElement => {
  const room = useColumnWidth() - ROOM_AROUND_BALLS;
  const size = Math.min(LARGEST_BALL, Math.floor(room / DAYS_IN_WEEK));
  return (
    <View testID={testID} className="gap-1">
      <AppText role="heading" aria-level={2} variant="note" maxScale={1.6}>
        {title}
      </AppText>
      <View className="flex-row justify-between">
        {main.map((compared) => (
          <ComparedBall key={compared.ball} {...compared} size={size} hasWeekday={hasWeekdays} />
        ))}
        <View aria-hidden className="justify-center" style={{ height: size }}>
          <AppText variant="label" maxScale={1}>
            {seventh && '+'}
          </AppText>
        </View>
        {seventh ? <ComparedBall {...seventh} size={size} /> : <View style={{ width: size }} />}
      </View>
    </View>
  );
};

/** The diarist's line over the winning line. */
const Comparison = ({ balls, result }: IComparisonProps): ReactElement => {
  const { yours, winning } = compareLines(balls, result);
  return (
    <RowGroup>
      <View className="gap-2 p-3">
        <LineRow hasWeekdays testID="result-yours" title={words.yourLine} {...yours} />
        <LineRow testID="result-winning" title={words.winningLine} {...winning} />
        {result.bonusMatched && (
          <AppText testID="result-bonus-note" variant="note" className="pt-1">
            {(result.rank === 2 ? words.bonusCounts : words.bonusIdle)(result.winningBonus)}
          </AppText>
        )}
      </View>
    </RowGroup>
  );
};

export default Comparison;
