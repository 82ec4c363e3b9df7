import { uniq } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';

import type { IDayWriting, IIndexedDay } from '@/lib/types/find/ISearchIndex';

import { foldText, getQueryWords } from './foldText';
import { dropBegunSyllable, getUnfinishedReadings, type IWordReading } from './hangul';
import { createSignature, getRuns, mayHaveRuns } from './signature';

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

const createMatcher = (reading: IWordReading): TMatcher => {
  const { stem, next } = reading;
  const runs = getRuns(reading);
  if (!next)
    return (day) =>
      mayHaveRuns(day.signature, runs) && day.folded.includes(stem) ? stem : undefined;
  const syllables = `[${String.fromCharCode(next.first)}-${String.fromCharCode(next.last)}]`;
  const pattern = new RegExp(escapeRegExp(stem) + syllables);
  return (day) => (mayHaveRuns(day.signature, runs) ? pattern.exec(day.folded)?.[0] : undefined);
};

const matchWords = (words: string[]): TMatcher[] =>
  uniq(words).map((stem) => createMatcher({ stem }));

const matchAny = (readings: IWordReading[]): TMatcher => {
  const matchers = readings.map(createMatcher);
  return (day) => matchers.find((match) => match(day))?.(day);
};

const select = (days: IIndexedDay[], matchers: TMatcher[], isExact: boolean): IFoundDays => ({
  days: matchers.reduce((left, match) => left.filter(match), days),
  isExact,
  getWords: (day) => matchers.flatMap((match) => match(day) ?? [])
});

/**
 * The days in which every word of a query occurs, also inside longer words. Null until something
 * has been typed that could be found. Where no day has them and the query ends in Hangul, its last
 * syllable is taken to be unfinished, so that results stay while it is composed.
 */
export const searchDays = (days: IIndexedDay[], query: string): IFoundDays | null => {
  const words = getQueryWords(query);
  if (words.length === 0) return null;
  const exact = select(days, matchWords(words), true);
  if (exact.days.length > 0 || query.trimEnd() !== query) return exact;

  const settled = dropBegunSyllable(query);
  if (settled !== query) {
    const settledWords = getQueryWords(settled);
    return settledWords.length > 0 ? select(days, matchWords(settledWords), false) : null;
  }

  const readings = getUnfinishedReadings(words.at(-1) ?? '');
  if (readings.length === 0) return exact;
  return select(days, [...matchWords(words.slice(0, -1)), matchAny(readings)], false);
};
