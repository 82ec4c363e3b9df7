import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { COVERED_PROPS } from '@/device/views/views';

// On Android a gesture is looked for under whatever part of the front screen has none.
const COVERED: ViewProps = { ...COVERED_PROPS, pointerEvents: 'none' };

/** A screen that stays drawn behind another, and must be out of reach meanwhile. */
const Coverable = ({ children }: { children: ReactNode }): ReactElement => (
  // Flattened while in front, it would have its children moved to another native parent each time.
  <View collapsable={false} className="flex-1" {...(useIsFocused() ? undefined : COVERED)}>
    {children}
  </View>
);

export default Coverable;
