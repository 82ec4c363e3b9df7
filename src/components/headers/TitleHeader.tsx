import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

interface ITitleHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** The head of a tab. */
const TitleHeader = ({ title, subtitle, children }: ITitleHeaderProps): ReactElement => (
  <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-1 pt-4">
    <View className="shrink">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="subtitle" maxScale={1.5}>
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default TitleHeader;
