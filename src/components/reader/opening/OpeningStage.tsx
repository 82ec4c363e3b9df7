import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Backdrop from '@/components/reader/parts/Backdrop';
import PagerSurface from '@/components/reader/swipe/PagerSurface';
import Slide from '@/components/reader/swipe/Slide';
import ThemeScope from '@/components/views/ThemeScope';
import { clearStageAtom, type IOpening } from '@/hooks/reader/opening/opening';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useStart from '@/hooks/reader/useStart';

import OpeningPage from './OpeningPage';

const GIVING_WAY = { duration: 140 };

/** The reader's ground and first page. It fades once the real ones lie in place behind it. */
const OpeningStage = ({ opening }: { opening: IOpening }): ReactElement => {
  const { id, target, pager, phase } = opening;
  const { touch, chrome } = pager;
  const { entry } = chrome;
  const start = useStart(target);
  const themes = useReaderThemes();
  const clearStage = useSetAtom(clearStageAtom);
  const opacity = useSharedValue(1);
  const isGone = useSharedValue(false);

  const mode = start?.mode ?? 'swipe';
  // Only a pager can take over from the stage, so a scroller is let at the finger early.
  const takesTouches = phase === 'tapped' || (phase === 'drawn' && mode === 'swipe');

  const motion = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    display: isGone.get() ? 'none' : 'flex'
  }));

  useAnimatedReaction(
    () => phase === 'drawn' && entry.get() === 1,
    (isCovered, was) => {
      if (isCovered && !was) opacity.set(withTiming(0, GIVING_WAY));
    }
  );

  // A finger that came down on the stage needs it until it lifts.
  useAnimatedReaction(
    () => opacity.get() === 0 && touch.get().action === 'none',
    (isDone, was) => {
      if (!isDone || was) return;
      // At once, or the next finger could land on it just before React takes it away.
      isGone.set(true);
      scheduleOnRN(clearStage, id);
    }
  );

  return (
    <Animated.View
      aria-hidden
      pointerEvents={takesTouches ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, motion]}
    >
      <ThemeScope
        theme={themes[mode]}
        className="flex-1"
        pointerEvents={mode === 'swipe' ? undefined : 'none'}
      >
        {start && <Backdrop chrome={chrome} />}
        <PagerSurface pager={pager} testID="stage">
          <Slide isInView pager={pager} index={0}>
            {start && <OpeningPage start={start} pager={pager} />}
          </Slide>
        </PagerSurface>
      </ThemeScope>
    </Animated.View>
  );
};

export default OpeningStage;
