import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/lib/constants/layout';

interface IColumnProps {
  maxWidth?: number;
  children: ReactNode;
}

/** Keeps the app phone-wide on a wide window. */
const Column = ({ maxWidth = MAX_COLUMN_WIDTH, children }: IColumnProps): ReactElement => (
  <View
    pointerEvents="box-none"
    className="w-full flex-1 self-center overflow-hidden"
    style={{ maxWidth }}
  >
    {children}
  </View>
);

export default Column;
