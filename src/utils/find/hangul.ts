// Unicode orders the syllables by initial consonant, then by vowel, then by final consonant.
const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const PER_VOWEL = 28;
const PER_INITIAL = 588;

const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
// As they are typed on the standard keyboard, a key at a time.
const VOWELS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
  ' '
);
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' '
  );

/** A consonant that has no vowel yet, or the dots from which a ten-key keyboard builds one. */
const BEGUN_SYLLABLE = /[ㄱ-ㅎ]?[\u318D\u11A2]{0,2}$/;

/** What a word may become: `stem`, then a syllable within `next` if there is one. */
export interface IWordReading {
  stem: string;
  next?: { first: number; last: number };
}

const isSyllable = (code: number): boolean => code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;

const createReading = (stem: string, first: number, count: number): IWordReading => ({
  stem,
  next: { first, last: first + count - 1 }
});

/** How many places further on lie those that begin with the same keys and have more. */
const getLonger = (keys: string[], index: number): number[] =>
  keys.flatMap((one, at) => (at > index && one.startsWith(keys[index] ?? '') ? at - index : []));

/** Undefined for anything but a Hangul syllable. */
export const hasFinal = (character: string): boolean | undefined => {
  const code = character.charCodeAt(0);
  return isSyllable(code) ? (code - FIRST_SYLLABLE) % PER_VOWEL > 0 : undefined;
};

export const dropBegunSyllable = (query: string): string => query.replace(BEGUN_SYLLABLE, '');

/** What a word may yet become, if its last syllable is still being composed. */
export const getUnfinishedReadings = (word: string): IWordReading[] => {
  const code = word.charCodeAt(word.length - 1);
  if (!isSyllable(code)) return [];
  const pastInitial = (code - FIRST_SYLLABLE) % PER_INITIAL;
  // Ten-key keyboards pass through other vowels and finals, so only the initial is sure.
  if (word.length > 1) return [createReading(word.slice(0, -1), code - pastInitial, PER_INITIAL)];

  // Alone, that would match nearly every day, so the syllable may only grow: 고 to 곰 or 과.
  const final = pastInitial % PER_VOWEL;
  if (final === 0) {
    const steps = [0, ...getLonger(VOWELS, pastInitial / PER_VOWEL)];
    return steps.map((step) => createReading('', code + step * PER_VOWEL, PER_VOWEL));
  }

  // 달 may become 닭, or hand its last consonant to the next syllable, as in 다리.
  const keys = FINALS[final] ?? '';
  const shed = String.fromCharCode(code - final + FINALS.indexOf(keys.slice(0, -1)));
  return [
    ...getLonger(FINALS, final).map((step) => ({ stem: String.fromCharCode(code + step) })),
    createReading(
      shed,
      FIRST_SYLLABLE + INITIALS.indexOf(keys.slice(-1)) * PER_INITIAL,
      PER_INITIAL
    )
  ];
};
