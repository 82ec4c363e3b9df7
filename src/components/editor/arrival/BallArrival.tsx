import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Ball from '@/components/balls/Ball';
import WeekLine from '@/components/balls/WeekLine';
import Tappable from '@/components/buttons/Tappable';
import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import useBallDrop from '@/hooks/editor/useBallDrop';
import { startCountdown } from '@/hooks/startCountdown';
import useFinalControl from '@/hooks/useFinalControl';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { useMoment } from '@/providers/ClockProvider';
import { getArrival, type IArrival } from '@/utils/arrivalUtils';
import { getWeekdayIndex, getWeekId } from '@/utils/dateUtils';

import WeekSoFar from './WeekSoFar';

interface IBallArrivalProps {
  date: string;
  ball: number;
  /** The week's seven places, with or without this ball. */
  balls: (number | null)[];
}

const BALL_SIZE = 140;
const SHOWN_MS = { day: 3000, sixth: 7000, seventh: 7000 };

const words = WORDING.editor.arrival;

/** The day's ball drops into its week's line, and then gives way to This Week. */
const BallArrival = ({ date, ball, balls }: IBallArrivalProps): ReactElement => {
  const router = useRouter();
  const moment = useMoment();
  const isMotionReduced = useReducedMotion();
  const { rest, place, ballStyle, reveal, isPlaced, land } = useBallDrop();
  // A tap skips the drop, which is shown only once.
  useFinalControl();

  const weekday = getWeekdayIndex(date);
  const getLine = (own: number | null): (number | null)[] =>
    balls.map((other, index) => (index === weekday ? own : other));
  const { kind, title, note, next } = getArrival(date, getLine(ball), moment);
  const announcement = `${title}: ${ball}. ${note}`;

  const handleLeave = (to?: IArrival['next']): void => {
    land();
    if (!router.isFocused()) return;
    router.popTo('Tabs', { screen: 'ThisWeek' });
    if (to) router.navigate(to.screen, { weekId: getWeekId(date) });
  };
  const onTimeUp = useEffectEvent(handleLeave);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => startCountdown(SHOWN_MS[kind], () => onTimeUp()), [kind]);

  return (
    <View className="flex-1 overflow-hidden">
      <Tappable
        testID="ball-arrival"
        aria-label={`${announcement} ${words.tapToContinue}`}
        className="absolute inset-0"
        onPress={() => handleLeave()}
      />
      <View aria-hidden pointerEvents="none" className="flex-1 justify-center gap-5 px-4 pt-2">
        <View
          ref={rest}
          collapsable={false}
          className="z-10 items-center justify-center self-center"
          style={{ width: BALL_SIZE, height: BALL_SIZE }}
        >
          {isPlaced && !isMotionReduced ? (
            <WeekSoFar kind={kind} balls={getLine(ball)} reveal={reveal} />
          ) : (
            <Animated.View style={ballStyle}>
              <Ball number={ball} size={BALL_SIZE} />
            </Animated.View>
          )}
        </View>
        <View className="gap-2">
          <AppText variant="title" maxScale={1.2} className="text-center">
            {title}
          </AppText>
          <AppText color="soft" maxScale={1.3} className="text-center">
            {note}
          </AppText>
        </View>
        <View className="rounded-xl border border-line bg-surface p-3">
          <WeekLine
            testID="arrival-line"
            balls={getLine(isPlaced ? ball : null)}
            marked={weekday}
            renderOverMarked={() => <View ref={place} collapsable={false} className="flex-1" />}
          />
        </View>
      </View>
      <View pointerEvents="box-none" className="px-4">
        {next && (
          <TextButton testID="arrival-next" label={next.label} onPress={() => handleLeave(next)} />
        )}
        <View aria-hidden pointerEvents="none" className="h-16 justify-center">
          <AppText variant="subtitle" maxScale={1.5} className="text-center">
            {words.tapToContinue}
          </AppText>
        </View>
      </View>
    </View>
  );
};

export default BallArrival;
