import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { IChrome } from '@/hooks/reader/chrome';

interface IChromeLayerProps {
  chrome: IChrome;
  /** How far it slides as it hides. Negative is upwards. */
  slide: number;
  style?: ViewStyle;
  children: ReactNode;
}

// Once hidden it slides this many times as far, off the screen, where it can take no tap.
const OUT_OF_REACH = 20;

/** Something that hides with the rest of the chrome. */
const ChromeLayer = ({ chrome, slide, style, children }: IChromeLayerProps): ReactElement => {
  const { presence } = chrome;
  const motion = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [{ translateY: slide * (presence.get() === 0 ? OUT_OF_REACH : 1 - presence.get()) }]
  }));
  return (
    <Animated.View pointerEvents="box-none" style={[style, motion]}>
      {children}
    </Animated.View>
  );
};

export default ChromeLayer;
