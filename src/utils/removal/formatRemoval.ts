import { WORDING } from '@/lib/constants/wording';

import { getDaysLeft, isLasting, type TRemoval } from './removedUtils';

const words = WORDING.removed;

/** Deleted · 30 days left */
export const formatRemoval = (removal: TRemoval, instant: number): string => {
  const reason = words.reasons[removal.reason];
  if (isLasting(removal)) return reason;
  const isWiped = removal.reason === 'wiped';
  return `${reason} · ${isWiped ? words.untilFinished : words.daysLeft(getDaysLeft(removal, instant))}`;
};
