import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { undoOffersAtom } from '@/atoms/undoOffersAtom';
import type * as TCommit from '@/operations/archive/commitImport';
import type * as TStaging from '@/operations/archive/stageImport';
import { useServices } from '@/providers/ServicesProvider';

import useDiaryMutation from '../useDiaryMutation';
import useArchiveTask, { type TTaskState } from './useArchiveTask';

interface IImportOutcome {
  staged: TStaging.IStagedImport;
  /** Null until the question has been answered. */
  choice: TCommit.TImportChoice | null;
}

interface IAnswer {
  staged: TStaging.IStagedImport;
  choice: TCommit.TImportChoice;
}

export interface IImportFlow {
  state: TTaskState<IImportOutcome> | null;
  /** The last import was given up, at any step. */
  isCancelled: boolean;
  handleStart: () => void;
  handleConfirm: (choice: TCommit.TImportChoice) => void;
  handleClose: () => void;
}

// Loaded on first use, because the first launch can start an import.
const loadStaging = (): Promise<typeof TStaging> => import('@/operations/archive/stageImport');
const loadCommit = (): Promise<typeof TCommit> => import('@/operations/archive/commitImport');

const useImport = (): IImportFlow => {
  const services = useServices();
  const setUndoOffers = useSetAtom(undoOffersAtom);
  const { state, run, dismiss } = useArchiveTask<IImportOutcome>('Importing');
  const [isGivenUp, setIsGivenUp] = useState(false);

  const outcome = state?.step === 'finished' ? state.outcome : null;
  const waiting = outcome && !outcome.choice ? outcome.staged : null;

  const { mutateAsync: commit } = useDiaryMutation(
    async (_services, { staged, choice }: IAnswer): Promise<IImportOutcome> => {
      await (await loadCommit()).commitImport(services, staged, choice);
      // Recently removed has been written anew.
      setUndoOffers([]);
      return { staged, choice };
    }
  );

  const handleStart = (): void =>
    void run(async (task) => {
      setIsGivenUp(false);
      const zip = await services.device.archiveFiles.pick();
      if (!zip) {
        setIsGivenUp(true);
        return null;
      }
      return { staged: await (await loadStaging()).stageImport(services, zip, task), choice: null };
    });

  const handleConfirm = (choice: TCommit.TImportChoice): void =>
    void run(async (task) => {
      if (!waiting) return null;
      setIsGivenUp(false);
      task.onProgress({ activity: 'replacing' });
      return commit({ staged: waiting, choice });
    });

  const handleClose = (): void => {
    if (state?.step === 'working' && state.progress.activity === 'replacing') return;
    setIsGivenUp(state?.step === 'working' || waiting !== null);
    if (!waiting) return dismiss();
    // As a task, so that it cannot run beside a confirmation and take the photos from under it.
    void run(async (task) => {
      task.onProgress({ activity: 'stopping' });
      await (await loadStaging()).discardImport(services, waiting);
      return null;
    });
  };

  return { state, isCancelled: isGivenUp && !state, handleStart, handleConfirm, handleClose };
};

export default useImport;
