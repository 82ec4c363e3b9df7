import type { IDayWriting } from '@/lib/types/find/ISearchIndex';
import { getOneLine } from '@/utils/textUtils';

import { getMatchRanges, type ITextRange } from './matchRanges';

/** Where a term stands in a day: in a photo's caption, or else in the body. */
export interface IMatch extends ITextRange {
  term: string;
  passage: { text: string; photoId?: string; fileUri?: string };
}

// In characters. The lead is short enough for the match to stay in sight on a narrow phone.
const LEAD = 14;
const TAIL = 90;
/** A later word this near is seen in the same excerpt. */
const IN_SIGHT = 16;
const MOST_EXCERPTS = 3;

const HALF_AN_EMOJI = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

/** What leads up to a match: from its line's start if that is near, else from a whole word. */
const getLead = (text: string, start: number): string => {
  const lineStart = text.lastIndexOf('\n', start) + 1;
  if (start - lineStart <= LEAD) return text.slice(lineStart, start);
  return `…${text
    .slice(start - LEAD, start)
    .replace(/^\S*\s+/, '')
    .replace(HALF_AN_EMOJI, '')}`;
};

/** A match in its context, on one line. */
export const getExcerpt = ({ passage: { text }, start, end }: IMatch): string => {
  const rest = text.slice(start, end + TAIL).replace(HALF_AN_EMOJI, '');
  return getOneLine(getLead(text, start) + rest) + (end + TAIL < text.length ? '…' : '');
};

/** Every match in a day, the body's first. A day that was found by its date has its first words. */
export const getMatches = ({ body, captions }: IDayWriting, marks: string): IMatch[] =>
  marks === ''
    ? [{ term: '', passage: { text: body.trimStart() }, start: 0, end: 0 }]
    : [{ text: body }, ...captions].flatMap((passage) =>
        marks
          .split('\n')
          .flatMap((term) =>
            getMatchRanges(passage.text, term).map((range) => ({ ...range, term, passage }))
          )
          .sort((a, b) => a.start - b.start)
      );

/** What a row shows: one match, and under it the next of each other word that is out of its sight. */
export const getShownMatches = (matches: IMatch[], index: number): IMatch[] => {
  const shown: IMatch[] = [];
  const seen = new Set<string>();
  for (const match of [...matches.slice(index), ...matches.slice(0, index)]) {
    const isInSight = ({ passage, start, end }: IMatch): boolean =>
      passage === match.passage && start <= match.start && match.start <= end + IN_SIGHT;
    if (!seen.has(match.term) && !shown.some(isInSight)) shown.push(match);
    seen.add(match.term);
  }
  return shown.slice(0, MOST_EXCERPTS);
};
