import { WORDING } from '@/lib/constants/wording';
import { DiaryError } from '@/lib/DiaryError';

// How SQLite, iOS, Android and browsers each say that the disk is full.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|quota/i;

/** What to tell the diarist about a failure, naming its cause. */
export const getErrorMessage = (error: unknown): string => {
  if (error instanceof DiaryError) return error.message;
  if (DISK_FULL.test(String(error))) return WORDING.common.diskFull;
  return WORDING.common.failedBecause(error instanceof Error ? error.message : String(error));
};
