import { NavigationContainerRefContext } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { deletedDaysAtom } from '@/atoms/deletedDaysAtom';
import { WORDING } from '@/lib/constants/wording';
import type { IDeletedDay } from '@/operations/deleteEntry';
import { useToday } from '@/providers/ClockProvider';
import { getErrorMessage } from '@/utils/errorUtils';
import { formatDayFrom } from '@/utils/formatUtils';

import { startCountdown } from '../startCountdown';
import useDiaryMutation from '../useDiaryMutation';
import useDeletedDays from './useDeletedDays';

interface IUndoOffer {
  days: IDeletedDay[];
  /** How the last Undo went. */
  notice: { text: string; isFailure: boolean } | null;
  isRestoring: boolean;
  handleUndo: (day: IDeletedDay) => void;
  handleDismiss: (day: IDeletedDay) => void;
  handleDismissNotice: () => void;
  /** The offer waits while the keyboard's focus is in it. */
  handleFocusChange: (isFocused: boolean) => void;
}

// Ten seconds, and time for the sheet to leave.
const OFFER_MS = 12_000;
const ALL_WELL_MS = 3000;

const useUndoOffer = (): IUndoOffer => {
  const navigation = use(NavigationContainerRefContext);
  const today = useToday();
  const days = useAtomValue(deletedDaysAtom);
  const { restore, forget } = useDeletedDays();
  const undo = useDiaryMutation((_services, day: IDeletedDay) => restore(day));
  const [focusedAmong, setFocusedAmong] = useState<IDeletedDay[] | null>(null);

  const { data: keptAs, variables: undone, error, isPending, reset } = undo;
  const outcome =
    keptAs && undone && WORDING.deletion.restored[keptAs](formatDayFrom(undone.entry.date, today));
  const text = error ? getErrorMessage(error) : outcome;
  // A button that goes while it has the focus tells nobody.
  const isWaiting = isPending || focusedAmong === days || (days.length === 0 && !text);
  const duration = days.length === 0 && keptAs === 'entry' ? ALL_WELL_MS : OFFER_MS;

  const end = useEffectEvent(() => {
    reset();
    void forget(days);
  });
  // Each change starts the time again, so no offer runs out behind the next question.
  useEffect(
    () => (isWaiting ? undefined : startCountdown(duration, () => end())),
    [days, isWaiting, duration]
  );

  const handleUndo = (day: IDeletedDay): void => {
    const { date } = day.entry;
    const route = navigation?.getCurrentRoute();
    // An editor that is rewriting the day knows nothing of it. What it holds becomes an edit.
    if (route?.name === 'Editor' && (route.params as { date: string }).date === date) {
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
      void forget([day]);
    },
    handleDismissNotice: reset,
    handleFocusChange: (isFocused) => setFocusedAmong(isFocused ? days : null)
  };
};

export default useUndoOffer;
