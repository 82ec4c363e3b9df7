import { useSetAtom } from 'jotai';
import { startTransition, useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

import { readyStageAtom } from './opening/opening';
import { preparePhotos } from './preparePhotos';
import useReaderWindow from './useReaderWindow';

/** Has a week's days, their first pictures and the stage at hand, so that a tap waits for none. */
const useReaderWarmUp = (weekId: string): void => {
  const { photoFiles } = useServices().device;
  const days = useReaderWindow(weekId)?.days;
  const readyStage = useSetAtom(readyStageAtom);

  useEffect(() => {
    if (!days?.length) return;
    const firsts = days.flatMap((day) => (day.weekId === weekId ? day.photos.slice(0, 1) : []));
    preparePhotos(photoFiles, firsts);
    startTransition(() => readyStage());
  }, [photoFiles, days, weekId, readyStage]);
};

export default useReaderWarmUp;
