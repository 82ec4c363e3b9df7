import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import RowGroup from '@/components/views/RowGroup';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { compareLines, formatMatches, type IComparedBall } from '@/utils/comparisonUtils';

import ComparedBall from './parts/ComparedBall';

interface IComparisonProps {
  week: IWeekWithBalls;
  result: IDrawResult;
}

interface ILineColumnProps {
  title: string;
  line: IComparedBall[];
  seventh: IComparedBall | null;
  testID: string;
}

const words = WORDING.result;

const LineColumn = ({ title, line, seventh, testID }: ILineColumnProps): ReactElement => (
  <View testID={testID} className="flex-1 gap-1">
    <AppText role="heading" variant="strong" maxScale={1.2} className="px-1 py-1">
      {title}
    </AppText>
    <View className="grow gap-1">
      {line.map((compared) => (
        <ComparedBall key={compared.ball} {...compared} />
      ))}
    </View>
    <View className="h-px bg-line" />
    {seventh ? <ComparedBall {...seventh} /> : <View className="h-12" />}
  </View>
);

/** The rank, over the diarist's line and the winning line side by side. */
const Comparison = ({ week, result }: IComparisonProps): ReactElement => {
  const { yours, winning, bonus } = compareLines(week.balls, result);
  const saturdayBall = week.balls[SATURDAY];
  return (
    <>
      <View className="items-center">
        <AppText
          testID="result-rank"
          role="heading"
          variant="title"
          color={result.rank === null ? 'ink' : 'accent'}
        >
          {words.rank(result.rank)}
        </AppText>
        <AppText variant="subtitle" className="text-center">
          {formatMatches(result)}
        </AppText>
      </View>
      {week.mainNumbers.length === 0 && <AppText variant="subtitle">{words.withdrawn}</AppText>}
      <RowGroup>
        <View className="flex-row gap-2 p-2">
          <LineColumn
            testID="result-yours"
            title={words.yourLine}
            line={yours}
            seventh={
              saturdayBall
                ? { ball: saturdayBall, weekday: SATURDAY, isMatched: false, isWinningBonus: false }
                : null
            }
          />
          <LineColumn
            testID="result-winning"
            title={words.winningLine}
            line={winning}
            seventh={bonus}
          />
        </View>
      </RowGroup>
      <AppText variant="note">{words.saturdayNote}</AppText>
    </>
  );
};

export default Comparison;
