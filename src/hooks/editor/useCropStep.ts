import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { logFailure } from '@/device/log';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import type { ICropRect, IPhoto } from '@/lib/types/diary/IPhoto';
import { type IOpenedPhoto, keepPhoto, openPhoto } from '@/operations/keepPhoto';
import { useServices } from '@/providers/ServicesProvider';
import { getErrorMessage } from '@/utils/errorUtils';

interface ICropStep {
  opened: IOpenedPhoto | undefined;
  isBusy: boolean;
  problem: string | null;
  handleKeep: (rect: ICropRect) => void;
  handleRetry: () => void;
}

/** Loads one library photo, and stores the part of it that is chosen. */
const useCropStep = (photo: ILibraryPhoto, onKept: (photo: IPhoto) => void): ICropStep => {
  const services = useServices();
  const loading = useQuery({
    queryKey: ['library', 'open', photo.uri],
    queryFn: () => openPhoto(services, photo),
    gcTime: 0
  });

  // A second tap can come before the buttons are drawn as disabled.
  const isUnderWay = useRef(false);
  const isOpen = useRef(true);
  const [isKeeping, setIsKeeping] = useState(false);
  const [keepError, setKeepError] = useState<unknown>(null);

  const opened = loading.data;
  const isBusy = isKeeping || loading.isFetching;
  const error = isBusy ? null : (loading.error ?? keepError);

  // A crop that ends after the cropper was closed must not reach an editor that has moved on.
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const handleKeep = (rect: ICropRect): void => {
    if (!opened || isUnderWay.current) return;
    isUnderWay.current = true;
    setIsKeeping(true);
    keepPhoto(services, opened, rect).then(
      (kept) => isOpen.current && onKept(kept),
      (failure) => {
        logFailure('Keeping a photo', failure);
        isUnderWay.current = false;
        setIsKeeping(false);
        setKeepError(failure);
      }
    );
  };

  return {
    opened,
    isBusy,
    problem: error ? getErrorMessage(error) : null,
    handleKeep,
    handleRetry: () => void loading.refetch()
  };
};

export default useCropStep;
