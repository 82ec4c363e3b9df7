import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { TCardOutcome } from '@/device/cardImages/ICardImages';
import { logFailure } from '@/device/log';
import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';
import { useServices } from '@/providers/ServicesProvider';
import { getErrorMessage } from '@/utils/errorUtils';

import { createPhotoWait, type IPhotoWait } from './createPhotoWait';

type TCardAction = 'save' | 'send';

interface ICardExport {
  cardRef: RefObject<View | null>;
  photoWait: IPhotoWait;
  isBusy: boolean;
  outcome: TCardOutcome | undefined;
  failure: string | null;
  handleExport: (action: TCardAction) => void;
  /** Forgets the outcome, which was another card's. */
  handleReset: () => void;
}

const words = WORDING.share;

/** Turns the card that `cardRef` is put on into an image, and saves or sends it. */
const useCardExport = (name: string): ICardExport => {
  const { cardImages } = useServices().device;
  const cardRef = useRef<View>(null);
  const isUnderWay = useRef(false);
  const [photoWait] = useState(createPhotoWait);

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: async (action: TCardAction) => {
      const address = await photoWait
        .finish()
        // There is no card if the screen was left while its photos loaded.
        .then(() => cardRef.current && cardImages.capture(cardRef.current))
        .catch((cause) => {
          throw new DiaryError(words.captureFailed(getErrorMessage(cause)));
        });
      return address ? cardImages[action](address, name) : undefined;
    },
    onError: (cause) => logFailure('Exporting a card', cause),
    onSettled: () => {
      isUnderWay.current = false;
    }
  });

  const handleExport = (action: TCardAction): void => {
    // A double tap can arrive before the buttons are drawn disabled.
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    mutate(action);
  };

  return {
    cardRef,
    photoWait,
    isBusy: isPending,
    outcome: data,
    failure: data === 'denied' ? words.denied : error && getErrorMessage(error),
    handleExport,
    handleReset: reset
  };
};

export default useCardExport;
