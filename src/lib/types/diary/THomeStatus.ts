import type { IDrawResult } from './IDrawResult';

export type THomeTarget =
  | { screen: 'Editor'; date: string }
  | { screen: 'Numbers' | 'Envelope' | 'Result'; weekId: string };

/** What comes next, and where a tap leads: nowhere, when there is nothing to do but wait. */
export type TNextStep = { target: THomeTarget | null } &
  /** In the small hours, yesterday is the day that the diarist means. */
  (
    | { kind: 'yesterday'; date: string }
    | { kind: 'locking' | 'saturday' | 'countdown' | 'noLine' | 'firstLine' }
    | { kind: 'sales'; closesAt: number }
    | { kind: 'envelope' | 'unchecked'; weekId: string }
    | { kind: 'awaitingDraw'; weekId: string; drawAt: number }
    | { kind: 'result'; weekId: string; result: IDrawResult; won: number }
  );

export type THomeStatus = TNextStep & {
  /** The unwritten days that can be written now. */
  owedDates: string[];
  /** The coming midnight, if those days lock then. */
  locksAt: number | null;
};
