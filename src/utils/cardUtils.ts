import { MAX_CARD_CHARACTERS } from '@/lib/constants/cards';
import type { IPhoto } from '@/lib/types/diary/IPhoto';
import type { IStory, TCardPhoto } from '@/lib/types/share/IStory';

import { findFirstSentence } from './cardSentence';
import { getOneLine } from './textUtils';

/** One paragraph. A card cuts it to its own space, so the ellipsis here is seldom reached. */
const getExcerpt = (text: string): string => {
  const line = getOneLine(text);
  if (line.length <= MAX_CARD_CHARACTERS) return line;
  return `${line.slice(0, MAX_CARD_CHARACTERS).replace(/[\uD800-\uDBFF]$/, '')}…`;
};

export const getStoryText = (body: string): Pick<IStory, 'text' | 'headline' | 'rest'> => {
  const writing = body.trim();
  const beginning = writing.slice(0, MAX_CARD_CHARACTERS);
  const [start, stop] = findFirstSentence(beginning);
  const end = stop === beginning.length ? writing.length : stop;
  return {
    text: getExcerpt(writing),
    headline: getExcerpt(writing.slice(start, end)),
    rest: getExcerpt(writing.slice(end))
  };
};

export const getCardPhoto = ({ fileUri, takenAt, caption, width, height }: IPhoto): TCardPhoto => ({
  fileUri,
  takenAt,
  caption: getExcerpt(caption),
  width,
  height
});
