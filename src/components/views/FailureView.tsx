import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import ErrorNote from '@/components/text/ErrorNote';
import { getErrorMessage } from '@/utils/errorUtils';

import Screen from './Screen';
import ScrollBody from './ScrollBody';

interface IFailureViewProps {
  title: string;
  note: string;
  error: unknown;
  /** The ways on. */
  children: ReactNode;
}

const FailureView = ({ title, note, error, children }: IFailureViewProps): ReactElement => (
  <Screen>
    <ScrollBody>
      <View className="grow justify-center gap-4">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <ErrorNote message={getErrorMessage(error)} />
        <AppText>{note}</AppText>
      </View>
      {children}
    </ScrollBody>
  </Screen>
);

export default FailureView;
