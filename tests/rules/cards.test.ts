import fc from 'fast-check';

import { MAX_CARD_CHARACTERS } from '@/lib/constants/cards';
import { getFittedType, getStoryText, rankPhotos } from '@/utils/cardUtils';

const createPhotos = (count, cover) =>
  Array.from({ length: count }, (_, index) => ({
    fileUri: String(index),
    caption: '',
    isCover: index === cover,
    lat: 37.5,
    lng: 127
  }));

test.each([
  ['a', 'a', ''],
  ['\n  Rain. Then sun.', 'Rain.', 'Then sun.'],
  ['A title\r\n\r\nand a body', 'A title', 'and a body'],
  ['바람이 좋았다. 오래 기억하고 싶은 하루.', '바람이 좋았다.', '오래 기억하고 싶은 하루.'],
  ['Dr. Kim said 36.5 is fine! Good.', 'Dr. Kim said 36.5 is fine!', 'Good.'],
  ['1. Buy milk\n2. Sleep', '1. Buy milk', '2. Sleep'],
  ['She said “go.” I went.', 'She said “go.”', 'I went.'],
  ['🌇🌇', '🌇🌇', '']
])('%j has the headline %j', (body, headline, rest) => {
  expect(getStoryText(body)).toMatchObject({ headline, rest });
});

test('long writing ends in an ellipsis, and never in half an emoji', () => {
  const { text, headline } = getStoryText(`a${'🌇'.repeat(49_999)}`);
  expect(text).toBe(`a${'🌇'.repeat(MAX_CARD_CHARACTERS / 2 - 1)}…`);
  expect(headline).toBe(text);
});

test('any writing has a headline, and loses no word between that and the rest', () => {
  const pieces = fc.constantFrom('a', 'Dr', '하루', '🌇', '1', '.', '!', '”', ' ', '\n');
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 30 }), (body) => {
      const { text, headline, rest } = getStoryText(body);
      expect(headline === '').toBe(body.trim() === '');
      expect(`${headline}${rest}`.replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    })
  );
});

test('the best photos are the cover and others from across the day', () => {
  const best = rankPhotos(createPhotos(100, 50), 6).slice(0, 6);
  expect(best.map(({ fileUri }) => Number(fileUri))).toEqual([50, 0, 19, 38, 58, 77]);
});

test('ranking keeps every photo once, the cover first, and no place', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100 }),
      fc.nat(),
      fc.integer({ min: 1, max: 6 }),
      (count, pick, wanted) => {
        const ranked = rankPhotos(createPhotos(count, pick % count), wanted);
        expect(ranked[0].fileUri).toBe(String(pick % count));
        expect(ranked).toHaveLength(count);
        expect(new Set(ranked.map(({ fileUri }) => fileUri)).size).toBe(count);
        expect(JSON.stringify(ranked)).not.toMatch(/lat|lng/);
      }
    )
  );
});

test('type shrinks as writing grows, and its lines stay inside the box', () => {
  const box = { width: 400, height: 200 };
  const range = { sizes: [20, 60], leading: 1.4, widths: [0.5, 1] };
  const fit = (text) => getFittedType(text, box, range);
  expect(fit('a')).toEqual({ size: 60, lines: 2, isCut: false });
  expect(fit('하루 '.repeat(400))).toEqual({ size: 20, lines: 7, isCut: true });
  // Few letters, but no two of these words share a line at the largest size.
  expect(fit('absolute daylight outlines')).toMatchObject({ size: 47, lines: 3 });

  const writing = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(writing, writing, (start, more) => {
      const { size, lines } = fit(start);
      expect(lines * Math.round(size * range.leading)).toBeLessThanOrEqual(box.height);
      expect(fit(start + more).size).toBeLessThanOrEqual(size);
    })
  );
});
