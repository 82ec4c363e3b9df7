import { ACCENTS, foldText, getQueryWords, PLAIN } from './foldText';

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

const getFoldedRanges = (folded: string, word: string): ITextRange[] => {
  const ranges: ITextRange[] = [];
  for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1))
    ranges.push({ start: at, end: at + word.length });
  return ranges;
};

/** The whole character of the original text from which a folded one came. */
const getSource = (clusters: ICluster[], offset: number): ITextRange => {
  const cluster = clusters.findLast(({ folded }) => folded.start <= offset);
  if (cluster && offset < cluster.folded.end) return cluster.original;
  const start = cluster ? cluster.original.end + offset - cluster.folded.end : offset;
  return { start, end: start + 1 };
};

/** Where a folded word first stands in a text. */
export const getFirstMatch = (text: string, word: string): ITextRange | null => {
  const at = foldText(text).indexOf(word);
  if (at < 0) return null;
  const clusters = getUnevenClusters(text);
  return {
    start: getSource(clusters, at).start,
    end: getSource(clusters, at + word.length - 1).end
  };
};

/** Where any of a query's words stands in a text: in order, merged, and never inside a character. */
export const getMatchRanges = (text: string, query: string): ITextRange[] => {
  const words = getQueryWords(query);
  const folded = words.length > 0 ? foldText(text) : '';
  const found = words.flatMap((word) => getFoldedRanges(folded, word));
  if (found.length === 0) return [];

  const clusters = getUnevenClusters(text);
  const ranges: ITextRange[] = [];
  for (const match of found.sort((a, b) => a.start - b.start)) {
    const { start } = getSource(clusters, match.start);
    const { end } = getSource(clusters, match.end - 1);
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
};

/** A text in pieces that join up to it again, with those that a query's words match marked. */
export const getMarkedParts = (text: string, query: string): IMarkedPart[] => {
  const cuts = [0, ...getMatchRanges(text, query).flatMap(({ start, end }) => [start, end])];
  return cuts
    .map((cut, index) => ({ text: text.slice(cut, cuts[index + 1]), isMarked: index % 2 === 1 }))
    .filter((part) => part.text !== '');
};
