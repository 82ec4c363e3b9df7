import { useQuery } from '@tanstack/react-query';

import { diaryFiles } from '@/device/diaryFiles/diaryFiles';

/** Whether a damaged diary's files lie on this device. */
const useHasSetAside = (): boolean =>
  useQuery({
    queryKey: ['hasSetAside'],
    queryFn: async () => (await diaryFiles.listSetAside()).length > 0
  }).data ?? false;

export default useHasSetAside;
