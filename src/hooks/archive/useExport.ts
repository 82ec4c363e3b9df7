import { useState } from 'react';

import type { TDestination } from '@/device/archiveFiles/IArchiveFiles';
import { logFailure } from '@/device/log';
import type { IExport } from '@/operations/archive/exportDiary';
import type { ITask } from '@/operations/archive/task';
import { tidyUp } from '@/operations/housekeeping';
import type { IServices } from '@/operations/services';
import { useServices } from '@/providers/ServicesProvider';
import { saveLastExport } from '@/storage/backupStorage';
import { saveSetting } from '@/storage/settingsStorage';
import { getErrorMessage } from '@/utils/errorUtils';

import useDiaryMutation from '../useDiaryMutation';
import useArchiveTask, { type TTaskState } from './useArchiveTask';

type TDeliveryStep = TDestination | 'arrived';

export interface IExportFlow {
  state: TTaskState<IExport> | null;
  destinations: TDestination[];
  isDelivering: boolean;
  /** A share sheet does not tell whether anything was sent, so the diarist is asked. */
  delivery: TDestination | 'unconfirmed' | null;
  deliveryError: string | null;
  handleStart: () => void;
  handleDeliver: (destination: TDestination) => void;
  handleConfirmArrival: () => void;
  handleClose: () => void;
}

// Loaded on first use, because This Week can start an export.
const exportDiary = async (services: IServices, task: ITask): Promise<IExport> => {
  task.onProgress({ activity: 'reading' });
  return (await import('@/operations/archive/exportDiary')).exportDiary(services, task);
};

const useExport = (): IExportFlow => {
  const services = useServices();
  const { state, run, dismiss } = useArchiveTask<IExport>('Exporting');
  const [delivery, setDelivery] = useState<IExportFlow['delivery']>(null);
  const ready = state?.step === 'finished' ? state.outcome : null;

  const count = async ({ exportedAt }: IExport, via: TDestination): Promise<void> => {
    // The export is no less safe if the note of it cannot be written.
    await tidyUp(async () => {
      await services.database.write((sql) => saveLastExport(sql, { exportedAt, via }));
      saveSetting('exportPutOffAt', null);
    });
    setDelivery(via);
  };

  const { mutate, error, isPending, reset } = useDiaryMutation(
    async (_services, { file, step }: { file: IExport; step: TDeliveryStep }) => {
      if (step === 'arrived') return count(file, 'share');
      if (!(await file.deliver(step))) return;
      if (step === 'share') setDelivery((known) => known ?? 'unconfirmed');
      else await count(file, step);
    }
  );

  const takeStep = (step: TDeliveryStep): void => {
    if (!ready) return;
    mutate(
      { file: ready, step },
      { onError: (cause) => logFailure('Delivering an export', cause) }
    );
  };

  const handleClose = (): void => {
    if (isPending) return;
    void ready?.close();
    setDelivery(null);
    reset();
    dismiss();
  };

  return {
    state,
    destinations: services.device.archiveFiles.destinations,
    isDelivering: isPending,
    delivery,
    deliveryError: error && getErrorMessage(error),
    handleStart: () => void run((task) => exportDiary(services, task)),
    handleDeliver: takeStep,
    handleConfirmArrival: () => takeStep('arrived'),
    handleClose
  };
};

export default useExport;
