import { hasFinal } from './hangul';

const AFTER_CONSONANT = '이 은 을 과 아 으로'.split(' ');
const AFTER_VOWEL = '가 는 를 와 야 나'.split(' ');
const AFTER_EITHER =
  '에 에서 에게 에게서 한테 한테서 께 께서 의 도 만 로 랑 하고 까지 부터 보다 처럼 마다 조차 밖에 들'.split(
    ' '
  );
const LONGEST_FIRST = [...AFTER_CONSONANT, ...AFTER_VOWEL, ...AFTER_EITHER].sort(
  (a, b) => b.length - a.length
);

/** A word without its last Korean particle. 사과 and 마을 have none: 과 and 을 follow a consonant. */
export const dropParticle = (word: string): string => {
  const particle = LONGEST_FIRST.find((one) => {
    if (!word.endsWith(one) || word === one) return false;
    const isAfterConsonant = hasFinal(word.charAt(word.length - one.length - 1));
    if (isAfterConsonant === undefined) return true;
    return !(isAfterConsonant ? AFTER_VOWEL : AFTER_CONSONANT).includes(one);
  });
  return particle ? word.slice(0, -particle.length) : word;
};
