import fc from 'fast-check';

import { getWipe, undoWipe } from '@/utils/removal/wipedText';

const PHOTO = { id: 'a', fileUri: 'a.jpg', takenAt: '2027-01-06T12:00:00Z', isCover: true };

const withBody = (body) => ({ date: '2027-01-06', body, photos: [{ ...PHOTO, caption: 'Noon' }] });
const withCaption = (caption) => ({ ...withBody('A day'), photos: [{ ...PHOTO, caption }] });
const createId = () => 'new';

test.each([
  ['all of 21', '가'.repeat(21), '', true],
  ['all of 20', '가'.repeat(20), '', false],
  ['all of 20 emoji', '🌰'.repeat(20), '', false],
  ['all, typed over with its own first letter', 'Walked by the river today.', 'W', true],
  [
    'all, pasted over with the same ending',
    '오늘은 한강을 따라 오래오래 걸어 보았다.',
    '비가 많이 오는 날이라서 집에만 있었다.',
    true
  ],
  ['201 from the middle', `Start ${'a'.repeat(201)} end`, 'Start  end', true],
  ['200 from the middle', `Start ${'a'.repeat(200)} end`, 'Start  end', false],
  ['nothing, by pasting much', 'a'.repeat(30), 'a'.repeat(900), false],
  ['one syllable, by composing', `${'가'.repeat(300)}하`, `${'가'.repeat(300)}한`, false]
])('a change that removes %s', (_name, before, after, isWipe) => {
  for (const create of [withBody, withCaption]) {
    expect(getWipe(create(before), create(after)) !== null).toBe(isWipe);
  }
});

test('Undo gives back the very text, and keeps whatever has been typed since', () => {
  const text = fc.string({ unit: 'grapheme', minLength: 21 }).map((each) => `Dear diary, ${each}`);
  const anyField = fc.constantFrom(withBody, withCaption);
  fc.assert(
    fc.property(text, fc.constantFrom('', 'x', 'ㅎ'), anyField, (before, key, create) => {
      const wipe = getWipe(create(before), create(key));
      expect(undoWipe(create(key), wipe, createId)).toEqual(create(before));
      expect(undoWipe(create(`${key}more`), wipe, createId)).toEqual(
        create(`${key}more\n\n${before}`)
      );
    })
  );
});
