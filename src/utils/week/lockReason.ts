import { SATURDAY } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { getWeekdayIndex } from '@/utils/dateUtils';
import { formatWeekday } from '@/utils/formatUtils';
import { isFillable } from '@/utils/weekUtils';

type TUnwrittenDay = Pick<IDaySlot, 'date' | 'access'> & Partial<Pick<IDaySlot, 'isBeforeDiary'>>;

const words = WORDING.week.whyLocked;

/** Why an unwritten day cannot issue a ball, or null if it can. */
export const formatLockReason = (
  { date, access, isBeforeDiary }: TUnwrittenDay,
  name: string = formatWeekday(getWeekdayIndex(date))
): string | null => {
  if (isFillable(access)) return null;
  if (access === 'future') return words.future(name);
  if (isBeforeDiary) return words.beforeDiary(name);
  return getWeekdayIndex(date) === SATURDAY ? words.saturday(name) : words.closed(name);
};
