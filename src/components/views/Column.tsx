import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/lib/constants/layout';

/** Keeps the app phone-wide on a wide window. */
const Column = ({ children }: { children: ReactNode }): ReactElement => (
  <View
    pointerEvents="box-none"
    className="w-full flex-1 self-center overflow-hidden"
    style={{ maxWidth: MAX_COLUMN_WIDTH }}
  >
    {children}
  </View>
);

export default Column;
