import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View, ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';

import { useServices } from '@/providers/ServicesProvider';

interface IBallDrop {
  /** Where the ball rests at first, and its place in the line. */
  rest: RefObject<View | null>;
  place: RefObject<View | null>;
  ballStyle: AnimatedStyle<ViewStyle>;
  /** Rises from 0 to 1 once the ball is in its place. */
  reveal: SharedValue<number>;
  isPlaced: boolean;
  /** Gives the landing's haptic tap now, if it has not been given. */
  land: () => void;
}

const FALL_MS = 900;
// The bounce curve first touches down at 1/2.75 of its time.
const LANDING_MS = FALL_MS / 2.75;
const DROP_AT_MS = 1250;
const DROP_MS = 420;
// The drop starts a frame or two after its timer.
const PLACED_AT_MS = DROP_AT_MS + DROP_MS + 50;
const REVEAL_MS = 900;

/** A ball bounces in and rests, and then drops into its place. With reduced motion it is there. */
const useBallDrop = (): IBallDrop => {
  const { haptics } = useServices().device;
  const isMotionReduced = useReducedMotion();

  const rest = useRef<View>(null);
  const place = useRef<View>(null);
  const hasLanded = useRef(false);
  const [isPlaced, setIsPlaced] = useState(isMotionReduced);

  const fall = useSharedValue(isMotionReduced ? 1 : 0);
  const roll = useSharedValue(isMotionReduced ? 1 : 0);
  const drop = useSharedValue(0);
  const reveal = useSharedValue(0);
  const target = useSharedValue({ x: 0, y: 0, scale: 1 });

  const ballStyle = useAnimatedStyle(() => {
    const { x, y, scale } = target.get();
    const progress = drop.get();
    return {
      transform: [
        // It hops up a little before it falls.
        { translateY: (fall.get() - 1) * 480 + y * progress * (1.6 * progress - 0.6) },
        { translateX: (roll.get() - 1) * 110 + x * progress },
        { rotate: `${(roll.get() - 1) * 400}deg` },
        { scale: interpolate(progress, [0, 1], [1, scale]) }
      ]
    };
  });

  const land = (): void => {
    if (!hasLanded.current) haptics.tap();
    hasLanded.current = true;
  };
  const onLanding = useEffectEvent(land);

  const onDrop = useEffectEvent(() => {
    const from = rest.current?.getBoundingClientRect();
    const to = place.current?.getBoundingClientRect();
    if (!from?.width || !to) return;
    target.set({
      x: to.left + to.width / 2 - from.left - from.width / 2,
      y: to.top + to.height / 2 - from.top - from.height / 2,
      scale: to.width / from.width
    });
    drop.set(withTiming(1, { duration: DROP_MS, easing: Easing.linear }));
  });

  const onPlaced = useEffectEvent(() => {
    haptics.tick();
    setIsPlaced(true);
    reveal.set(withTiming(1, { duration: REVEAL_MS, easing: Easing.out(Easing.cubic) }));
  });

  useEffect(() => {
    if (isMotionReduced) return onLanding();
    fall.set(withTiming(1, { duration: FALL_MS, easing: Easing.bounce }));
    roll.set(withTiming(1, { duration: FALL_MS + 100, easing: Easing.out(Easing.quad) }));
    const timers = [
      setTimeout(() => onLanding(), LANDING_MS),
      setTimeout(() => onDrop(), DROP_AT_MS),
      setTimeout(() => onPlaced(), PLACED_AT_MS)
    ];
    return () => timers.forEach(clearTimeout);
  }, [fall, isMotionReduced, roll]);

  return { rest, place, ballStyle, reveal, isPlaced, land };
};

export default useBallDrop;
