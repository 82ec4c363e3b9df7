import { MAIN_COUNT } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import type { IMoment } from '@/lib/types/IMoment';

import { getLocalDate, getSaturday, getWeekdayIndex, getWeekId } from './dateUtils';
import { formatWeekday } from './formatUtils';
import { getEnvelopeInstant, getIssuedBalls, isLineLost } from './weekUtils';

export interface IArrival {
  /** The sixth is the ball that makes the six numbers, and the seventh the one that makes the line. */
  kind: 'day' | 'sixth' | 'seventh';
  title: string;
  note: string;
  /** What this ball has opened the way to. */
  next?: { screen: 'Numbers' | 'Envelope'; label: string };
}

const words = WORDING.editor.arrival;

/** What a day's new ball means for its week, whose seven places `balls` holds it already. */
export const getArrival = (date: string, balls: (number | null)[], moment: IMoment): IArrival => {
  const weekId = getWeekId(date);
  const today = getLocalDate(moment);
  const title = words.ballOf(formatWeekday(getWeekdayIndex(date)));

  if (!balls.includes(null)) {
    const seventh = { kind: 'seventh', title: words.seventh } as const;
    if (moment.instant < getEnvelopeInstant(weekId, moment.zone)) {
      // Travel can turn a Saturday that is written back into tomorrow.
      return {
        ...seventh,
        note: today === getSaturday(weekId) ? words.envelopeToday : words.envelopeComing
      };
    }
    const next = { screen: 'Envelope', label: words.openEnvelope } as const;
    return { ...seventh, note: words.envelopeHere, next };
  }
  if (isLineLost(weekId, balls, today)) {
    return { kind: 'day', title, note: words.noLine };
  }
  const toGo = MAIN_COUNT - getIssuedBalls(balls.slice(0, MAIN_COUNT)).length;
  if (toGo > 0) return { kind: 'day', title, note: WORDING.week.toGo(toGo) };
  const next = { screen: 'Numbers', label: words.seeNumbers } as const;
  return { kind: 'sixth', title: words.sixth, note: words.sixNumbers, next };
};
