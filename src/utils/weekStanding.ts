import { WORDING } from '@/lib/constants/wording';
import type { IDrawResult } from '@/lib/types/diary/IDrawResult';
import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';

import { formatWon } from './numberUtils';
import { formatOutcome, getLineStatus } from './outcomeUtils';
import { getIssuedBalls } from './weekUtils';

/** What a week has come to. */
export interface IWeekStanding {
  week: IWeekWithBalls;
  result: IDrawResult | undefined;
  won: number;
}

const words = WORDING.calendar;

const formatUnchecked = (week: IWeekWithBalls, today: string): string => {
  const written = getIssuedBalls(week.balls).length;
  const status = getLineStatus(week, today);
  if (status === 'delivered') return words.notChecked;
  if (status === 'complete') return words.envelopeDue;
  if (status === 'open') return words.written(written);
  return written === 0 ? words.unwritten : `${words.noLine} · ${words.written(written)}`;
};

/** A week's rank and winnings, or else how far it got. */
export const formatStanding = ({ week, result, won }: IWeekStanding, today: string): string => {
  if (result) return formatOutcome(result.rank, won);
  const winnings = won > 0 ? [WORDING.purchase.wonAmount(formatWon(won))] : [];
  return [formatUnchecked(week, today), ...winnings].join(' · ');
};
