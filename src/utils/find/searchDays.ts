import { uniq } from 'es-toolkit/array';

import type { IDayWriting, IIndexedDay } from '@/lib/types/find/ISearchIndex';

import { foldText, getQueryWords } from './foldText';
import { dropBegunSyllable, getUnfinishedReadings, type IWordReading } from './hangul';
import { createSignature, getNeededBits, hasBits } from './signature';

export interface IFoundDays {
  /** Newest first. */
  days: IIndexedDay[];
  /** False where no day has the query as typed, and these have what its end may become. */
  isExact: boolean;
  /** The query's words as they stand in one of the days, folded. */
  getWords: (day: IIndexedDay) => string[];
}

/** Gives the word as a day has it, if it does. */
type TMatcher = (day: IIndexedDay) => string | undefined;

export const createIndexedDay = (writing: IDayWriting): IIndexedDay => {
  const folded = foldText([writing.body, ...writing.captions.map(({ text }) => text)].join('\n'));
  return { ...writing, folded, signature: createSignature(folded) };
};

const findReading = (folded: string, { stem, next }: IWordReading): string | undefined => {
  if (!next) return folded.includes(stem) ? stem : undefined;
  // Hermes runs `indexOf` natively, and a pattern many times slower.
  for (
    let at = folded.indexOf(stem);
    at >= 0 && at < folded.length;
    at = folded.indexOf(stem, at + 1)
  ) {
    const code = folded.charCodeAt(at + stem.length);
    if (code >= next.first && code <= next.last) return stem + String.fromCharCode(code);
  }
  return undefined;
};

const createMatcher = (reading: IWordReading): TMatcher => {
  const needed = getNeededBits(reading);
  return (day) => (hasBits(day.signature, needed) ? findReading(day.folded, reading) : undefined);
};

const matchWords = (words: string[]): TMatcher[] =>
  uniq(words).map((stem) => createMatcher({ stem }));

const matchAny = (readings: IWordReading[]): TMatcher =>
  readings.map(createMatcher).reduce((first, second) => (day) => first(day) ?? second(day));

const selectDays = (days: IIndexedDay[], matchers: TMatcher[], limit: number): IIndexedDay[] => {
  // The last word is the one being typed, and so the likeliest to rule a day out.
  const matchAll = matchers.reduce((earlier, later) => (day) => later(day) && earlier(day));
  const found: IIndexedDay[] = [];
  days.some((day) => matchAll(day) && found.push(day) >= limit);
  return found;
};

/**
 * The newest `limit` days in which every word of a query occurs, also inside longer words. Null until something
 * has been typed that could be found. Where no day has them and the query ends in Hangul, its last
 * syllable is taken to be unfinished, so that results stay while it is composed.
 */
export const searchDays = (
  days: IIndexedDay[],
  query: string,
  limit: number = Infinity
): IFoundDays | null => {
  const select = (matchers: TMatcher[], isExact: boolean): IFoundDays => ({
    days: selectDays(days, matchers, limit),
    isExact,
    getWords: (day) => matchers.flatMap((match) => match(day) ?? [])
  });

  const words = getQueryWords(query);
  if (words.length === 0) return null;
  const exact = select(matchWords(words), true);
  if (exact.days.length > 0 || query.trimEnd() !== query) return exact;

  const settled = dropBegunSyllable(query);
  if (settled !== query) {
    const settledWords = getQueryWords(settled);
    return settledWords.length > 0 ? select(matchWords(settledWords), false) : null;
  }

  const readings = getUnfinishedReadings(words.at(-1) ?? '');
  if (readings.length === 0) return exact;
  return select([...matchWords(words.slice(0, -1)), matchAny(readings)], false);
};
