import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

interface IPromptProps {
  title: string;
  /** Text, rows and buttons. */
  children: ReactNode;
}

/** A question or a menu, as the content of a sheet. */
const Prompt = ({ title, children }: IPromptProps): ReactElement => (
  <View className="gap-3 px-4 pb-4 pt-1">
    <AppText role="heading" variant="barTitle" maxScale={2}>
      {title}
    </AppText>
    {children}
  </View>
);

export default Prompt;
