import { WORDING } from '@/lib/constants/wording';
import type { IWeekFacts } from '@/lib/types/diary/IRecentWeeks';
import type { IMoment } from '@/lib/types/IMoment';

import { getLocalDate } from './dateUtils';
import { formatWon } from './numberUtils';
import { formatOutcome, getLineStatus } from './outcomeUtils';
import { createWeek, getIssuedBalls, getSixNumbers } from './weekUtils';

const words = WORDING.calendar;

const formatUnchecked = ({ id, balls, deliveredAt }: IWeekFacts, moment: IMoment): string => {
  const written = getIssuedBalls(balls).length;
  const status = getLineStatus(createWeek(id, balls, deliveredAt, moment), getLocalDate(moment));
  if (status === 'delivered') return words.notChecked;
  if (status === 'complete') return words.envelopeDue;
  if (status === 'open') return words.written(written);
  if (getSixNumbers(balls).length > 0) return WORDING.week.noRank;
  return written === 0 ? words.unwritten : `${words.noLine} · ${words.written(written)}`;
};

/** A week's rank and winnings, or else how far it got. */
export const formatStanding = (week: IWeekFacts, moment: IMoment): string => {
  const { result, purchase, balls, draftDates } = week;
  const won = purchase?.won ?? 0;
  if (result) return formatOutcome(result.rank, won);
  const hasOnlyDrafts = draftDates.length > 0 && getIssuedBalls(balls).length === 0;
  return [
    !hasOnlyDrafts && formatUnchecked(week, moment),
    draftDates.length > 0 && WORDING.week.drafts(draftDates.length),
    won > 0 && WORDING.purchase.wonAmount(formatWon(won))
  ]
    .filter(Boolean)
    .join(' · ');
};
