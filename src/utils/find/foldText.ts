import { memoize } from 'es-toolkit/function';

// No pattern here has the u flag, which Babel rewrites into something that splits emoji.

/** Accents, and the selectors that choose between an emoji's two looks. */
export const ACCENTS =
  '\\u0300-\\u036F\\u1AB0-\\u1AFF\\u1DC0-\\u1DFF\\u20D0-\\u20FF\\u3099\\u309A\\uFE00-\\uFE0F\\uFE20-\\uFE2F';

/** ASCII, Hangul syllables and typed jamo (ㅋㅋ, ㅠㅠ), each of which folds to one character. */
export const PLAIN = '\\x00-\\x7F\\u3131-\\u318E\\uAC00-\\uD7A3';

const ACCENT = new RegExp(`[${ACCENTS}]`, 'g');
const RUN_TO_FOLD = new RegExp(`[^${PLAIN}]+`, 'g');

/** Strokes that Unicode does not count as accents, and the quotes that keyboards curl unasked. */
const LOOK_ALIKES: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
};

// Remembered, because each of these calls leaves Hermes for the platform's Unicode library.
const foldCharacter = memoize((character: string): string => {
  // The way through upper case joins ß with ss, and ς with σ.
  const small = character.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const bare = small.replace(ACCENT, '').normalize('NFC');
  return LOOK_ALIKES[bare] ?? bare;
});

/** The form in which text is compared: the same whatever its case, accents or Unicode form. */
export const foldText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(RUN_TO_FOLD, (run) => Array.from(run, (one) => foldCharacter(one)).join(''))
    .toLowerCase();

/** A query's words, folded, in the order typed. */
export const getQueryWords = (query: string): string[] =>
  foldText(query).split(/\s+/).filter(Boolean);
