import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import Ball from '@/components/balls/Ball';
import Glyph from '@/components/icons/Glyph';
import AppText from '@/components/text/AppText';
import { WORDING } from '@/lib/constants/wording';
import type { IArrival } from '@/utils/arrivalUtils';
import { getIssuedBalls, getSixNumbers } from '@/utils/weekUtils';

import Confetti from './Confetti';

interface IWeekSoFarProps {
  kind: IArrival['kind'];
  balls: (number | null)[];
  reveal: SharedValue<number>;
}

const NUMBER_SIZE = 66;
const THREE_WIDE = { width: 3 * NUMBER_SIZE + 2 * 8 };
const CENTRED = { position: 'absolute', width: 280, alignItems: 'center' } as const;

/** What takes the large ball's room: a count, the six numbers or the envelope. */
const WeekSoFar = ({ kind, balls, reveal }: IWeekSoFarProps): ReactElement => {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(reveal.get(), [0, 0.4, 1], [0, 1, 1]),
    transform: [{ scale: interpolate(reveal.get(), [0, 0.7, 1], [0.6, 1.06, 1]) }]
  }));
  return (
    <>
      {kind !== 'day' && <Confetti progress={reveal} />}
      <Animated.View style={[CENTRED, style]}>
        {kind === 'day' && (
          <AppText variant="hero">
            {WORDING.editor.arrival.count(getIssuedBalls(balls).length)}
          </AppText>
        )}
        {kind === 'sixth' && (
          <View testID="arrival-numbers" className="flex-row flex-wrap gap-2" style={THREE_WIDE}>
            {getSixNumbers(balls).map((number) => (
              <Ball key={number} number={number} size={NUMBER_SIZE} />
            ))}
          </View>
        )}
        {kind === 'seventh' && (
          <View className="h-32 w-32 items-center justify-center rounded-full bg-accent">
            <Glyph name="envelope" color="onAccent" size={68} />
          </View>
        )}
      </Animated.View>
    </>
  );
};

export default WeekSoFar;
