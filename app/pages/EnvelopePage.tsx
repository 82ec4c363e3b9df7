import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import TextButton from '@/components/buttons/TextButton';
import Receipt from '@/components/envelope/Receipt';
import SealedEnvelope from '@/components/envelope/SealedEnvelope';
import BarHeader from '@/components/headers/BarHeader';
import EmptyLine from '@/components/views/EmptyLine';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useEnvelope from '@/hooks/week/useEnvelope';
import { WORDING } from '@/lib/constants/wording';
import type { TRoutes } from '@/lib/types/TRoutes';

const words = WORDING.envelope;

const EnvelopePage = ({
  route,
  navigation
}: StackScreenProps<TRoutes, 'Envelope'>): ReactElement => {
  const { weekId } = route.params;
  const { week, isSealed, handleOpen } = useEnvelope(weekId);
  const isDelivered = week?.status === 'delivered';
  return (
    <Screen>
      <BarHeader title={words.title} onLeave={navigation.goBack} />
      <ScrollBody>
        {week && !isDelivered && (
          <EmptyLine message={week.status === 'incomplete' ? words.noLine : words.notYet} />
        )}
        {isDelivered && isSealed && <SealedEnvelope weekId={weekId} onOpen={handleOpen} />}
        {isDelivered && !isSealed && (
          <>
            <View className="grow justify-center">
              <Animated.View entering={FadeInDown.duration(400)}>
                <Receipt week={week} />
              </Animated.View>
            </View>
            <View className="gap-2">
              <TextButton
                testID="envelope-result"
                label={words.checkResult}
                onPress={() => navigation.navigate('Result', { weekId })}
              />
              <TextButton
                testID="envelope-share"
                kind="secondary"
                label={words.share}
                onPress={() => navigation.navigate('ShareWeek', { weekId })}
              />
            </View>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default EnvelopePage;
