import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated';

import Ball from '@/components/balls/Ball';
import AppText from '@/components/text/AppText';
import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { useServices } from '@/providers/ServicesProvider';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatWeekday } from '@/utils/formatUtils';

import Confetti from './Confetti';

interface IBallArrivalProps {
  date: string;
  ball: number;
  onDone: () => void;
}

const BALL_SIZE = 132;
const FALL_MS = 1000;
// The bounce curve first touches down at 1/2.75 of its time.
const LANDING_MS = FALL_MS / 2.75;
const SHOWN_MS = 2100;

const words = WORDING.editor;

/** The day's ball rolls in and bounces to rest. A tap, or a moment's wait, moves on. */
const BallArrival = ({ date, ball, onDone }: IBallArrivalProps): ReactElement => {
  const { haptics } = useServices().device;
  const isMotionReduced = useReducedMotion();

  const hasLanded = useRef(false);

  // With reduced motion each of these jumps to its end.
  const fall = useSharedValue(0);
  const roll = useSharedValue(0);
  const burst = useSharedValue(0);
  const ballStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(fall.get(), [0, 1], [-480, 0]) },
      { translateX: interpolate(roll.get(), [0, 1], [-110, 0]) },
      { rotate: `${interpolate(roll.get(), [0, 1], [-400, 0])}deg` }
    ]
  }));
  const captionStyle = useAnimatedStyle(() => ({ opacity: burst.get() }));

  const weekday = getWeekdayIndex(date);
  const title = weekday === SATURDAY ? words.bonusBall : words.ballOf(formatWeekday(weekday));
  const announcement = `${title}: ${ball}`;

  const land = (): void => {
    if (!hasLanded.current) haptics.tap();
    hasLanded.current = true;
  };
  const handleDone = (): void => {
    land();
    onDone();
  };
  const onLanding = useEffectEvent(land);
  const onTimeUp = useEffectEvent(handleDone);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    fall.set(withTiming(1, { duration: FALL_MS, easing: Easing.bounce }));
    roll.set(withTiming(1, { duration: FALL_MS + 100, easing: Easing.out(Easing.quad) }));
    burst.set(
      withDelay(LANDING_MS, withTiming(1, { duration: 900, easing: Easing.out(Easing.cubic) }))
    );
    const timers = [
      setTimeout(() => onLanding(), isMotionReduced ? 0 : LANDING_MS),
      setTimeout(() => onTimeUp(), SHOWN_MS)
    ];
    return () => timers.forEach(clearTimeout);
  }, [announcement, burst, fall, isMotionReduced, roll]);

  return (
    <Pressable
      testID="ball-arrival"
      role="button"
      aria-label={`${announcement}. ${words.tapToContinue}`}
      className="flex-1 items-center justify-center gap-24 overflow-hidden p-4"
      onPress={handleDone}
    >
      <View className="items-center justify-center">
        {!isMotionReduced && <Confetti progress={burst} />}
        <Animated.View style={ballStyle}>
          <Ball number={ball} size={BALL_SIZE} />
        </Animated.View>
      </View>
      <Animated.View style={captionStyle}>
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText variant="subtitle" className="mt-2 text-center">
          {words.tapToContinue}
        </AppText>
      </Animated.View>
    </Pressable>
  );
};

export default BallArrival;
