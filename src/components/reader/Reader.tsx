import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dateAtom, jumpsAtom, modeAtom, pageAtom } from '@/atoms/readerAtoms';
import ThemeScope from '@/components/views/ThemeScope';
import type { IOpening } from '@/hooks/reader/opening/opening';
import { findThumbnail } from '@/hooks/reader/opening/thumbnails';
import { createTransition, GROWTH } from '@/hooks/reader/transition';
import useChrome from '@/hooks/reader/useChrome';
import useOpenReader from '@/hooks/reader/useOpenReader';
import useReachedDate from '@/hooks/reader/useReachedDate';
import useReaderThemes from '@/hooks/reader/useReaderThemes';
import type { IStart } from '@/hooks/reader/useStart';
import useRouter from '@/hooks/useRouter';
import { ReaderContext } from '@/providers/ReaderContext';

import ContinuousMode from './continuous/ContinuousMode';
import DayHandle from './continuous/handle/DayHandle';
import WayBack from './continuous/handle/WayBack';
import ReaderHeader from './header/ReaderHeader';
import UnsavedEdit from './header/UnsavedEdit';
import Backdrop from './parts/Backdrop';
import SwipeMode from './swipe/SwipeMode';

interface IReaderProps {
  start: IStart;
  opening: IOpening | undefined;
}

const FILL = { flex: 1 };

const isLoadedAtom = atom((get) => get(pageAtom) !== undefined);

/** The diary, opened at a day, in either mode. A jump mounts the mode anew at the position. */
const Reader = ({ start, opening }: IReaderProps): ReactElement => {
  const router = useRouter();
  const isFocused = useIsFocused();
  const store = useOpenReader(start);
  const chrome = useChrome(start.mode === 'swipe' ? opening?.pager.chrome : undefined);
  const [transition] = useState(() => opening?.pager.transition ?? createTransition());
  const mode = useAtomValue(modeAtom, { store });
  const jumps = useAtomValue(jumpsAtom, { store });
  const isLoaded = useAtomValue(isLoadedAtom, { store });
  const theme = useReaderThemes()[mode];
  useReachedDate(store);

  const { growth, pull, origin } = transition;
  const handedOver = jumps === 0 ? opening : undefined;

  // Unseen until the stage's picture has finished growing, or it would show around it.
  const motion = useAnimatedStyle(() => ({
    opacity: growth.get() < 1 && pull.get() === 0 ? 0 : 1
  }));

  const handleLeave = (): void => {
    if (router.isFocused()) router.goBack();
  };

  const handleDismiss = (): void => {
    origin.set(findThumbnail(opening?.day?.screen, store.get(dateAtom)));
    growth.set(withTiming(0, GROWTH, () => scheduleOnRN(handleLeave)));
  };

  return (
    <ReaderContext value={store}>
      {isFocused && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
      <Animated.View style={[FILL, motion]} onAccessibilityEscape={handleLeave}>
        <ThemeScope theme={theme} className="flex-1 overflow-hidden">
          <Backdrop transition={transition} />
          <ReaderHeader chrome={chrome} />
          <UnsavedEdit chrome={chrome} />
          {isLoaded && mode === 'swipe' && (
            <SwipeMode
              key={jumps}
              chrome={chrome}
              transition={transition}
              opening={handedOver}
              onDismiss={handleDismiss}
            />
          )}
          {isLoaded && mode === 'scroll' && (
            <ContinuousMode key={jumps} chrome={chrome} pushed={handedOver?.pushed} />
          )}
          {mode === 'scroll' && <DayHandle chrome={chrome} />}
          <WayBack chrome={chrome} />
        </ThemeScope>
      </Animated.View>
    </ReaderContext>
  );
};

export default Reader;
