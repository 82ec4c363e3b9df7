import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Paper from './Paper';

interface IScreenProps {
  /** The tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The theme's ground, with its content inside the safe area. */
const Screen = ({ isTab = false, children }: IScreenProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}>
      <Paper />
      {children}
    </View>
  );
};

export default Screen;
