import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import useDiaryQuery from '@/hooks/useDiaryQuery';
import { useServices } from '@/providers/ServicesProvider';
import { getWrittenDates } from '@/storage/readerStorage';
import { clampTo } from '@/utils/reader/zoomUtils';

interface IDayScrubber {
  gesture: PanGesture;
  count: number;
  /** The place among the written days of the day in view, or of the one under the finger. */
  place: number;
  /** The day under the finger, while there is one. */
  heldDate: string | undefined;
  /** Whether the track is too short to reach every day without the slower gear. */
  isCoarse: boolean;
  handleStep: (step: number) => void;
}

// With the finger this far from the edge, each day takes the same stretch however long the diary.
const FINE_GEAR_FROM = 60;
const FINE_POINTS_A_DAY = 12;

/** A handle that drags through every written day, along a track of the given length. */
const useDayScrubber = (
  date: string,
  trackLength: number,
  onChoose: (date: string) => void
): IDayScrubber => {
  const { haptics } = useServices().device;
  const dates =
    useDiaryQuery(['writtenDates'], getWrittenDates, { structuralSharing: false }) ?? [];
  const [held, setHeld] = useState<number | null>(null);
  // Touches can come faster than renders.
  const dragged = useSharedValue(0);

  const inView = Math.max(0, dates.indexOf(date));
  const last = dates.length - 1;
  const pointsADay = trackLength / Math.max(1, last);

  const choose = (place: number): void => {
    const chosen = dates[Math.round(place)];
    if (chosen && chosen !== date) onChoose(chosen);
  };

  const gesture = Gesture.Pan()
    .withTestId('day-handle')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      dragged.set(inView);
      setHeld(inView);
    })
    .onChange(({ changeY, translationX }) => {
      const isFine = translationX < -FINE_GEAR_FROM;
      const before = dragged.get();
      const place = clampTo(
        before + changeY / (isFine ? Math.max(pointsADay, FINE_POINTS_A_DAY) : pointsADay),
        [0, last]
      );
      if (isFine && Math.round(place) !== Math.round(before)) haptics.tick();
      dragged.set(place);
      setHeld(Math.round(place));
    })
    .onEnd((_, isLifted) => isLifted && choose(dragged.get()))
    .onFinalize(() => setHeld(null));

  return {
    gesture,
    count: dates.length,
    place: held ?? inView,
    heldDate: held === null ? undefined : dates[held],
    isCoarse: pointsADay < FINE_POINTS_A_DAY / 2,
    handleStep: (step) => choose(inView + step)
  };
};

export default useDayScrubber;
