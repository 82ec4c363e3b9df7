import type { IMoment } from '@/lib/types/IMoment';

import { addDays, getInstantAt, getLocalDate } from './dateUtils';
import { formatLockReason } from './week/lockReason';
import { getDayAccess, isLockingTonight } from './weekUtils';

const LOCK_WARNING_MS = 15 * 60_000;

/** Why an unwritten day cannot issue a ball, or null if it can. */
export const getLockReason = (date: string, today: string): string | null =>
  formatLockReason({ date, access: getDayAccess(date, today) });

/** True from 23:45 on the last day on which an unwritten day can be filled. */
export const isAboutToLock = (date: string, moment: IMoment): boolean => {
  const today = getLocalDate(moment);
  return (
    isLockingTonight(date, today) &&
    getInstantAt(addDays(today, 1), 0, moment.zone) - moment.instant <= LOCK_WARNING_MS
  );
};
