import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { dateAtom, jumpAtom, positionAtom, wayBackAtom } from '@/atoms/readerAtoms';
import { useReaderStore, useReaderValue } from '@/providers/ReaderContext';
import { useServices } from '@/providers/ServicesProvider';

import useWrittenDates from './useWrittenDates';

interface IDayHandle {
  gesture: PanGesture;
  count: number;
  /** The day under the finger, or else in view, and its place among the written days. */
  date: string;
  place: number;
  isHeld: boolean;
  /** Whether the track is too short to reach every day without sliding left. */
  isCoarse: boolean;
  handleStep: (step: number) => void;
}

// With the finger this far left of the handle, it moves day by day however long the diary is.
const FINE_GEAR_FROM = 60;
const FINE_POINTS_A_DAY = 12;
/** A tap wobbles by less than this, which in a long diary would be months. */
const LEAST_DRAG = 6;

/** A handle that drags through every written day, along a track of the given length. */
const useDayHandle = (trackLength: number): IDayHandle => {
  const store = useReaderStore();
  const dateInView = useReaderValue(dateAtom);
  const { haptics } = useServices().device;
  const dates = useWrittenDates();
  const [held, setHeld] = useState<number | null>(null);
  // Touches come faster than renders, and a shared value would answer late on a phone.
  const drag = useRef({ place: 0, hasMoved: false });

  const inView = Math.max(0, dates.indexOf(dateInView));
  const pointsADay = trackLength / Math.max(1, dates.length - 1);

  const handleBegin = useLatestCallback((): void => {
    drag.current = { place: inView, hasMoved: false };
    setHeld(inView);
  });

  const handleChange = useLatestCallback(
    (touch: { changeY: number; translationX: number; translationY: number }): void => {
      const isFine = touch.translationX < -FINE_GEAR_FROM;
      const gear = isFine ? Math.max(pointsADay, FINE_POINTS_A_DAY) : pointsADay;
      const before = drag.current;
      const place = clamp(before.place + touch.changeY / gear, 0, dates.length - 1);
      if (isFine && Math.round(place) !== Math.round(before.place)) haptics.tick();
      const hasMoved = before.hasMoved || Math.abs(touch.translationY) >= LEAST_DRAG;
      drag.current = { place, hasMoved };
      if (hasMoved) setHeld(Math.round(place));
    }
  );

  const handleEnd = useLatestCallback((_: unknown, isLifted: boolean): void => {
    const date = dates[Math.round(drag.current.place)];
    if (!isLifted || !drag.current.hasMoved || !date || date === dateInView) return;
    store.set(wayBackAtom, (left) =>
      left && left.date !== dateInView && dates.includes(left.date) ? left : store.get(positionAtom)
    );
    store.set(jumpAtom, { date });
  });

  const handleRelease = useLatestCallback((): void => setHeld(null));

  const [gesture] = useState(() =>
    Gesture.Pan()
      .withTestId('day-handle')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(handleBegin)
      .onChange(handleChange)
      .onEnd(handleEnd)
      .onFinalize(handleRelease)
  );

  return {
    gesture,
    count: dates.length,
    date: dates[held ?? inView] ?? dateInView,
    place: held ?? inView,
    isHeld: held !== null,
    isCoarse: pointsADay < FINE_POINTS_A_DAY / 2,
    handleStep: (step) => {
      const date = dates[inView + step];
      if (date) store.set(jumpAtom, { date });
    }
  };
};

export default useDayHandle;
