import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

/** An empty state: one centred line. */
const EmptyLine = ({ message }: { message: string }): ReactElement => (
  <View className="grow items-center justify-center p-8">
    <AppText color="soft" className="text-center">
      {message}
    </AppText>
  </View>
);

export default EmptyLine;
