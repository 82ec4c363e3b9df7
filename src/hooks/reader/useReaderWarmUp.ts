import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

import { preparePhotos } from './preparePhotos';
import useReaderWindow from './useReaderWindow';

/** Has a week's days and their first pictures at hand, so that a tap opens one without a read. */
const useReaderWarmUp = (weekId: string): void => {
  const { photoFiles } = useServices().device;
  const days = useReaderWindow(weekId)?.days;

  useEffect(() => {
    const firsts = days?.flatMap((day) => (day.weekId === weekId ? day.photos.slice(0, 1) : []));
    preparePhotos(photoFiles, firsts ?? []);
  }, [photoFiles, days, weekId]);
};

export default useReaderWarmUp;
