import { commitImport } from '@/operations/archive/commitImport';
import { discardImport, type IStagedImport, stageImport } from '@/operations/archive/stageImport';
import { useServices } from '@/providers/ServicesProvider';

import useDiaryMutation from '../useDiaryMutation';
import useArchiveTask, { type TTaskState } from './useArchiveTask';

interface IImportOutcome {
  staged: IStagedImport;
  isCommitted: boolean;
}

interface IImportFlow {
  state: TTaskState<IImportOutcome> | null;
  handleStart: () => void;
  handleConfirm: () => void;
  handleClose: () => void;
}

const useImport = (): IImportFlow => {
  const services = useServices();
  const { state, run, dismiss } = useArchiveTask<IImportOutcome>('Importing');
  const { mutateAsync: commit } = useDiaryMutation(commitImport);

  const waiting =
    state?.step === 'finished' && !state.outcome.isCommitted ? state.outcome.staged : null;

  const handleStart = (): void =>
    void run(async (task) => {
      const zip = await services.device.archiveFiles.pick();
      return zip && { staged: await stageImport(services, zip, task), isCommitted: false };
    });

  const handleConfirm = (): void =>
    void run(async (task) => {
      if (!waiting) return null;
      task.onProgress({ stage: 'replacing' });
      await commit(waiting);
      return { staged: waiting, isCommitted: true };
    });

  const handleClose = (): void => {
    if (state?.step === 'working' && state.progress.stage === 'replacing') return;
    if (!waiting) return dismiss();
    // As a task, so that it cannot run beside a confirmation and take the photos from under it.
    void run(async (task) => {
      task.onProgress({ stage: 'stopping' });
      await discardImport(services, waiting);
      return null;
    });
  };

  return { state, handleStart, handleConfirm, handleClose };
};

export default useImport;
