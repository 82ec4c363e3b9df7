import { getInitialGroup, getVowelGroup, isSyllable, type IWordReading } from './hangul';

// A signature is a Bloom filter of a text's short runs of characters. A few of its bits rule out
// most days that lack a word, so that only the others are read through.

const BITS_PER_CHARACTER = 12;
const SMALLEST_POWER = 9;
const LAST_ASCII = 0x7f;
// No UTF-16 unit, so that a group of syllables is never taken for a run of characters.
const GROUP = 0x10000;

const hash = (first: number, second: number, third: number): number =>
  Math.imul(first * 40_503 + second * 977 + third * 1_000_003, 0x9e3779b1) >>> 11;

/** Calls back with each run: one and two characters, and what else tells its script apart. */
const visitRuns = (text: string, visit: (run: number) => void): void => {
  let previous = 0;
  let earlier = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    visit(hash(0, 0, code));
    if (index > 0) visit(hash(0, previous, code));
    // Any day in English has nearly every pair of letters.
    if (code <= LAST_ASCII) {
      if (index > 1) visit(hash(earlier, previous, code));
    } else if (isSyllable(code)) {
      visit(hash(GROUP, 0, getVowelGroup(code)));
      if (index > 0) visit(hash(GROUP, previous, getInitialGroup(code)));
    }
    earlier = previous;
    previous = code;
  }
};

export const createSignature = (folded: string): Uint8Array => {
  const power = Math.max(SMALLEST_POWER, Math.ceil(Math.log2(folded.length * BITS_PER_CHARACTER)));
  const signature = new Uint8Array(2 ** power / 8);
  const mask = signature.length - 1;
  visitRuns(folded, (run) => {
    signature[(run >> 3) & mask] = (signature[(run >> 3) & mask] ?? 0) | (1 << (run & 7));
  });
  return signature;
};

/** The runs that any text with this in it must have, the most telling first. */
export const getRuns = ({ stem, next }: IWordReading): number[] => {
  const runs: number[] = [];
  visitRuns(stem, (run) => runs.push(run));
  if (next) runs.push(hash(GROUP, stem.charCodeAt(stem.length - 1) || 0, next.first));
  return runs.reverse();
};

/** False is certain. True is only likely. */
export const mayHaveRuns = (signature: Uint8Array, runs: number[]): boolean => {
  const mask = signature.length - 1;
  return runs.every((run) => ((signature[(run >> 3) & mask] ?? 0) & (1 << (run & 7))) !== 0);
};
