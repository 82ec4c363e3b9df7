import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

const Section = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <View className="gap-2">
    <AppText role="heading" aria-level={2} variant="strong">
      {title}
    </AppText>
    {children}
  </View>
);

export default Section;
