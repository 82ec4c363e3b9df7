import type { IDayWriting } from '@/lib/types/find/ISearchIndex';
import { getOneLine } from '@/utils/textUtils';

import { getFirstMatch, type ITextRange } from './matchRanges';

/** A match in its context, from a photo's caption or from a place in the body. */
export interface IExcerpt {
  text: string;
  place: { photoId: string } | { offset: number };
}

interface IHit extends ITextRange {
  passage: { text: string; photoId?: string };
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

const createExcerpt = ({ passage: { text, photoId }, start, end }: IHit): IExcerpt => {
  const rest = text.slice(start, end + TAIL).replace(HALF_AN_EMOJI, '');
  return {
    text: getOneLine(getLead(text, start) + rest) + (end + TAIL < text.length ? '…' : ''),
    place: photoId === undefined ? { offset: start } : { photoId }
  };
};

/** Shows where a day has each of some folded words: in its body if there, else in a caption. */
export const getExcerpts = ({ body, captions }: IDayWriting, words: string[]): IExcerpt[] => {
  const passages = [{ text: body }, ...captions];
  const findHit = (word: string): IHit[] => {
    for (const passage of passages) {
      const range = getFirstMatch(passage.text, word);
      if (range) return [{ ...range, passage }];
    }
    return [];
  };
  const hits = words
    .slice(0, MOST_EXCERPTS)
    .flatMap(findHit)
    .sort((a, b) => passages.indexOf(a.passage) - passages.indexOf(b.passage) || a.start - b.start);

  const shown: IHit[] = [];
  for (const hit of hits) {
    const last = shown.at(-1);
    if (last?.passage !== hit.passage || hit.start > last.end + IN_SIGHT) shown.push(hit);
  }
  return shown.map(createExcerpt);
};
