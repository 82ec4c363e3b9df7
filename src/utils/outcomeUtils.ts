import { FIXED_PRIZES } from '@/lib/constants/purchases';
import { WORDING } from '@/lib/constants/wording';
import type { IPurchase } from '@/lib/types/diary/IPurchase';
import type { IWeekWithBalls, TWeekStatus } from '@/lib/types/diary/IWeek';

import { formatWon } from './numberUtils';
import { isLineLost } from './weekUtils';

type TWinnings = Pick<IPurchase, 'bought' | 'won'>;

const words = WORDING.purchase;

/** A week's status, but incomplete as soon as an unwritten day has locked. */
export const getLineStatus = ({ id, balls, status }: IWeekWithBalls, today: string): TWeekStatus =>
  isLineLost(id, balls, today) ? 'incomplete' : status;

/** What one game of a rank pays, where that does not depend on the draw. */
export const getFixedPrize = (rank: number | null): number | null =>
  (rank !== null && FIXED_PRIZES[rank]) || null;

/** What a winning week paid. A purchase is logged before its draw, so its zero says nothing. */
export const formatWinnings = (purchase: TWinnings | null): string => {
  if (!purchase) return words.notLogged;
  if (!purchase.bought) return words.notBought;
  return purchase.won > 0 ? words.wonAmount(formatWon(purchase.won)) : words.noWinningsLogged;
};

/** "5th prize · Won ₩5,000", or the rank alone while no winnings are logged. */
export const formatOutcome = (rank: number | null, won: number): string =>
  [WORDING.result.rank(rank), ...(won > 0 ? [words.wonAmount(formatWon(won))] : [])].join(' · ');

/** "1 ticket · ₩1,000 · Won ₩5,000" */
export const formatPurchase = (purchase: IPurchase | null): string => {
  if (!purchase?.bought) return formatWinnings(purchase);
  const { tickets, spent, won } = purchase;
  const cost = `${words.ticketCount(tickets)} · ${formatWon(spent)}`;
  return won > 0 ? `${cost} · ${formatWinnings(purchase)}` : cost;
};

/** Whether the logged winnings are more or less than this rank could pay on the tickets bought. */
export const hasOtherWinnings = (purchase: IPurchase | null, rank: number | null): boolean => {
  if (!purchase?.won) return false;
  if (rank === null) return true;
  const prize = getFixedPrize(rank);
  if (prize === null) return purchase.won <= Math.max(...Object.values(FIXED_PRIZES));
  return purchase.won < prize || purchase.won > prize * purchase.tickets;
};

/** The label of a button that opens the purchase log. */
export const getPurchaseAction = (purchase: IPurchase | null, rank: number | null): string => {
  const mayHaveWinningsToLog = !purchase || (purchase.bought && purchase.won === 0);
  if (rank !== null && mayHaveWinningsToLog) return words.logWinnings;
  return purchase ? words.edit : words.log;
};
