import { WORDING } from '@/lib/constants/wording';

import { getDaysLeft, isLasting, type TRemoval } from './removedUtils';

const words = WORDING.removed;

/** Deleted · 30 days left */
export const formatRemoval = (removal: TRemoval, instant: number): string => {
  const reason = words.reasons[removal.reason];
  return isLasting(removal)
    ? reason
    : `${reason} · ${words.daysLeft(getDaysLeft(removal, instant))}`;
};
