import { useRoute } from '@react-navigation/native';
import { useStore } from 'jotai';
import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';

import { runAfterPaint } from '@/device/views/views';
import useRouter from '@/hooks/useRouter';
import type { TRoutes } from '@/lib/types/TRoutes';

import { createChrome } from './chrome';
import {
  GROWTH,
  type IOpening,
  measureThumbnail,
  openingAtom,
  thumbnails
} from './opening/opening';
import { createPagerState } from './pager/pagerState';

interface IReaderLink {
  /** For the thumbnail that the picture grows from, and returns to. */
  thumbnailRef: Ref<View>;
  handlePressIn: () => void;
  handlePress: () => void;
}

// At 0 the picture is not drawn, so it starts a step along.
const FIRST_ENTRY = 0.05;

/** What a row or cell needs to open a written day: a touch loads its picture, and a tap grows it. */
const useReaderLink = (target: TRoutes['Reader']): IReaderLink => {
  const router = useRouter();
  const screen = useRoute().key;
  const store = useStore();
  const thumbnailRef = useRef<View>(null);
  const touched = useRef<IOpening>(null);
  const { date } = target;

  useEffect(() => {
    const thumbnail = { screen, date, ref: thumbnailRef };
    thumbnails.add(thumbnail);
    return () => void thumbnails.delete(thumbnail);
  }, [screen, date]);

  const handlePressIn = (): void => {
    const last = store.get(openingAtom);
    if (last?.phase === 'tapped') return;
    const pager = createPagerState(createChrome(0));
    touched.current = { id: (last?.id ?? 0) + 1, target, screen, pager, phase: 'touched' };
    store.set(openingAtom, touched.current);
  };

  const handlePress = (): void => {
    // A key or a screen reader taps without a touch.
    if (!touched.current || store.get(openingAtom) !== touched.current) handlePressIn();
    const opening = store.get(openingAtom);
    if (opening?.phase !== 'touched') return;
    const { origin, entry } = opening.pager.chrome;
    origin.set(measureThumbnail(thumbnailRef.current));
    entry.set(FIRST_ENTRY);
    entry.set(withTiming(1, GROWTH));
    store.set(openingAtom, { ...opening, phase: 'tapped' });
    runAfterPaint(() => router.push('Reader', opening.target));
  };

  return { thumbnailRef, handlePressIn, handlePress };
};

export default useReaderLink;
