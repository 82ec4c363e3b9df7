import { getOneLine } from '@/utils/textUtils';

import { ACCENTS, foldText, PLAIN } from './foldText';
import { getTermPattern } from './terms';

/** In UTF-16 units, as `slice` takes them. */
export interface ITextRange {
  start: number;
  end: number;
}

interface IMarkedPart {
  text: string;
  isMarked: boolean;
}

/** A character as a reader sees it, where it lies in the text and where in the folded text. */
interface ICluster {
  original: ITextRange;
  folded: ITextRange;
}

const FLAG = '(?:\\uD83C[\\uDDE6-\\uDDFF]){2}';
const PAIR = '[\\uD800-\\uDBFF][\\uDC00-\\uDFFF]';
// An accent, a decomposed syllable's vowel or final, a skin tone, or an emoji joined on.
const ATTACHED = `[${ACCENTS}\\u1160-\\u11FF]|\\uD83C[\\uDFFB-\\uDFFF]|\\u200D(?:${PAIR}|[^${PLAIN}])`;
const UNEVEN_CLUSTER = new RegExp(
  `(?:${FLAG}|${PAIR}|[^${PLAIN}])(?:${ATTACHED})*|[${PLAIN}](?:${ATTACHED})+`,
  'g'
);

/** Those whose length may change in folding. Between them, offsets run in step. */
const getUnevenClusters = (text: string): ICluster[] => {
  let shift = 0;
  return Array.from(text.matchAll(UNEVEN_CLUSTER), ({ 0: cluster, index }) => {
    const start = index + shift;
    const end = start + foldText(cluster).length;
    shift = end - index - cluster.length;
    return { original: { start: index, end: index + cluster.length }, folded: { start, end } };
  });
};

/** The whole character of the original text from which a folded one came. */
const getSource = (clusters: ICluster[], offset: number): ITextRange => {
  const cluster = clusters.findLast(({ folded }) => folded.start <= offset);
  if (cluster && offset < cluster.folded.end) return cluster.original;
  const start = cluster ? cluster.original.end + offset - cluster.folded.end : offset;
  return { start, end: start + 1 };
};

/**
 * Where any of some words or phrases, given a line break apart, stands in a text: in order, merged,
 * and never inside a character.
 */
export const getMatchRanges = (text: string, marks: string): ITextRange[] => {
  const terms = foldText(marks).split('\n').map(getOneLine).filter(Boolean);
  const folded = terms.length > 0 ? foldText(text) : '';
  const found = terms.flatMap((term) => [...folded.matchAll(getTermPattern(term))]);
  if (found.length === 0) return [];

  const clusters = getUnevenClusters(text);
  const ranges: ITextRange[] = [];
  for (const { 0: match, index } of found.sort((a, b) => a.index - b.index)) {
    const { start } = getSource(clusters, index);
    const { end } = getSource(clusters, index + match.length - 1);
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
};

/** A text in pieces that join up to it again, with those that match marked. */
export const getMarkedParts = (text: string, marks: string): IMarkedPart[] => {
  const cuts = [0, ...getMatchRanges(text, marks).flatMap(({ start, end }) => [start, end])];
  return cuts
    .map((cut, index) => ({ text: text.slice(cut, cuts[index + 1]), isMarked: index % 2 === 1 }))
    .filter((part) => part.text !== '');
};
