import { useEffect } from 'react';

import { logFailure } from '@/device/log';
import { useServices } from '@/providers/ServicesProvider';

import useReaderWindow from './useReaderWindow';

/** Has a week's days and their first pictures at hand, so that a tap opens one in the next frame. */
const useReaderWarmUp = (weekId: string): void => {
  const { photoFiles } = useServices().device;
  const pages = useReaderWindow(weekId)?.pages;

  useEffect(() => {
    for (const { photo, block, day } of pages ?? []) {
      if (!photo || block > 0 || day.date < weekId) continue;
      Promise.all([
        photoFiles.getUri(photo.fileUri, 'thumbnail'),
        photoFiles.getUri(photo.fileUri, 'full')
      ]).catch((error) => logFailure('Preparing a photo', error));
    }
  }, [pages, photoFiles, weekId]);
};

export default useReaderWarmUp;
