import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import BarHeader from '@/components/headers/BarHeader';
import Comparison from '@/components/results/Comparison';
import ResultForm from '@/components/results/ResultForm';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useWeek from '@/hooks/useWeek';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { formatDraw } from '@/utils/drawUtils';

const words = WORDING.result;

const ResultPage = ({ route, navigation }: StackScreenProps<TRoutes, 'Result'>): ReactElement => {
  const { weekId } = route.params;
  const week = useWeek(weekId);
  const result = useWeekRecords(weekId)?.result;
  const [isCorrecting, setIsCorrecting] = useState(false);

  const isDelivered = week?.status === 'delivered';
  const isTyping = isDelivered && (result === null || isCorrecting);

  return (
    <Screen>
      <BarHeader title={words.title} subtitle={formatDraw(weekId)} onLeave={navigation.goBack} />
      {isTyping && (
        <ResultForm weekId={weekId} stored={result ?? null} onDone={() => setIsCorrecting(false)} />
      )}
      {week && week.status !== 'delivered' && result === null && (
        <EmptyLine message={words.whyNot[week.status]} />
      )}
      {week && result && !isTyping && (
        <ScrollBody>
          <Comparison week={week} result={result} />
          <View className="grow justify-end gap-2">
            <TextButton
              testID="result-purchase"
              label={WORDING.purchase.log}
              onPress={() => navigation.navigate('Purchase', { weekId })}
            />
            {isDelivered && (
              <TextButton
                testID="result-correct"
                kind="secondary"
                label={words.correct}
                onPress={() => setIsCorrecting(true)}
              />
            )}
          </View>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ResultPage;
