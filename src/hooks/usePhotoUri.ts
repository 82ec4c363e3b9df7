import { useEffect, useMemo, useState } from 'react';

import { logFailure } from '@/device/log';
import type { TPhotoSize } from '@/device/photoFiles/IPhotoFiles';
import { useServices } from '@/providers/ServicesProvider';

/** An address to draw a stored photo from: undefined while it is sought, null if it is missing. */
const usePhotoUri = (fileUri: string | null, size: TPhotoSize): string | null | undefined => {
  const { photoFiles } = useServices().device;
  const [found, setFound] = useState<{ key: string; uri: string | null }>();

  const key = `${size} ${fileUri}`;
  const atHand = useMemo(
    () => (fileUri === null ? null : photoFiles.peekUri(fileUri, size)),
    [photoFiles, fileUri, size]
  );

  useEffect(() => {
    if (fileUri === null || atHand) return;
    let isCurrent = true;
    void photoFiles
      .getUri(fileUri, size)
      .catch((error) => {
        logFailure('Preparing a photo', error);
        // On a full disk no thumbnail can be written, but the photo itself can still be drawn.
        return photoFiles.getUri(fileUri, 'full').catch(() => null);
      })
      .then((uri) => isCurrent && setFound({ key, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoFiles, fileUri, size, key, atHand]);

  return found?.key === key ? found.uri : atHand;
};

export default usePhotoUri;
