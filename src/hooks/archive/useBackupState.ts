import { getBackupState, type IBackupState } from '@/storage/backupStorage';

import useDiaryQuery from '../useDiaryQuery';

const useBackupState = (): IBackupState | undefined => useDiaryQuery(['backup'], getBackupState);

export default useBackupState;
