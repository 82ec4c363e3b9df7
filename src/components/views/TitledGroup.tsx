import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

import RowGroup from './RowGroup';

interface ITitledGroupProps {
  title: string;
  children: ReactNode;
}

/** A `RowGroup` under a small heading. */
const TitledGroup = ({ title, children }: ITitledGroupProps): ReactElement => (
  <View className="gap-1">
    <AppText role="heading" variant="subtitle" className="px-1">
      {title}
    </AppText>
    <RowGroup>{children}</RowGroup>
  </View>
);

export default TitledGroup;
