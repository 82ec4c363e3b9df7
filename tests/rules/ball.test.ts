import fc from 'fast-check';

import { sha256 } from '@/device/crypto';
import { createBall, getBallColor } from '@/utils/ballUtils';
import { countCharacters, getStorableText } from '@/utils/textUtils';

import vectors from '../fixtures/ball-vectors.json';

test.each(vectors)('$body at $writtenAt with $used used gives $ball', async (vector) => {
  const hash = jest.fn(sha256);
  expect(await createBall(vector, vector.used, hash)).toBe(vector.ball);
  expect(hash).toHaveBeenCalledTimes(vector.counter + 1);
});

test('a ball is from 1 to 45 and new to its week', async () => {
  const used = fc.uniqueArray(fc.integer({ min: 1, max: 45 }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), used, async (body, taken) => {
      const ball = await createBall({ ...vectors[0], body }, taken, sha256);
      expect(Number.isInteger(ball) && ball >= 1 && ball <= 45).toBe(true);
      expect(taken).not.toContain(ball);
    })
  );
});

test('colours change after each ten', () => {
  expect([1, 10, 11, 20, 21, 30, 31, 40, 41, 45].map(getBallColor)).toEqual(
    ['#FBC400', '#69C8F2', '#FF7272', '#AAAAAA', '#B0D840'].flatMap((color) => [color, color])
  );
});

test('stored text loses only NUL and lone surrogates', () => {
  expect(getStorableText(' a\0b\uD83D 😀\uDE00\n')).toBe(' ab\uFFFD 😀\uFFFD\n');
  expect(countCharacters('가😀a')).toBe(3);
});
