import { useRoute } from '@react-navigation/native';
import { noop, once } from 'es-toolkit/function';
import { useStore } from 'jotai';
import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import useRouter from '@/hooks/useRouter';
import type { TRoutes } from '@/lib/types/TRoutes';
import { useServices } from '@/providers/ServicesProvider';
import { pushReader } from '@/utils/reader/pushReader';

import { createOpening, openingAtom } from './opening/opening';
import { measureThumbnail, thumbnails } from './opening/thumbnails';
import { GROWTH } from './transition';

interface IReaderLink {
  /** For the thumbnail that the picture grows from, and returns to. */
  thumbnailRef: Ref<View>;
  handlePressIn: () => void;
  handlePress: () => void;
}

// At 0 the picture is not drawn, so it starts a step along.
const FIRST_GROWTH = 0.05;

/** What a row or cell needs to open a written day: a touch loads its picture, and a tap grows it. */
const useReaderLink = (target: TRoutes['Reader'], cover: string | null = null): IReaderLink => {
  const router = useRouter();
  const screen = useRoute().key;
  const store = useStore();
  const { photoFiles } = useServices().device;
  const thumbnailRef = useRef<View>(null);

  const { date } = target;
  const day = { target, screen, fileUri: target.offset === undefined ? cover : null };

  useEffect(() => {
    const thumbnail = { screen, date, ref: thumbnailRef };
    thumbnails.add(thumbnail);
    return () => void thumbnails.delete(thumbnail);
  }, [screen, date]);

  const handlePressIn = (): void => {
    // Sought while the stage renders. Its picture asks again, and reports a failure.
    if (day.fileUri) photoFiles.getUri(day.fileUri, 'full').catch(noop);
    const opening = store.get(openingAtom) ?? createOpening(0);
    if (!opening.openReader) store.set(openingAtom, { ...opening, day });
  };

  const handlePress = (): void => {
    const opening = store.get(openingAtom) ?? createOpening(0);
    if (opening.openReader) return;
    const { origin, growth } = opening.pager.transition;
    const openReader = once(() => router.dispatch(pushReader(target)));
    store.set(openingAtom, { ...opening, day, openReader });
    if (!day.fileUri) {
      growth.set(1);
      return openReader();
    }
    origin.set(measureThumbnail(thumbnailRef.current));
    growth.set(FIRST_GROWTH);
    // The stage opens the reader sooner, unless its picture is slow or damaged.
    growth.set(withTiming(1, GROWTH, () => scheduleOnRN(openReader)));
  };

  return { thumbnailRef, handlePressIn, handlePress };
};

export default useReaderLink;
