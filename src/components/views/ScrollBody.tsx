import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import TopFade from './TopFade';

/** A screen's scrolling content, with the usual margins and gaps. */
const ScrollBody = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-1">
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-4 pb-4 pt-3"
    >
      {children}
    </ScrollView>
    <TopFade />
  </View>
);

export default ScrollBody;
