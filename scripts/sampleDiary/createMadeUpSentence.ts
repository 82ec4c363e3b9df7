import { createRandom, type IRandom } from './random';

// Ten sentences over and over would flatter any search index. These words mean nothing, but like
// real ones a few of them, and a few of their letters, are very common and most are rare.

const FIRST_SYLLABLE = 0xac00;
const VOCABULARY = 20_000;

/** Zipf's law: the second is picked half as often as the first, and so on. */
const pickByRank = <TItem>(random: IRandom, items: TItem[]): TItem =>
  items[Math.floor(items.length ** (random.between(0, 9999) / 10_000)) - 1] as TItem;

const createVocabulary = (letters: string[], shortest: number, longest: number): string[] => {
  const random = createRandom(letters.length);
  return Array.from({ length: VOCABULARY }, () =>
    Array.from({ length: random.between(shortest, longest) }, () =>
      pickByRank(random, letters)
    ).join('')
  );
};

const SYLLABLES = Array.from({ length: 1500 }, (_, index) =>
  String.fromCharCode(FIRST_SYLLABLE + ((index * 4099) % 11_172))
);
const KOREAN = createVocabulary(SYLLABLES, 1, 4);
const ENGLISH = createVocabulary([...'etaoinshrdlcumwfgypbvkjxqz'], 2, 8);

/** Two in three are in Hangul. */
export const createMadeUpSentence = (random: IRandom): string => {
  const words = random.pick([KOREAN, KOREAN, ENGLISH]);
  return `${Array.from({ length: random.between(6, 16) }, () => pickByRank(random, words)).join(' ')}.`;
};
