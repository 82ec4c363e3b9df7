import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { createAutosave } from '@/operations/autosave';
import { createFileHold } from '@/operations/photoStore';
import { useServices } from '@/providers/ServicesProvider';
import { getStorableDraft, isSameWriting } from '@/utils/draftUtils';

import type { IOpenedDay } from './useOpenedDay';

export interface IDraftState {
  draft: IDraft;
  /** It differs from the stored entry, or from a blank page. */
  hasChanges: boolean;
  /** There is, or has been, something to show. */
  isBegun: boolean;
  saveError: unknown;
  change: (update: (draft: IDraft) => IDraft) => void;
  /** Hands the draft to `work`. If that succeeds, autosave ends. */
  conclude: <TResult>(work: (draft: IDraft) => Promise<TResult>) => Promise<TResult>;
}

/** A day's writing as it stands in the editor. Every change saves itself. */
const useDraft = (day: IOpenedDay): IDraftState => {
  const services = useServices();

  const [base] = useState<IDraft>(day.entry ?? { date: day.date, body: '', photos: [] });
  const [draft, setDraft] = useState(day.draft ?? base);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [autosave] = useState(() => createAutosave(services, day.date, setSaveError));
  const [fileHold] = useState(() => createFileHold(services));

  // Handlers can run again before the next render, so they build on this and not on the state.
  const latest = useRef(draft);
  const isConcluded = useRef(false);

  const { mutate: leave } = useDiaryMutation(autosave.flush);

  // Undo can bring a removed photo back for as long as the editor is open, also behind a screen.
  useEffect(() => {
    fileHold.add(latest.current.photos);
    return () => void fileHold.release();
  }, [fileHold]);

  useFocusEffect(
    useCallback(() => {
      const onOpening = latest.current;
      const subscription = AppState.addEventListener('change', autosave.flush);
      // A kill may have left the last words in the journal alone.
      void autosave.flush();
      return () => {
        subscription.remove();
        if (latest.current !== onOpening && !isConcluded.current) leave();
      };
    }, [autosave, leave])
  );

  const change: IDraftState['change'] = (update) => {
    if (isConcluded.current) return;
    const next = update(latest.current);
    // A keyboard repeats its text as it closes, which must not make an edit of a finished entry.
    if (isSameWriting(next, latest.current)) return;
    latest.current = next;
    fileHold.add(next.photos);
    autosave.change(isSameWriting(next, base) ? null : getStorableDraft(next));
    setDraft(next);
  };

  const conclude: IDraftState['conclude'] = async (work) => {
    // A key that lands after this stays a draft, on top of the entry.
    const result = await work(latest.current).catch(async (error) => {
      // It is still a draft, and the diarist must learn at once if that cannot be saved either.
      await autosave.flush();
      throw error;
    });
    isConcluded.current = true;
    setSaveError(null);
    return result;
  };

  return {
    draft,
    hasChanges: !isSameWriting(draft, base),
    isBegun: draft !== base,
    saveError,
    change,
    conclude
  };
};

export default useDraft;
