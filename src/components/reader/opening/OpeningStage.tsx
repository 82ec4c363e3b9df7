import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Backdrop from '@/components/reader/parts/Backdrop';
import PagerSurface from '@/components/reader/swipe/PagerSurface';
import Slide from '@/components/reader/swipe/Slide';
import ThemeScope from '@/components/views/ThemeScope';
import { runAfterPaint } from '@/device/views/views';
import { clearStageAtom, type IOpening } from '@/hooks/reader/opening/opening';
import useReaderSetting from '@/hooks/reader/useReaderSetting';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import useReaderWidth from '@/hooks/reader/useReaderWidth';
import useStart from '@/hooks/reader/useStart';
import { useToday } from '@/providers/ClockProvider';
import { createPages, findPlace } from '@/utils/reader/windowUtils';

import OpeningPicture from './OpeningPicture';

const FADE = { duration: 140 };

/** Shows one picture, and follows the finger, from a tap on a day until the reader lies behind it. */
const OpeningStage = ({ opening }: { opening: IOpening }): ReactElement => {
  const { day, pager, pushed, isReaderDrawn, openReader } = opening;
  const { touch, range, transition } = pager;
  const { growth } = transition;
  const start = useStart(day?.target);
  const width = useReaderWidth();
  const today = useToday();
  const likelyMode = useReaderSetting('lastReadMode');
  const theme = useReaderThemes()[start?.mode ?? likelyMode];
  const clearStage = useSetAtom(clearStageAtom);
  const [displayed, setDisplayed] = useState<string>();

  const opacity = useDerivedValue(() =>
    isReaderDrawn.get() && growth.get() === 1 ? withTiming(0, FADE) : 1
  );
  // A finger that came down on the stage needs it until it lifts.
  const isDone = useDerivedValue(() => opacity.get() === 0 && touch.get().action === 'none');
  const fading = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    // The next finger must miss it, even before React has taken it away.
    display: isDone.get() ? 'none' : 'flex'
  }));
  const scrolling = useAnimatedStyle(() => ({ transform: [{ translateY: -pushed.get() }] }));

  const pages = start ? createPages(start.window, today) : [];
  const place = start ? findPlace(pages, start.position) : 0;
  const pagesAfter = Math.max(0, pages.length - 1 - place);
  const page = pages[place];
  // The cover stands in until the day has been read, and for a day that opens on no photo.
  const fileUri = day?.fileUri && (page?.kind === 'photo' ? page.photo.fileUri : day.fileUri);

  useLayoutEffect(() => range.set([-place, pagesAfter]), [range, place, pagesAfter]);

  // Any sooner, and drawing the reader would hold up the sharp picture.
  useEffect(() => {
    if (openReader && displayed === fileUri) runAfterPaint(openReader);
  }, [openReader, displayed, fileUri]);

  useAnimatedReaction(
    () => isDone.get(),
    (isNow) => {
      if (isNow) scheduleOnRN(clearStage);
    }
  );

  return (
    <Animated.View
      aria-hidden
      pointerEvents={openReader ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, fading]}
    >
      <ThemeScope theme={theme} className="flex-1">
        {!!fileUri && <Backdrop transition={transition} />}
        <PagerSurface pager={pager} pushed={pushed} testID="stage">
          <Animated.View style={[StyleSheet.absoluteFill, scrolling]}>
            <Slide isInView pager={pager} index={0} width={width}>
              {!!fileUri && (
                <OpeningPicture
                  pager={pager}
                  fileUri={fileUri}
                  start={start}
                  page={page}
                  onDisplay={setDisplayed}
                />
              )}
            </Slide>
          </Animated.View>
        </PagerSurface>
      </ThemeScope>
    </Animated.View>
  );
};

export default OpeningStage;
