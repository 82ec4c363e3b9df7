import { useSetAtom } from 'jotai';
import { startTransition, useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

import { createOpening, openingAtom } from './opening/opening';
import { preparePhotos } from './preparePhotos';
import useReaderWindow from './useReaderWindow';

/** Loads a week's days and first pictures, and mounts the empty stage, ahead of any tap. */
const useReaderWarmUp = (weekId: string): void => {
  const { photoFiles } = useServices().device;
  const days = useReaderWindow(weekId)?.days;
  const setOpening = useSetAtom(openingAtom);

  useEffect(() => {
    if (!days?.length) return;
    const firsts = days.flatMap((day) => (day.weekId === weekId ? day.photos.slice(0, 1) : []));
    preparePhotos(photoFiles, firsts);
    startTransition(() => setOpening((opening) => opening ?? createOpening(0)));
  }, [photoFiles, days, weekId, setOpening]);
};

export default useReaderWarmUp;
