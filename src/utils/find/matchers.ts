import type { IIndexedDay } from '@/lib/types/find/ISearchIndex';

import { getUnfinishedReadings, type IWordReading } from './hangul';
import { getLetters, getTermPattern } from './terms';

/** Gives the term as a day has it, if it does. */
export type TMatcher = (day: IIndexedDay) => string | undefined;

// Hermes runs `includes` and `indexOf` natively, and a pattern many times slower, so that goes last.
const hasTerm = ({ folded }: IIndexedDay, term: string): boolean =>
  folded.includes(term) || folded.search(getTermPattern(term)) >= 0;

const matchReading = ({ stem, next }: IWordReading): TMatcher => {
  const wanted = getLetters(stem);
  if (!next)
    return (day) => (day.letters.includes(wanted) && hasTerm(day, stem) ? stem : undefined);
  if (wanted === '') {
    const syllables = new RegExp(
      `[${String.fromCharCode(next.first)}-${String.fromCharCode(next.last)}]`
    );
    return ({ letters }) => syllables.exec(letters)?.[0];
  }
  return (day) => {
    const { letters } = day;
    for (let at = letters.indexOf(wanted); at >= 0; at = letters.indexOf(wanted, at + 1)) {
      const code = letters.charCodeAt(at + wanted.length);
      if (!(code >= next.first && code <= next.last)) continue;
      const term = stem + String.fromCharCode(code);
      if (hasTerm(day, term)) return term;
    }
    return undefined;
  };
};

export const matchWhole = (stem: string): TMatcher => matchReading({ stem });

/** For a term whose last syllable is still being composed. */
export const matchUnfinished = (term: string): TMatcher =>
  getUnfinishedReadings(term)
    .map(matchReading)
    .reduce(
      (first, second) => (day) => first(day) ?? second(day),
      () => undefined
    );
