import { NavigationContainerRefContext } from '@react-navigation/native';
import { useAtom, useSetAtom } from 'jotai';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { type TUndoOffer, undoOffersAtom, withdrawOfferAtom } from '@/atoms/undoOffersAtom';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatDayFrom } from '@/utils/formatUtils';

import { startCountdown } from '../startCountdown';
import useDiaryMutation from '../useDiaryMutation';

interface IUndoOffer {
  days: TUndoOffer[];
  /** How the last Undo went. */
  notice: { text: string; isFailure: boolean } | null;
  isRestoring: boolean;
  handleUndo: (day: TUndoOffer) => void;
  handleDismiss: (day: TUndoOffer) => void;
  handleDismissNotice: () => void;
  /** The offer waits while the keyboard's focus is in it. */
  handleFocusChange: (isFocused: boolean) => void;
}

// Ten seconds, and time for the sheet to leave.
const OFFER_MS = 12_000;
const ALL_WELL_MS = 3000;

const words = WORDING.deletion;

const useUndoOffer = (): IUndoOffer => {
  const navigation = use(NavigationContainerRefContext);
  const today = useToday();
  const [days, setDays] = useAtom(undoOffersAtom);
  const withdraw = useSetAtom(withdrawOfferAtom);
  const undo = useDiaryMutation(async (services, { id }: TUndoOffer) => {
    // Loaded on first use, because this bar is there from launch.
    const as = await (await import('@/operations/bringBack')).bringBack(services, id);
    withdraw(id);
    return as;
  });
  const [focusedAmong, setFocusedAmong] = useState<TUndoOffer[] | null>(null);

  const { data: as, variables: undone, error, isPending, reset } = undo;
  const outcome =
    as &&
    undone &&
    words.restored[as === 'entry' ? as : 'otherwise'](formatDayFrom(undone.date, today));
  const text = error ? getErrorMessage(error) : outcome;
  // A button that goes while it has the focus tells nobody.
  const isWaiting = isPending || focusedAmong === days || (days.length === 0 && !text);
  const duration = days.length === 0 && as === 'entry' ? ALL_WELL_MS : OFFER_MS;

  const end = useEffectEvent(() => {
    reset();
    setDays([]);
  });
  // Each change starts the time again, so no offer runs out behind the next question.
  useEffect(
    () => (isWaiting ? undefined : startCountdown(duration, () => end())),
    [days, isWaiting, duration]
  );

  const handleUndo = (day: TUndoOffer): void => {
    const route = navigation?.getCurrentRoute();
    // An editor that is rewriting the day knows nothing of it. Its draft is added to the entry.
    if (route?.name === 'Editor' && (route.params as { date: string }).date === day.date) {
      navigation?.goBack();
    }
    undo.mutate(day);
  };

  return {
    days,
    notice: text ? { text, isFailure: error !== null } : null,
    isRestoring: isPending,
    handleUndo,
    handleDismiss: (day) => {
      reset();
      withdraw(day.id);
    },
    handleDismissNotice: reset,
    handleFocusChange: (isFocused) => setFocusedAmong(isFocused ? days : null)
  };
};

export default useUndoOffer;
