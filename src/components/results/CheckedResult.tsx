import type { ReactElement } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import ButtonBar from '@/components/views/ButtonBar';
import Row from '@/components/views/Row';
import RowGroup from '@/components/views/RowGroup';
import ScrollBody from '@/components/views/ScrollBody';
import TitledGroup from '@/components/views/TitledGroup';
import WrittenDayRow from '@/components/week/WrittenDayRow';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import type { IEntrySummary } from '@/lib/types/diary/IEntrySummary';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';
import { formatScore, getMatchedDays } from '@/utils/comparisonUtils';
import { formatPurchase, getPurchaseAction, hasOtherWinnings } from '@/utils/outcomeUtils';

import Comparison from './Comparison';

interface ICheckedResultProps {
  week: IWeekWithBalls;
  entries: IEntrySummary[];
  result: IDrawResult;
  purchase: IPurchase | null;
  onCorrect: () => void;
}

const words = WORDING.result;

/** The rank, the two lines, the days that matched and what was logged. */
const CheckedResult = ({
  week,
  entries,
  result,
  purchase,
  onCorrect
}: ICheckedResultProps): ReactElement => {
  const router = useRouter();
  const matchedDays = getMatchedDays(entries, result);
  const shouldReview = hasOtherWinnings(purchase, result.rank);

  const handleLog = (): void => router.navigate('Purchase', { weekId: week.id });

  return (
    <>
      <ScrollBody>
        <View className="items-center">
          <AppText
            testID="result-rank"
            role="heading"
            variant="hero"
            color={result.rank === null ? 'ink' : 'accent'}
            className="text-center"
          >
            {words.rank(result.rank)}
          </AppText>
          <AppText testID="result-score" color="soft" className="text-center">
            {formatScore(result)}
          </AppText>
        </View>
        {shouldReview && (
          <AppText testID="result-review" variant="subtitle" color="ink" className="text-center">
            {words.otherWinnings}
          </AppText>
        )}
        {week.mainNumbers.length === 0 && <AppText variant="subtitle">{words.withdrawn}</AppText>}
        <Comparison balls={week.balls} result={result} />
        {matchedDays.length > 0 && (
          <TitledGroup title={words.matchedDays}>
            {matchedDays.map((entry) => (
              <WrittenDayRow
                key={entry.date}
                testID={`result-day-${entry.date}`}
                entry={entry}
                note={entry.ball === result.winningBonus ? words.bonusNumber : undefined}
              />
            ))}
          </TitledGroup>
        )}
        {purchase && (
          <RowGroup>
            <Row
              testID="result-logged"
              icon="wallet"
              label={WORDING.purchase.title}
              note={formatPurchase(purchase)}
              onPress={handleLog}
            >
              <Glyph name="next" color="soft" />
            </Row>
          </RowGroup>
        )}
        <AppText variant="note">{words.saturdayNote}</AppText>
      </ScrollBody>
      <ButtonBar>
        {week.status === 'delivered' && (
          <TextButton
            testID="result-correct"
            kind="secondary"
            className="grow"
            label={words.correct}
            onPress={onCorrect}
          />
        )}
        <TextButton
          testID="result-purchase"
          className="grow"
          label={
            shouldReview
              ? WORDING.purchase.reviewWinnings
              : getPurchaseAction(purchase, result.rank)
          }
          onPress={handleLog}
        />
      </ButtonBar>
    </>
  );
};

export default CheckedResult;
