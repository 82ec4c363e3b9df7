import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { IServices } from '@/operations/services';
import { useServices } from '@/providers/ServicesProvider';

/** Runs a write, and settles once every screen shows its outcome. */
const useDiaryMutation = <TResult, TInput = void>(
  write: (services: IServices, input: TInput) => Promise<TResult>
): UseMutationResult<TResult, Error, TInput> => {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => write(services, input),
    onSettled: async () => {
      // Dropped rather than marked stale, so that no screen opens on what was true before.
      queryClient.removeQueries({ queryKey: ['diary'], type: 'inactive' });
      // A first read that is still under way may predate the write, and would not be repeated.
      await queryClient.cancelQueries({ queryKey: ['diary'] });
      await queryClient.invalidateQueries({ queryKey: ['diary'] });
    }
  });
};

export default useDiaryMutation;
