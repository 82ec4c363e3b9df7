import fc from 'fast-check';

import { MAX_CARD_CHARACTERS } from '@/lib/constants/cards';
import { getBestInOrder, getWholeFrame, rankPhotos } from '@/utils/cardPhotoUtils';
import { getFittedType } from '@/utils/cardType';
import { getCardPhoto, getStoryText } from '@/utils/cardUtils';

const createPhotos = (times, cover) =>
  times.map((time, index) => ({
    fileUri: String(index),
    takenAt: `2027-01-06T${time}:00+09:00`,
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
  ['1. Buy milk\n2. Sleep', 'Buy milk', '2. Sleep'],
  ['Had dinner with Sam. He told me a secret.', 'Had dinner with Sam.', 'He told me a secret.'],
  ['Woke up at 6. Ran to the river.', 'Woke up at 6.', 'Ran to the river.'],
  ['woke up at 6. ran', 'woke up at 6.', 'ran'],
  ['Met K. She cried.', 'Met K.', 'She cried.'],
  ['Up at 6 a.m. and out by 7 a.m. He came.', 'Up at 6 a.m. and out by 7 a.m.', 'He came.'],
  [
    'On Dec. 24 I saw the U.S. embassy.Then I left',
    'On Dec. 24 I saw the U.S. embassy.',
    'Then I left'
  ],
  ['밥을 먹었다.지수가 울었다', '밥을 먹었다.', '지수가 울었다'],
  ['“가자!”라고 했다. 갔다.', '“가자!”라고 했다.', '갔다.'],
  ['12월 31일 목요일\n눈이 왔다. 비밀.', '눈이 왔다.', '비밀.'],
  ['2026. 12. 31. (목) 날씨: 맑음\n\n목요일이 좋다\n비밀', '목요일이 좋다', '비밀'],
  ['Thursday, December 31st, 2026\nMay I rest? No.', 'May I rest?', 'No.'],
  ['Groceries:\nmilk, eggs\n- bread\nI forgot them all. Oops.', 'I forgot them all.', 'Oops.'],
  ['할 일:\n1. 빨래\n2. 청소\n하나도 못 했다\n비밀', '하나도 못 했다', '비밀'],
  ['Groceries:\nmilk\neggs', 'milk', 'eggs'],
  ['12월 31일 목요일', '12월 31일 목요일', ''],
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
  const pieces = fc.constantFrom('a', 'Dr', '하루', '🌇', '1', ':', '.', '!', '”', ' ', '\n');
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 30 }), (body) => {
      const { text, headline, rest } = getStoryText(body);
      expect(headline === '').toBe(body.trim() === '');
      expect(text.replaceAll(' ', '').endsWith(`${headline}${rest}`.replaceAll(' ', ''))).toBe(
        true
      );
    })
  );
});

test('however few photos a template takes, they span the day', () => {
  const times = '07:00 08:00 09:00 10:00 11:00 13:00 15:00 17:00 19:00 20:00'.split(' ');
  const ranked = rankPhotos(createPhotos(times, 0));
  const getTimes = (count) =>
    getBestInOrder(ranked, count).map(({ fileUri }) => times[Number(fileUri)]);
  expect(getTimes(2)).toEqual(['07:00', '20:00']);
  expect(getTimes(3)).toEqual(['07:00', '13:00', '20:00']);
  expect(getTimes(4)).toEqual(['07:00', '10:00', '13:00', '20:00']);
});

test('a burst does not crowd out the rest of the day, and photos of one minute spread out', () => {
  const getBest = (times, cover) =>
    getBestInOrder(rankPhotos(createPhotos(times, cover)), 3).map(({ fileUri }) => fileUri);
  expect(getBest([...Array(98).fill('07:00'), '12:00', '20:00'], 5)).toEqual(['5', '98', '99']);
  expect(getBest(Array(99).fill('07:00'), 49).sort()).toEqual(['0', '49', '98']);
});

test('ranking keeps every photo once and the cover first, and a card gets no place', () => {
  const times = fc.array(fc.constantFrom('07:00', '07:01', '12:00', '23:59'), { minLength: 1 });
  fc.assert(
    fc.property(times, fc.nat(), (taken, pick) => {
      const ranked = rankPhotos(createPhotos(taken, pick % taken.length)).map(getCardPhoto);
      expect(ranked[0].fileUri).toBe(String(pick % taken.length));
      expect(ranked).toHaveLength(taken.length);
      expect(new Set(ranked.map(({ fileUri }) => fileUri)).size).toBe(taken.length);
      expect(JSON.stringify(ranked)).not.toMatch(/lat|lng/);
    })
  );
});

test('a long screenshot is framed by its head, not as a sliver', () => {
  const space = { width: 400, height: 400 };
  expect(getWholeFrame({ width: 1080, height: 12_000 }, space)).toEqual({
    width: 200,
    height: 400
  });
  expect(getWholeFrame({ width: 1600, height: 400 }, space)).toEqual({ width: 400, height: 100 });
});

test('Korean typed without spaces is set large, over several lines', () => {
  const range = { sizes: [23, 96], leading: 1.6, widths: [0.53, 1] };
  const fit = (count) => getFittedType('가'.repeat(count), { width: 420, height: 536 }, range);
  expect(fit(40)).toMatchObject({ size: 46, lines: 7, isCut: false });
  expect(fit(4)).toMatchObject({ size: 96 });
  expect(fit(400)).toMatchObject({ size: 23, isCut: true });
});

test('on ruled paper, forty unspaced syllables take two rules a line and fill the page', () => {
  const range = { sizes: [32, 64], ruling: 38, leading: 38 / 32, widths: [0.38, 0.64] };
  const fit = (count) => getFittedType('가'.repeat(count), { width: 424, height: 304 }, range);
  expect(fit(40)).toMatchObject({ size: 47, lineHeight: 76, lines: 4 });
  expect(fit(140)).toMatchObject({ size: 32, lineHeight: 38, isCut: false });
});

test('writing that runs over is cut after a whole word, and what is left fits', () => {
  const range = { sizes: [22, 52], leading: 1.2, widths: [0.53, 0.94] };
  const fit = (text) => getFittedType(text, { width: 468, height: 94 }, range);
  const word = fc.constantFrom('a', 'river', 'graduation', '눈', '북한산에', '다녀왔는데');
  fc.assert(
    fc.property(fc.array(word, { minLength: 100, maxLength: 200 }), (words) => {
      const { text } = fit(words.join(' '));
      const kept = text.split(' ').length;
      expect(text).toBe(`${words.slice(0, kept).join(' ')}…`);
      expect(fit(text).isCut).toBe(false);
    }),
    { seed: 1258 }
  );
});

test('type shrinks as writing grows, and its lines stay inside the box', () => {
  const box = { width: 400, height: 200 };
  const range = { sizes: [20, 60], leading: 1.4, widths: [0.5, 1] };
  const fit = (text) => getFittedType(text, box, range);
  expect(fit('a')).toMatchObject({ size: 60, lines: 2, isCut: false });
  expect(fit('하루 '.repeat(400))).toMatchObject({ size: 20, lines: 7, isCut: true });
  // Few letters, but no two of these words share a line at the largest size.
  expect(fit('absolute daylight outlines')).toMatchObject({ size: 48, lines: 2 });

  const writing = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(writing, writing, (start, more) => {
      const { size, lines } = fit(start);
      expect(lines * Math.round(size * range.leading)).toBeLessThanOrEqual(box.height);
      expect(fit(start + more).size).toBeLessThanOrEqual(size);
    })
  );
});
