import fc from 'fast-check';

import { isBlank } from '@/utils/textUtils';

const invisible = fc.string({
  unit: fc.constantFrom(
    ...' \n\t\0\u00A0\u00AD\u115F\u1160\u200B\u200D\u200E\u2060\u2800\u3000\u3164\uFE0F\uFEFF\uFFA0\u{E0020}'
  )
});
const visible = fc.constantFrom('a', '.', 'ㅋ', '한', '😀', '👨‍👩‍👧', '❤️', '⠁');

test('any run of invisible characters is blank, and one visible character ends that', () => {
  fc.assert(
    fc.property(invisible, visible, invisible, (before, character, after) => {
      expect([isBlank(before + after), isBlank(before + character + after)]).toEqual([true, false]);
    })
  );
});

test('a body of the greatest length can be blank', () => {
  expect(isBlank('\u200B'.repeat(50_000))).toBe(true);
});
