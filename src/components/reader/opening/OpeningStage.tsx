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
import ThemeScope from '@/components/views/ThemeScope';
import type { IOpening } from '@/hooks/reader/opening/opening';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useStart from '@/hooks/reader/useStart';

import OpeningPicture from './OpeningPicture';

interface IOpeningStageProps {
  opening: IOpening;
  onDone: () => void;
}

const GIVING_WAY = { duration: 140 };

/** The reader's ground and first picture. It fades once the real ones lie in place behind it. */
const OpeningStage = ({ opening, onDone }: IOpeningStageProps): ReactElement => {
  const { target, pager, phase } = opening;
  const { touch, chrome } = pager;
  const { entry } = chrome;
  const start = useStart(target);
  const themes = useReaderThemes();
  const opacity = useSharedValue(1);

  const motion = useAnimatedStyle(() => ({ opacity: opacity.get() }));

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
      if (isDone && !was) scheduleOnRN(onDone);
    }
  );

  return (
    <Animated.View
      aria-hidden
      pointerEvents={phase === 'tapped' ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, motion]}
    >
      {start && (
        <ThemeScope theme={themes[start.mode]} className="flex-1">
          <Backdrop chrome={chrome} />
          <OpeningPicture start={start} pager={pager} />
        </ThemeScope>
      )}
    </Animated.View>
  );
};

export default OpeningStage;
