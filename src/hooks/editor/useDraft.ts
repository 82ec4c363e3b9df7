import { useFocusEffect } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import type { IDraft } from '@/lib/types/diary/IDraft';
import type { IRemoved } from '@/lib/types/diary/IRemoved';
import { createAutosave } from '@/operations/autosave';
import { createFileHold } from '@/operations/photoStore';
import { useServices } from '@/providers/ServicesProvider';
import { getStorableDraft, isSameWriting } from '@/utils/draftUtils';
import { isBlank } from '@/utils/textUtils';

import type { IOpenedDay } from './useOpenedDay';

/** A draft without its body, which the field shows by itself. So most keys redraw nothing. */
interface IDraftOutline extends Omit<IDraft, 'body'> {
  hasBody: boolean;
  /** It differs from the stored entry, or from a blank page. */
  hasChanges: boolean;
  /** There is, or has been, something to show. */
  isBegun: boolean;
}

export interface IDraftState {
  outline: IDraftOutline;
  saveError: unknown;
  /** Why `conclude` failed. It is about the draft as it was, so the next change clears it. */
  refusal: unknown;
  getDraft: () => IDraft;
  /** `wiped` is the text that this change removes, if that is to be set aside. */
  change: (update: (draft: IDraft) => IDraft, wiped?: IRemoved) => void;
  /** Hands the draft to `work`. If that succeeds, autosave ends. */
  conclude: <TResult>(work: (draft: IDraft) => Promise<TResult>) => Promise<TResult>;
}

const getOutline = (draft: IDraft, base: IDraft): IDraftOutline => ({
  date: draft.date,
  photos: draft.photos,
  hasBody: !isBlank(draft.body),
  hasChanges: !isSameWriting(draft, base),
  isBegun: draft !== base
});

/** A day's writing as it stands in the editor. Every change saves itself. */
const useDraft = (day: IOpenedDay): IDraftState => {
  const services = useServices();

  const [base] = useState<IDraft>(day.entry ?? { date: day.date, body: '', photos: [] });
  const [first] = useState(day.draft ?? base);
  const [outline, setOutline] = useState(() => getOutline(first, base));
  const [refusal, setRefusal] = useState<unknown>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [autosave] = useState(() => createAutosave(services, day.date, setSaveError));
  const [fileHold] = useState(() => createFileHold(services));

  const latest = useRef(first);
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

  const change: IDraftState['change'] = (update, wiped) => {
    if (isConcluded.current) return;
    const next = update(latest.current);
    // A keyboard repeats its text as it closes, which must not make an edit of a finished entry.
    if (isSameWriting(next, latest.current)) return;
    latest.current = next;
    fileHold.add(next.photos);
    autosave.change(isSameWriting(next, base) ? null : getStorableDraft(next), wiped);
    const nextOutline = getOutline(next, base);
    setOutline((shown) => (isEqual(shown, nextOutline) ? shown : nextOutline));
    setRefusal(null);
  };

  const conclude: IDraftState['conclude'] = async (work) => {
    // A key that lands after this stays a draft, on top of the entry.
    const result = await work(latest.current).catch(async (error) => {
      setRefusal(error);
      // It is still a draft, and the diarist must learn at once if that cannot be saved either.
      await autosave.flush();
      throw error;
    });
    isConcluded.current = true;
    setSaveError(null);
    // Else its timer would outlive the editor.
    void autosave.flush();
    return result;
  };

  const getDraft = (): IDraft => latest.current;

  return { outline, saveError, refusal, getDraft, change, conclude };
};

export default useDraft;
