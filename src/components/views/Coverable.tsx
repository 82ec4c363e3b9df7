import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COVERED_PROPS } from '@/device/views/views';

/** A screen that stays drawn behind another, and must be out of reach meanwhile. */
const Coverable = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-1" {...(useIsFocused() ? undefined : COVERED_PROPS)}>
    {children}
  </View>
);

export default Coverable;
