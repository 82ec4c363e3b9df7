import { uniq } from 'es-toolkit/array';

import type { IDayWriting, IIndexedDay } from '@/lib/types/find/ISearchIndex';

import { foldText, getQueryWords } from './foldText';
import { dropBegunSyllable, getUnfinishedReadings, type IWordReading } from './hangul';
import { dropParticle } from './particles';
import { getLetters, getTermPattern } from './terms';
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

/** Gives the term as a day has it, if it does. */
type TMatcher = (day: IIndexedDay) => string | undefined;

export const createIndexedDay = (writing: IDayWriting): IIndexedDay => {
  const folded = foldText([writing.body, ...writing.captions.map(({ text }) => text)].join('\n'));
  return { ...writing, folded, letters: getLetters(folded) };
};

// Hermes runs `includes` and `indexOf` natively, and a pattern many times slower, so that goes last.
const hasTerm = ({ folded }: IIndexedDay, term: string): boolean =>
  folded.includes(term) || folded.search(getTermPattern(term)) >= 0;

const matchReading = ({ stem, next }: IWordReading): TMatcher => {
  const wanted = getLetters(stem);
  if (!next)
    return (day) => (day.letters.includes(wanted) && hasTerm(day, stem) ? stem : undefined);
  return (day) => {
    const { letters } = day;
    let at = letters.indexOf(wanted);
    for (; at >= 0 && at < letters.length; at = letters.indexOf(wanted, at + 1)) {
      const code = letters.charCodeAt(at + wanted.length);
      if (!(code >= next.first && code <= next.last)) continue;
      const term = stem + String.fromCharCode(code);
      if (hasTerm(day, term)) return term;
    }
    return undefined;
  };
};

const matchWhole = (stem: string): TMatcher => matchReading({ stem });

const matchUnfinished = (term: string): TMatcher =>
  getUnfinishedReadings(term)
    .map(matchReading)
    .reduce(
      (first, second) => (day) => first(day) ?? second(day),
      () => undefined
    );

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
