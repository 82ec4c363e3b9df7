import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useRouter from '@/hooks/useRouter';
import type { WORDING } from '@/lib/constants/wording';
import type { IDraft } from '@/lib/types/diary/IDraft';
import { completeEntry } from '@/operations/completeEntry';
import { saveEdit } from '@/operations/saveEdit';
import { useMoment, useToday } from '@/providers/ClockProvider';
import { getLockReason, isAboutToLock } from '@/utils/draftUtils';
import { getErrorMessage } from '@/utils/errorUtils';

import useDraft from './useDraft';
import useDraftPhotos, { type IDraftPhotos } from './useDraftPhotos';
import type { IOpenedDay } from './useOpenedDay';

export type TEditorQuestion = 'discardDraft' | 'discardEdit' | 'leaveUnsaved';

export interface IEditor {
  draft: IDraft;
  photos: IDraftPhotos;
  status: keyof typeof WORDING.editor.status;
  /** The ball of the entry that is being edited. */
  keptBall: number | undefined;
  /** The ball that Complete has just stored. */
  issuedBall: number | undefined;
  lockReason: string | null;
  locksSoon: boolean;
  /** False for a locked day without a draft. */
  hasPage: boolean;
  canDiscard: boolean;
  problem: string | null;
  question: TEditorQuestion | null;
  handleBody: (body: string) => void;
  handleFinish: () => void;
  handleAskToDiscard: () => void;
  handleAnswer: (isAgreed: boolean) => void;
}

const useEditor = (day: IOpenedDay): IEditor => {
  const router = useRouter();
  const moment = useMoment();
  const today = useToday();
  const { draft, hasChanges, isBegun, saveError, change, conclude, discard } = useDraft(day);
  const photos = useDraftPhotos(change);

  // Complete fills the day, and must not turn this into the editor of a filled day.
  const [keptBall] = useState(day.entry?.ball);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const [issuedBall, setIssuedBall] = useState<number>();
  const [isOver, setIsOver] = useState(false);

  const isEdit = keptBall !== undefined;
  const ending = useDiaryMutation(
    async (services, { isDiscard }: { isDiscard: boolean; of: IDraft }) => {
      if (isDiscard) await discard();
      else if (isEdit) await conclude((edit) => saveEdit(services, edit));
      else setIssuedBall(await conclude((fresh) => completeEntry(services, fresh)));
      Keyboard.dismiss();
      setIsOver(isDiscard || isEdit);
    }
  );

  const lockReason = isEdit ? null : getLockReason(day.date, today);
  // A refusal is about the draft as it was, so the next change clears it.
  const error = saveError ?? (ending.variables?.of === draft ? ending.error : null);
  const problem = error ? getErrorMessage(error) : null;
  const discardQuestion = isEdit ? 'discardEdit' : 'discardDraft';

  usePreventRemove(saveError !== null && !isOver, ({ data }) => setHeldExit(data.action));

  useEffect(() => {
    if (isOver && router.isFocused()) router.goBack();
  }, [isOver, router]);

  const handleAnswer = (isAgreed: boolean): void => {
    setHeldExit(null);
    setIsAskingToDiscard(false);
    if (!isAgreed) return;
    if (heldExit) router.dispatch(heldExit);
    else ending.mutate({ isDiscard: true, of: draft });
  };

  const getStatus = (): IEditor['status'] => {
    if (saveError) return 'unsaved';
    if (lockReason) return 'locked';
    if (isEdit) return hasChanges ? 'edited' : 'editing';
    return hasChanges ? 'drafted' : 'fresh';
  };

  return {
    draft,
    photos,
    status: getStatus(),
    keptBall,
    issuedBall,
    lockReason,
    locksSoon: !isEdit && isAboutToLock(day.date, moment),
    hasPage: lockReason === null || isBegun,
    canDiscard: hasChanges,
    problem: problem === lockReason ? null : problem,
    question: heldExit ? 'leaveUnsaved' : isAskingToDiscard ? discardQuestion : null,
    handleBody: (body) => change((current) => ({ ...current, body })),
    handleFinish: () => ending.mutate({ isDiscard: false, of: draft }),
    handleAskToDiscard: () => setIsAskingToDiscard(true),
    handleAnswer
  };
};

export default useEditor;
