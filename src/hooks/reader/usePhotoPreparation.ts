import { useEffect } from 'react';

import { logFailure } from '@/device/log';
import type { IReaderPage } from '@/lib/types/reader/IReaderPage';
import { useServices } from '@/providers/ServicesProvider';

/** Has the pages' files found and their thumbnails made, so that each is drawn in its first frame. */
const usePhotoPreparation = (pages: IReaderPage[]): void => {
  const { photoFiles } = useServices().device;
  const list = pages.flatMap(({ photo }) => photo?.fileUri ?? []).join('\n');

  useEffect(() => {
    for (const fileUri of list.split('\n').filter(Boolean)) {
      Promise.all([
        photoFiles.getUri(fileUri, 'full'),
        photoFiles.getUri(fileUri, 'thumbnail')
      ]).catch((error) => logFailure('Preparing a photo', error));
    }
  }, [list, photoFiles]);
};

export default usePhotoPreparation;
