import { useMutation, useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, useState } from 'react';

import { logFailure } from '@/device/log';
import type { ILibraryPhoto } from '@/device/photoLibrary/IPhotoLibrary';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import { type IOpenedPhoto, keepPhoto, openPhoto } from '@/operations/keepPhoto';
import { useServices } from '@/providers/ServicesProvider';
import { getCropRect, type ICrop, UNCROPPED } from '@/utils/cropUtils';
import { getErrorMessage } from '@/utils/errorUtils';
import type { ISize } from '@/utils/photoUtils';

export interface ICropperProps {
  chosen: ILibraryPhoto[];
  /** Called as each photo is cropped, so that closing halfway keeps those that are done. */
  onAdd: (photo: IPhoto) => void;
  /** Going back from the first photo. */
  onBack: () => void;
  onClose: () => void;
}

interface ICropper {
  index: number;
  opened: IOpenedPhoto | undefined;
  /** How the photo lies at first: as it was kept, if it has been. */
  start: ICrop;
  isBusy: boolean;
  problem: string | null;
  handleShape: (frameShape: ISize | null) => void;
  handleKeep: (crop: ICrop) => void;
  /** Also keeps each later photo: as it was cropped, or else whole. It stops at one that fails. */
  handleKeepRest: (crop: ICrop) => void;
  handleSkip: () => void;
  handlePrevious: () => void;
  handleRetry: () => void;
}

/** Takes library photos one after another, and stores the part of each that is chosen. */
const useCropper = ({ chosen, onAdd, onBack, onClose }: ICropperProps): ICropper => {
  const services = useServices();

  const [{ index, start }, setStep] = useState({ index: 0, start: UNCROPPED });
  const kept = useRef(new Map<number, ICrop>());
  // A second tap can come before the buttons are drawn as disabled.
  const isUnderWay = useRef(false);
  const isOpen = useRef(true);

  const open = (at: number): Promise<IOpenedPhoto> =>
    openPhoto(services, chosen[at] as ILibraryPhoto);

  const getStart = (at: number): ICrop => kept.current.get(at) ?? UNCROPPED;

  const goTo = (at: number): void => {
    if (at < 0) onBack();
    else if (at === chosen.length) onClose();
    else setStep({ index: at, start: getStart(at) });
  };

  const keep = async (at: number, opened: IOpenedPhoto, crop: ICrop): Promise<void> => {
    if (!isEqual(crop, kept.current.get(at))) {
      const photo = await keepPhoto(services, opened, getCropRect(opened.shape, crop));
      if (!isOpen.current) return;
      kept.current.set(at, crop);
      onAdd(photo);
    }
    goTo(at + 1);
  };

  const keeping = useMutation({
    mutationFn: async (job: { opened: IOpenedPhoto; crop: ICrop; isAll: boolean }) => {
      await keep(index, job.opened, job.crop);
      for (let at = index + 1; job.isAll && isOpen.current && at < chosen.length; at++) {
        // One that will not load is tried again as the current photo, which then says why.
        const opened = await open(at).catch(() => null);
        if (!opened) return;
        await keep(at, opened, getStart(at));
      }
    },
    onError: (error) => logFailure('Keeping a photo', error),
    onSettled: () => (isUnderWay.current = false)
  });
  const isKeepingAll = keeping.isPending && keeping.variables.isAll;

  const loading = useQuery({
    queryKey: ['library', 'open', chosen[index]?.uri],
    queryFn: () => open(index),
    enabled: !isKeepingAll,
    gcTime: 0
  });

  const opened = loading.data;
  const isBusy = keeping.isPending || loading.isFetching;
  const error = isBusy ? null : (loading.error ?? keeping.error);

  // A crop that ends after the cropper was closed must not reach an editor that has moved on.
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const startKeeping = (crop: ICrop, isAll: boolean): void => {
    if (!opened || isUnderWay.current) return;
    isUnderWay.current = true;
    keeping.mutate({ opened, crop, isAll });
  };

  const leaveFor = (at: number): void => {
    if (isUnderWay.current) return;
    keeping.reset();
    goTo(at);
  };

  return {
    index,
    opened,
    start,
    isBusy,
    problem: error ? getErrorMessage(error) : null,
    handleShape: (frameShape) => setStep({ index, start: { ...UNCROPPED, frameShape } }),
    handleKeep: (crop) => startKeeping(crop, false),
    handleKeepRest: (crop) => startKeeping(crop, true),
    handleSkip: () => leaveFor(index + 1),
    handlePrevious: () => leaveFor(index - 1),
    handleRetry: () => void loading.refetch()
  };
};

export default useCropper;
