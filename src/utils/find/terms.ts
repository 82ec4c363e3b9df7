import { memoize } from 'es-toolkit/function';
import { escapeRegExp } from 'es-toolkit/string';

// A term is a word or a phrase, folded. It is only ever text, never a pattern.

const HANGUL = /[ㄱ-ㅣ가-힣]/;
const TWO_SYLLABLES = /^[가-힣]{2}$/;
const THOUSANDS_COMMA = /(\d),(?=\d{3})/g;

/** What may stand between two of a term's characters, which `typed` parts in the term itself. */
const getGap = (before: string, typed: string, after: string): string => {
  if (HANGUL.test(before + after)) return ' *';
  if (typed) return ' +';
  return /\d\d/.test(before + after) ? '(?:,(?=\\d{3}))?' : '';
};

/** Finds a term in folded text, however its Korean is spaced and its numbers are grouped. */
export const getTermPattern = memoize((term: string): RegExp => {
  // Many words end in 고 and many begin with 기, so two syllables are a word only from a word's start.
  if (TWO_SYLLABLES.test(term))
    return new RegExp(`${term}|${term[0]}(?<![가-힣].) +${term[1]}`, 'g');
  const source = term
    .replace(THOUSANDS_COMMA, '$1')
    .replace(
      /(\S)( ?)(?=(\S?))/g,
      (_, one: string, typed: string, next: string) =>
        escapeRegExp(one) + (next && getGap(one, typed, next))
    );
  return new RegExp(source, 'g');
});

/** Folded text without what a term's pattern may skip. Whatever has a term has its letters. */
export const getLetters = (folded: string): string =>
  folded.replaceAll(' ', '').replaceAll(',', '');
