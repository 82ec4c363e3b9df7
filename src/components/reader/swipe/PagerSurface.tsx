import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { claimTouches } from '@/device/views/views';
import { createPagerGesture } from '@/hooks/reader/pager/createPagerGesture';
import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import { resizePager } from '@/hooks/reader/pager/zoomMotion';
import useReaderScreen from '@/hooks/reader/useReaderScreen';

interface IPagerSurfaceProps {
  pager: IPagerState;
  pushed?: SharedValue<number>;
  testID?: string;
  children: ReactNode;
}

const SURFACE = { flex: 1, overflow: 'hidden' } as const;
const NOT_MOVING = ['none', 'undecided', 'ignored'];

/** Where fingers move a pager. It fills the screen. */
const PagerSurface = ({
  pager,
  pushed,
  testID = 'pager',
  children
}: IPagerSurfaceProps): ReactElement => {
  const screen = useReaderScreen();
  const [gesture] = useState(() => createPagerGesture(pager, pushed).withTestId(testID));

  useLayoutEffect(() => scheduleOnUI(resizePager, pager, screen), [pager, screen]);

  return (
    <View
      ref={(view) => claimTouches(view, () => !NOT_MOVING.includes(pager.touch.get().action))}
      style={SURFACE}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={SURFACE}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
};

export default PagerSurface;
