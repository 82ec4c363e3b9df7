import { useMutation } from '@tanstack/react-query';

import type { TDestination } from '@/device/archiveFiles/IArchiveFiles';
import { logFailure } from '@/device/log';
import { exportDiary, type IExport } from '@/operations/archive/exportDiary';
import { useServices } from '@/providers/ServicesProvider';
import { getErrorMessage } from '@/utils/errorUtils';

import useArchiveTask, { type TTaskState } from './useArchiveTask';

export interface IExportFlow {
  state: TTaskState<IExport> | null;
  destinations: TDestination[];
  isDelivering: boolean;
  deliveredTo: TDestination | null;
  deliveryError: string | null;
  handleStart: () => void;
  handleDeliver: (destination: TDestination) => void;
  handleClose: () => void;
}

const useExport = (): IExportFlow => {
  const services = useServices();
  const { state, run, dismiss } = useArchiveTask<IExport>('Exporting');
  const ready = state?.step === 'finished' ? state.outcome : null;
  const delivery = useMutation({
    mutationFn: async (destination: TDestination) =>
      (await ready?.deliver(destination)) ? destination : null,
    onError: (error) => logFailure('Delivering an export', error)
  });

  const handleClose = (): void => {
    if (delivery.isPending) return;
    void ready?.close();
    delivery.reset();
    dismiss();
  };

  return {
    state,
    destinations: services.device.archiveFiles.destinations,
    isDelivering: delivery.isPending,
    deliveredTo: delivery.data ?? null,
    deliveryError: delivery.error && getErrorMessage(delivery.error),
    handleStart: () => void run((task) => exportDiary(services, task)),
    handleDeliver: delivery.mutate,
    handleClose
  };
};

export default useExport;
