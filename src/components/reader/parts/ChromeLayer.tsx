import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getChromeOpacity, type IChrome } from '@/hooks/reader/chrome';

interface IChromeLayerProps {
  chrome: IChrome;
  /** How far it slides as it hides. Negative is upwards. */
  slide: number;
  style?: ViewStyle;
  children: ReactNode;
}

// Once hidden it must take no taps, yet stay within a screen reader's reach.
const OUT_OF_REACH = 20;

/** Something that hides with the rest of the chrome. */
const ChromeLayer = ({ chrome, slide, style, children }: IChromeLayerProps): ReactElement => {
  const motion = useAnimatedStyle(() => {
    const presence = chrome.presence.get();
    return {
      opacity: getChromeOpacity(chrome),
      transform: [{ translateY: slide * (presence === 0 ? OUT_OF_REACH : 1 - presence) }]
    };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[style, motion]}>
      {children}
    </Animated.View>
  );
};

export default ChromeLayer;
