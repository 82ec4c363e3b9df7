import type { ReactElement } from 'react';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BALL_COLORS } from '@/lib/constants/lottery';

interface IConfettiProps {
  /** From 0 to 1. Nothing shows at either end. */
  progress: SharedValue<number>;
}

const SCRAPS = 18;

const Scrap = ({ progress, index }: IConfettiProps & { index: number }): ReactElement => {
  const angle = (index * 360) / SCRAPS;
  const reach = 115 + ((index * 7) % 4) * 16;
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${angle}deg` },
      { translateY: interpolate(progress.get(), [0, 1], [40, reach]) },
      { rotate: `${progress.get() * (index % 2 ? 200 : -140)}deg` }
    ]
  }));
  const backgroundColor = BALL_COLORS[index % BALL_COLORS.length];
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 8, height: 14, borderRadius: 2, backgroundColor },
        style
      ]}
    />
  );
};

/** Scraps of paper in the balls' colours, thrown out from the centre of their parent. */
const Confetti = ({ progress }: IConfettiProps): ReactElement => (
  <>
    {Array.from({ length: SCRAPS }, (_, index) => (
      <Scrap key={index} index={index} progress={progress} />
    ))}
  </>
);

export default Confetti;
