import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { once } from 'es-toolkit/function';
import { useStore } from 'jotai';
import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { runAfterPaint } from '@/device/views/views';
import useRouter from '@/hooks/useRouter';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useServices } from '@/providers/ServicesProvider';
import { getWeekId } from '@/utils/dateUtils';

import {
  GROWTH,
  measureThumbnail,
  openingAtom,
  readyStageAtom,
  thumbnails
} from './opening/opening';
import { getWindowQuery } from './useReaderWindow';

interface IReaderLink {
  /** For the thumbnail that the picture grows from, and returns to. */
  thumbnailRef: Ref<View>;
  handlePressIn: () => void;
  handlePress: () => void;
}

// At 0 the picture is not drawn, so it starts a step along.
const FIRST_ENTRY = 0.05;

/** What a row or cell needs to open a written day: a touch loads its picture, and a tap grows it. */
const useReaderLink = (target: TRoutes['Reader'], _fileUri?: string | null): IReaderLink => {
  const router = useRouter();
  const screen = useRoute().key;
  const queryClient = useQueryClient();
  const { database } = useServices();
  const store = useStore();
  const thumbnailRef = useRef<View>(null);
  const { date } = target;

  useEffect(() => {
    const thumbnail = { screen, date, ref: thumbnailRef };
    thumbnails.add(thumbnail);
    return () => void thumbnails.delete(thumbnail);
  }, [screen, date]);

  const handlePressIn = (): void => {
    store.set(readyStageAtom, { target, screen });
    // Left to itself, the stage would hear of the read only after a timer.
    void queryClient
      .prefetchQuery(getWindowQuery(database, getWeekId(date)))
      .then(() => store.set(readyStageAtom));
  };

  const handlePress = (): void => {
    // A screen reader taps without a touch.
    store.set(readyStageAtom, { target, screen });
    const opening = store.get(openingAtom);
    if (opening?.phase !== 'waiting') return;
    const { origin, entry } = opening.pager.chrome;
    // The stage calls it once the picture shows, and the end of the growth in any case.
    const openReader = once(() => runAfterPaint(() => router.push('Reader', target)));
    origin.set(measureThumbnail(thumbnailRef.current));
    entry.set(FIRST_ENTRY);
    entry.set(withTiming(1, GROWTH, () => scheduleOnRN(openReader)));
    store.set(openingAtom, { ...opening, phase: 'tapped', openReader });
  };

  return { thumbnailRef, handlePressIn, handlePress };
};

export default useReaderLink;
