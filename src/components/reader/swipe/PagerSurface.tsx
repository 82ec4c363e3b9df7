import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

interface IPagerSurfaceProps {
  gesture: PanGesture;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

const SURFACE = { flex: 1, overflow: 'hidden' } as const;

const PagerSurface = ({ gesture, onLayout, children }: IPagerSurfaceProps): ReactElement => (
  <GestureDetector gesture={gesture}>
    <View collapsable={false} style={SURFACE} onLayout={onLayout}>
      {children}
    </View>
  </GestureDetector>
);

export default PagerSurface;
