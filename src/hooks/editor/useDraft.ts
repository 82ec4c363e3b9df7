import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { createAutosave } from '@/operations/autosave';
import { deleteUnusedPhotoFiles } from '@/operations/photoStore';
import { useServices } from '@/providers/ServicesProvider';
import { getFileUris, getStorableDraft, isSameWriting } from '@/utils/draftUtils';

import type { IOpenedDay } from './useOpenedDay';

export interface IDraftState {
  draft: IDraft;
  /** It differs from the stored entry, or from a blank page. */
  hasChanges: boolean;
  /** There is, or has been, something to show. */
  isBegun: boolean;
  saveError: unknown;
  change: (update: (draft: IDraft) => IDraft) => void;
  /** Saves what is pending and hands the draft to `work`. If that succeeds, autosave ends. */
  conclude: <TResult>(work: (draft: IDraft) => Promise<TResult>) => Promise<TResult>;
  discard: () => Promise<void>;
}

/** A day's writing as it stands in the editor. Every change saves itself. */
const useDraft = (day: IOpenedDay): IDraftState => {
  const services = useServices();

  const [base] = useState<IDraft>(day.entry ?? { date: day.date, body: '', photos: [] });
  const [draft, setDraft] = useState(day.draft ?? base);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [autosave] = useState(() => createAutosave(services, day.date, setSaveError));

  // Handlers can run again before the next render, so they build on this and not on the state.
  const latest = useRef(draft);
  const isConcluded = useRef(false);
  const filesSeen = useRef(new Set(getFileUris(draft.photos)));

  const { mutate: leave } = useDiaryMutation(async () => {
    await autosave.flush();
    await deleteUnusedPhotoFiles(services, [...filesSeen.current]);
  });

  useFocusEffect(
    useCallback(() => {
      const onOpening = latest.current;
      const save = (): void => void autosave.flush().catch(() => undefined);
      const subscription = AppState.addEventListener('change', save);
      // A kill may have left the last words in the journal alone.
      save();
      return () => {
        subscription.remove();
        if (latest.current !== onOpening || isConcluded.current) leave();
      };
    }, [autosave, leave])
  );

  const change: IDraftState['change'] = (update) => {
    if (isConcluded.current) return;
    const next = update(latest.current);
    latest.current = next;
    getFileUris(next.photos).forEach((fileUri) => filesSeen.current.add(fileUri));
    autosave.change(isSameWriting(next, base) ? null : getStorableDraft(next));
    setDraft(next);
  };

  const conclude: IDraftState['conclude'] = async (work) => {
    // A key that lands after this stays a draft, on top of the entry.
    const finished = latest.current;
    await autosave.flush();
    const result = await work(finished);
    isConcluded.current = true;
    return result;
  };

  const discard = async (): Promise<void> => {
    await autosave.discard();
    isConcluded.current = true;
  };

  return {
    draft,
    hasChanges: !isSameWriting(draft, base),
    isBegun: draft !== base,
    saveError,
    change,
    conclude,
    discard
  };
};

export default useDraft;
