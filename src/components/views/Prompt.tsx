import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/text/AppText';
import { GUTTER } from '@/lib/constants/layout';

interface IPromptProps {
  title: string;
  /** Text, rows and buttons. */
  children: ReactNode;
}

/** A question or a menu at the foot of an `Overlay`. */
const Prompt = ({ title, children }: IPromptProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 justify-end"
      style={{ paddingTop: top + GUTTER }}
    >
      <View className="shrink rounded-t-xl bg-ground" style={{ paddingBottom: bottom }}>
        <ScrollView contentContainerClassName="gap-3 p-4">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </View>
  );
};

export default Prompt;
