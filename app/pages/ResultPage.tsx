import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import GlyphButton from '@/components/buttons/GlyphButton';
import BarHeader from '@/components/headers/BarHeader';
import NumbersToPlay from '@/components/numbers/NumbersToPlay';
import CheckedResult from '@/components/results/CheckedResult';
import ResultForm from '@/components/results/ResultForm';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import useWeekEntries from '@/hooks/results/useWeekEntries';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useWeek from '@/hooks/useWeek';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { formatDraw } from '@/utils/drawUtils';
import { getLineStatus } from '@/utils/outcomeUtils';
import { getSixNumbers } from '@/utils/weekUtils';

const words = WORDING.result;

const ResultPage = ({ route, navigation }: StackScreenProps<TRoutes, 'Result'>): ReactElement => {
  const { weekId } = route.params;
  const week = useWeek(weekId);
  const records = useWeekRecords(weekId);
  const entries = useWeekEntries(weekId);
  const today = useToday();
  const [isCorrecting, setIsCorrecting] = useState(false);

  const result = records?.result;
  const status = week && getLineStatus(week, today);
  const isTyping = status === 'delivered' && (result === null || isCorrecting);
  const sixNumbers = getSixNumbers(week?.balls ?? []);

  return (
    <Screen>
      <BarHeader title={words.title} subtitle={formatDraw(weekId)} onLeave={navigation.goBack}>
        {status === 'delivered' && (
          <GlyphButton
            testID="result-envelope"
            icon="envelope"
            label={WORDING.envelope.title}
            onPress={() => navigation.navigate('Envelope', { weekId }, { pop: true })}
          />
        )}
      </BarHeader>
      {isTyping && (
        <ResultForm weekId={weekId} stored={result ?? null} onDone={() => setIsCorrecting(false)} />
      )}
      {status &&
        status !== 'delivered' &&
        result === null &&
        (status === 'incomplete' && sixNumbers.length > 0 ? (
          <NumbersToPlay weekId={weekId} numbers={sixNumbers} status={status} />
        ) : (
          <EmptyLine message={words.whyNot[status]} />
        ))}
      {week && entries && result && !isTyping && (
        <CheckedResult
          week={week}
          entries={entries}
          result={result}
          purchase={records.purchase}
          onCorrect={() => setIsCorrecting(true)}
        />
      )}
    </Screen>
  );
};

export default ResultPage;
