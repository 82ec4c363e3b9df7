import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import TextButton from '@/components/buttons/TextButton';
import Receipt from '@/components/envelope/Receipt';
import SealedEnvelope from '@/components/envelope/SealedEnvelope';
import WeekCovers from '@/components/envelope/WeekCovers';
import BarHeader from '@/components/headers/BarHeader';
import ButtonBar from '@/components/views/ButtonBar';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useWeekEntries from '@/hooks/results/useWeekEntries';
import useWeekRecords from '@/hooks/results/useWeekRecords';
import useEnvelope from '@/hooks/week/useEnvelope';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useToday } from '@/providers/ClockProvider';
import { getLineStatus } from '@/utils/outcomeUtils';

const words = WORDING.envelope;

const EnvelopePage = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Envelope'>): ReactElement => {
  const { weekId } = route.params;
  const { week, isSealed, handleOpen } = useEnvelope(weekId);
  const entries = useWeekEntries(weekId);
  const records = useWeekRecords(weekId);
  const today = useToday();

  const isDelivered = week?.status === 'delivered';

  return (
    <Screen>
      <BarHeader title={words.title} onLeave={navigation.goBack} />
      {week && !isDelivered && (
        <EmptyLine
          message={getLineStatus(week, today) === 'incomplete' ? words.noLine : words.notYet}
        />
      )}
      {isDelivered && isSealed && <SealedEnvelope weekId={weekId} onOpen={handleOpen} />}
      {isDelivered && !isSealed && entries && records && (
        <>
          <ScrollBody>
            <View className="grow justify-center">
              <Animated.View entering={FadeInDown.duration(400)} style={{ gap: 16 }}>
                <Receipt week={week} />
                <WeekCovers entries={entries} />
              </Animated.View>
            </View>
          </ScrollBody>
          <ButtonBar>
            <TextButton
              testID="envelope-share"
              kind="secondary"
              className="grow"
              label={words.share}
              onPress={() => navigation.navigate('ShareWeek', { weekId })}
            />
            <TextButton
              testID="envelope-result"
              className="grow"
              label={records.result ? words.seeResult : words.checkResult}
              onPress={() => navigation.navigate('Result', { weekId })}
            />
          </ButtonBar>
        </>
      )}
    </Screen>
  );
};

export default EnvelopePage;
