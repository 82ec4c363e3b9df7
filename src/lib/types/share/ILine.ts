import type { IWeekWithBalls } from '@/lib/types/diary/IWeek';

import type { IStory } from './IStory';

/** A delivered week, as the cards tell it. */
export interface ILine {
  week: IWeekWithBalls;
  /** From Sunday. */
  days: IStory[];
  quoted: IStory;
}
