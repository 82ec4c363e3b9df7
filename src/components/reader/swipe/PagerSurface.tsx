import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { claimTouches } from '@/device/views/views';
import type { IPager } from '@/hooks/reader/pager/usePager';

interface IPagerSurfaceProps extends Pick<IPager, 'pager' | 'gesture'> {
  onLayout: IPager['handleLayout'];
  children: ReactNode;
}

const SURFACE = { flex: 1, overflow: 'hidden' } as const;
const NOT_MOVING = ['none', 'undecided', 'spent'];

const PagerSurface = ({ pager, gesture, onLayout, children }: IPagerSurfaceProps): ReactElement => (
  <View
    ref={(view) => claimTouches(view, () => !NOT_MOVING.includes(pager.touch.get().action))}
    testID="reader-pager"
    style={SURFACE}
    onLayout={onLayout}
  >
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={SURFACE}>
        {children}
      </View>
    </GestureDetector>
  </View>
);

export default PagerSurface;
