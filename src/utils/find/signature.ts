import { FIRST_SYLLABLE, type IWordReading, LAST_SYLLABLE, PER_INITIAL, PER_VOWEL } from './hangul';

// A signature is a Bloom filter of a text's short runs of characters. A few of its bits rule out
// most days that lack a word, so that only the others are read through.

const BYTES = 2048;
const LAST_BIT = BYTES * 8 - 1;
const LAST_ASCII = 0x7f;

// Odd, and small enough for Hermes to multiply any UTF-16 unit within 32 bits.
const OWN = 7919;
const PREVIOUS = 12_347;
const EARLIER = 5407;
/** Sets a group of syllables apart from the syllable that it begins with. */
const GROUP = 6007;

/** Which bits of which byte a signature must have. */
type TNeededBits = { byte: number; bits: number }[];

/** Without a JIT a call costs more than all this arithmetic, so the loop makes none of its own. */
export const createSignature = (folded: string): Uint8Array => {
  const signature = new Uint8Array(BYTES);
  let previous = 0;
  let earlier = 0;
  for (let index = 0, { length } = folded; index < length; index++) {
    const code = folded.charCodeAt(index);
    const lead = previous * PREVIOUS;
    let bit = (code * OWN) & LAST_BIT;
    (signature[bit >> 3] as number) |= 1 << (bit & 7);
    bit = (lead + bit) & LAST_BIT;
    (signature[bit >> 3] as number) |= 1 << (bit & 7);

    if (code <= LAST_ASCII) {
      // Any day in English has nearly every pair of letters, so three are marked as well.
      if (earlier) {
        bit = (earlier * EARLIER + bit) & LAST_BIT;
        (signature[bit >> 3] as number) |= 1 << (bit & 7);
      }
    } else if (code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE) {
      // What an unfinished syllable is sought by: its vowel, and its initial after a character.
      const place = code - FIRST_SYLLABLE;
      bit = ((code - (place % PER_VOWEL)) * OWN + GROUP) & LAST_BIT;
      (signature[bit >> 3] as number) |= 1 << (bit & 7);
      if (previous) {
        bit = (lead + (code - (place % PER_INITIAL)) * OWN + GROUP) & LAST_BIT;
        (signature[bit >> 3] as number) |= 1 << (bit & 7);
      }
    }
    earlier = previous;
    previous = code;
  }
  return signature;
};

/** The bits that any text with this in it has. */
export const getNeededBits = ({ stem, next }: IWordReading): TNeededBits => {
  const needed: TNeededBits = [];
  if (next) {
    const lead = (stem.charCodeAt(stem.length - 1) || 0) * PREVIOUS;
    const bit = (lead + next.first * OWN + GROUP) & LAST_BIT;
    needed.push({ byte: bit >> 3, bits: 1 << (bit & 7) });
  }
  createSignature(stem).forEach((bits, byte) => bits && needed.push({ byte, bits }));
  return needed;
};

/** False is certain. True is only likely. */
export const hasBits = (signature: Uint8Array, needed: TNeededBits): boolean => {
  for (let index = 0; index < needed.length; index++) {
    const { byte, bits } = needed[index] as TNeededBits[number];
    if (((signature[byte] as number) & bits) !== bits) return false;
  }
  return true;
};
