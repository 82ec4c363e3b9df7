import { lazy, type ReactElement, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import { WORDING } from '@/lib/constants/wording';
import { getErrorMessage, isDamage } from '@/utils/errorUtils';

import Screen from './Screen';
import ScrollBody from './ScrollBody';

interface IFailureViewProps {
  title: string;
  note: string;
  error: unknown;
  /** The ways on. */
  children: ReactNode;
}

const DamageActions = lazy(() => import('@/components/damage/DamageActions'));

const FailureView = ({ title, note, error, children }: IFailureViewProps): ReactElement => (
  <Screen>
    <ScrollBody>
      <View className="grow justify-center gap-4">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ErrorNote message={getErrorMessage(error)} />
        <AppText>{isDamage(error) ? WORDING.failure.damage.note : note}</AppText>
      </View>
      <Suspense>{isDamage(error) && <DamageActions />}</Suspense>
      {children}
    </ScrollBody>
  </Screen>
);

export default FailureView;
