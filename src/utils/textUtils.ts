// Without the u flag, which Babel rewrites into something that splits emoji.
const PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const BLANK = /^[\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Text as it is stored and hashed. iOS would cut it at a NUL, and UTF-8 has no lone surrogates. */
export const getStorableText = (text: string): string =>
  text
    .replaceAll('\0', '')
    .replace(PAIR_OR_LONE_SURROGATE, (found) => (found.length === 2 ? found : '\uFFFD'));

/** In code points, so that an emoji is not counted twice. */
export const countCharacters = (text: string): number =>
  text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);

/** Also true of what draws nothing, such as a zero-width space or a Hangul filler. */
export const isBlank = (text: string): boolean => BLANK.test(text);

export const getOneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();
