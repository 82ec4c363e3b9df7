import { uniq } from 'es-toolkit/array';

import type { IDayWriting, IIndexedDay } from '@/lib/types/find/ISearchIndex';

import { foldText, getQueryWords } from './foldText';
import { dropBegunSyllable } from './hangul';
import { matchUnfinished, matchWhole, type TMatcher } from './matchers';
import { dropParticle } from './particles';
import { getLetters } from './terms';
import { isWithin, type ITypedDate, parseTypedDate } from './typedDate';

export interface IFoundDay {
  day: IIndexedDay;
  /** The phrase as this day has it, else its words a line break apart. Empty if found by date. */
  marks: string;
}

export interface IFound {
  /** The days of a typed date, then those with the phrase, then the rest. Each lot newest first. */
  days: IFoundDay[];
  /** How the query had to be read before any day had it. */
  reading: 'asTyped' | 'withoutParticle' | 'unfinished';
  /** The month or year that it names. */
  period?: ITypedDate;
}

/** Enough to tell any day from the rest. A whole pasted entry would outgrow a pattern. */
const LONGEST_QUERY = 200;

export const createIndexedDay = (writing: IDayWriting): IIndexedDay => {
  const folded = foldText([writing.body, ...writing.captions.map(({ text }) => text)].join('\n'));
  return { ...writing, folded, letters: getLetters(folded) };
};

const selectDays = (
  days: IIndexedDay[],
  words: string[],
  matchEnd: (term: string) => TMatcher = matchWhole
): IFoundDay[] => {
  const matchPhrase = matchEnd(words.join(' '));
  const matchLast = matchEnd(words.at(-1) ?? '');
  const earlier = words.slice(0, -1);
  const matchEarlier = earlier.map(matchWhole);
  const [together, apart]: [IFoundDay[], IFoundDay[]] = [[], []];
  for (const day of days) {
    const phrase = matchPhrase(day);
    const last = !phrase && earlier.length > 0 && matchLast(day);
    if (phrase) together.push({ day, marks: phrase });
    else if (last && matchEarlier.every((match) => match(day)))
      apart.push({ day, marks: uniq([...earlier, last]).join('\n') });
  }
  return [...together, ...apart];
};

/** Particles come off one at a time, as from 한강에서는, until some day has what is left. */
const selectWithoutParticles = (days: IIndexedDay[], words: string[]): IFoundDay[] => {
  const stems = words.map(dropParticle);
  if (stems.every((stem, index) => stem === words[index])) return [];
  const found = selectDays(days, stems);
  return found.length > 0 ? found : selectWithoutParticles(days, stems);
};

const putDateFirst = (days: IIndexedDay[], found: IFoundDay[], date: ITypedDate): IFoundDay[] => [
  ...days.filter((day) => isWithin(day.date, date)).map((day) => ({ day, marks: '' })),
  ...found.filter(({ day }) => !isWithin(day.date, date))
];

/** What a query finds among days that come newest first. Null until it holds something to seek. */
export const searchDays = (days: IIndexedDay[], typed: string): IFound | null => {
  const query = typed.slice(0, LONGEST_QUERY);
  const words = getQueryWords(query);
  if (words.length === 0) return null;
  const found: IFound = { days: selectDays(days, words), reading: 'asTyped' };

  const date = parseTypedDate(query);
  if (date?.day !== undefined) return { ...found, days: putDateFirst(days, found.days, date) };
  if (date) return { ...found, period: date };
  if (found.days.length > 0) return found;

  // A syllable that has only begun changes nothing, so that results stay while it is composed.
  const settled = dropBegunSyllable(query);
  if (settled !== query) {
    const before = searchDays(days, settled);
    return before && { ...before, reading: 'unfinished' };
  }

  const withoutParticles = selectWithoutParticles(days, words);
  if (withoutParticles.length > 0) return { days: withoutParticles, reading: 'withoutParticle' };
  if (query.trimEnd() !== query) return found;
  return { days: selectDays(days, words, matchUnfinished), reading: 'unfinished' };
};
