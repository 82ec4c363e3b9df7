import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import { completeEntry } from '@/operations/completeEntry';
import { discardDraft } from '@/operations/discardDraft';
import { moveWriting } from '@/operations/moveWriting';
import { saveEdit } from '@/operations/saveEdit';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { getErrorMessage } from '@/utils/errorUtils';
import { getLockReason, isAboutToLock } from '@/utils/lockUtils';

import useDraft, { type IDraftState } from './useDraft';
import useDraftPhotos, { type IDraftPhotos } from './useDraftPhotos';
import useDraftUndo, { type IDraftUndo } from './useDraftUndo';
import type { IOpenedDay } from './useOpenedDay';

export type TEditorQuestion = 'discardDraft' | 'discardEdit' | 'leaveUnsaved';

type TEnding = { kind: 'complete' | 'save' | 'discard' } | { kind: 'move'; to: string };

export interface IEditor
  extends Pick<IDraftState, 'outline' | 'getDraft'>, Pick<IDraftUndo, 'undo' | 'revision'> {
  photos: IDraftPhotos;
  status: keyof typeof WORDING.editor.status;
  /** The ball of the entry that is being edited. */
  keptBall: number | undefined;
  /** The ball that Complete has just stored. */
  issuedBall: number | undefined;
  lockReason: string | null;
  /** That the day is about to lock. */
  warning: string | null;
  /** False for a locked day without a draft. */
  hasPage: boolean;
  canDiscard: boolean;
  problem: string | null;
  question: TEditorQuestion | null;
  handleBody: (body: string) => void;
  handleFinish: () => void;
  handleMove: (to: string) => void;
  handleAskToDiscard: () => void;
  handleAnswer: (isAgreed: boolean) => void;
}

const useEditor = (day: IOpenedDay): IEditor => {
  const router = useRouter();
  const moment = useMoment();
  const today = useToday();
  const { outline, saveError, refusal, getDraft, change, conclude } = useDraft(day);
  const draftUndo = useDraftUndo(day, { getDraft, change });
  const photos = useDraftPhotos(change, draftUndo);

  // Complete fills the day, and must not turn this into the editor of a filled day.
  const [keptBall] = useState(day.entry?.ball);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const [issuedBall, setIssuedBall] = useState<number>();
  const [ended, setEnded] = useState<TEnding | null>(null);

  const { mutate: end } = useDiaryMutation(async (services, how: TEnding) => {
    await conclude(async (latest) => {
      if (how.kind === 'complete') setIssuedBall(await completeEntry(services, latest));
      else if (how.kind === 'save') await saveEdit(services, latest);
      else if (how.kind === 'move') await moveWriting(services, day.date, how.to);
      else await discardDraft(services, day.date);
    });
    Keyboard.dismiss();
    if (how.kind !== 'complete') setEnded(how);
  });

  const { hasChanges, isBegun } = outline;
  const isEdit = keptBall !== undefined;
  const lockReason = isEdit ? null : getLockReason(day.date, today);
  const error = saveError ?? refusal;
  const problem = error ? getErrorMessage(error) : null;
  const discardQuestion = isEdit ? 'discardEdit' : 'discardDraft';

  usePreventRemove(saveError !== null && !ended, ({ data }) => {
    Keyboard.dismiss();
    setHeldExit(data.action);
  });

  useEffect(() => {
    if (!ended || !router.isFocused()) return;
    if (ended.kind === 'move') router.replace('Editor', { date: ended.to });
    else router.goBack();
  }, [ended, router]);

  const handleAnswer = (isAgreed: boolean): void => {
    setHeldExit(null);
    setIsAskingToDiscard(false);
    if (!isAgreed) return;
    if (heldExit) router.dispatch(heldExit);
    else end({ kind: 'discard' });
  };

  const getStatus = (): IEditor['status'] => {
    if (saveError) return 'unsaved';
    if (lockReason) return 'locked';
    if (isEdit) return hasChanges ? 'edited' : 'editing';
    return hasChanges ? 'drafted' : 'fresh';
  };

  return {
    outline,
    getDraft,
    photos,
    undo: lockReason ? null : draftUndo.undo,
    revision: draftUndo.revision,
    status: getStatus(),
    keptBall,
    issuedBall,
    lockReason,
    warning: !isEdit && isAboutToLock(day.date, moment) ? WORDING.editor.locksSoon : null,
    hasPage: lockReason === null || isBegun,
    canDiscard: hasChanges,
    problem: problem === lockReason ? null : problem,
    question: heldExit ? 'leaveUnsaved' : isAskingToDiscard ? discardQuestion : null,
    handleBody: (body) => draftUndo.changeText((current) => ({ ...current, body })),
    handleFinish: () => end({ kind: isEdit ? 'save' : 'complete' }),
    handleMove: (to) => end({ kind: 'move', to }),
    handleAskToDiscard: () => {
      Keyboard.dismiss();
      setIsAskingToDiscard(true);
    },
    handleAnswer
  };
};

export default useEditor;
