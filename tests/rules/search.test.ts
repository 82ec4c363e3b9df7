import fc from 'fast-check';

import { addDays } from '@/utils/dateUtils';
import { getExcerpts } from '@/utils/find/excerpts';
import { createIndexedDay, searchDays } from '@/utils/find/searchDays';
import { createSignature, getNeededBits, hasBits } from '@/utils/find/signature';

import { createSampleDiary } from '../../scripts/sampleDiary/createSampleDiary';

const SEEDED = { seed: 15, numRuns: 300 };

const createDay = (body, captions = [], daysAgo = 0) =>
  createIndexedDay({
    date: addDays('2027-01-06', -daysAgo),
    version: 1,
    ball: 1,
    coverFileUri: null,
    body,
    captions: captions.map((text, index) => ({ photoId: `photo-${index}`, text }))
  });

// Each character as it may be written, with what it means to a search.
const MEANINGS = new Map([
  ...[...'북한산사에ㅋabe%_*.\\["👍🌇 \n'].map((one) => [one, one]),
  ['산'.normalize('NFD'), '산'],
  ['A', 'a'],
  ['Ｂ', 'b'],
  ['É', 'e'],
  ['e\u0301', 'e'],
  ['❤️', '❤'],
  ['❤', '❤']
]);
const anyText = (maxLength) =>
  fc.array(fc.constantFrom(...MEANINGS.keys()), { maxLength, size: 'max' });
const getMeaning = (characters) => characters.map((one) => MEANINGS.get(one)).join('');

test('search equals a plain scan, over Korean, English and emoji', () => {
  const anyDay = fc.tuple(anyText(200), anyText(10), anyText(10));
  let foundCount = 0;
  fc.assert(
    fc.property(fc.array(anyDay, { maxLength: 8 }), anyText(4), (diary, query) => {
      const days = diary.map((texts, index) => {
        const [body, ...captions] = texts.map((text) => text.join(''));
        return createDay(body, captions, index);
      });
      const words = getMeaning(query).split(/\s/).filter(Boolean);
      const scanned = days.filter((_, index) =>
        words.every((word) => diary[index].some((text) => getMeaning(text).includes(word)))
      );
      if (words.length === 0) return expect(searchDays(days, query.join(''))).toBeNull();

      const found = searchDays(days, query.join(''));
      expect(found?.isExact ? found.days : []).toEqual(scanned);
      expect(searchDays(days, `${query.join('')} `).days).toEqual(scanned);
      expect(searchDays(days, `${query.join('')} `, 2).days).toEqual(scanned.slice(0, 2));
      for (const day of found?.days ?? [])
        expect(getExcerpts(day, found.getWords(day))).not.toEqual([]);
      foundCount += scanned.length;
    }),
    SEEDED
  );
  expect(foundCount).toBeGreaterThan(200);
});

test.each([
  ['북한산', '부 북 북ㅎ 북하 북한 북한ㅅ 북한사'],
  ['바다', '바 받'],
  ['과일', '고 과 광 과이'],
  ['달걀', '다 달 닭 달갸'],
  ['닭', '다 달'],
  ['서울', '서 성 서으 서우 서운'],
  ['북한', '북ㅅ 북ㅎ 북ㅎㆍ 북히']
])('%s stays found through %s', (word, steps) => {
  const days = [createDay(`${word}에 Rain`), createDay('내일 Rain', [], 1)];
  for (const step of steps.split(' '))
    for (const query of [step, `rain ${step}`])
      expect([query, searchDays(days, query).days]).toEqual([query, [days[0]]]);
});

test('a similar word is offered only where the typed one is in no day', () => {
  const [mountain, apple] = [createDay('북한산'), createDay('사과', [], 1)];
  expect(searchDays([mountain, apple], '사')).toMatchObject({ days: [apple], isExact: true });
  expect(searchDays([apple], '산').days).toEqual([]);
  expect(searchDays([mountain], '북한강').days).toEqual([]);
  expect(searchDays([mountain], 'ㅂ')).toBeNull();

  const similar = searchDays([mountain], '북한사');
  expect([similar.isExact, similar.getWords(mountain)]).toEqual([false, ['북한산']]);
});

test('an excerpt shows each word in its context, and says where it stands', () => {
  const body = `첫 줄\n${'아주 '.repeat(20)}멀리 북한산에 올랐다.\n\n${'🌇'.repeat(60)}`;
  const day = createDay(body, ['A warm CAFÉ']);
  const [first, second, ...rest] = getExcerpts(day, ['cafe', '올랐', '북한산']);

  expect(first.place).toEqual({ offset: body.indexOf('북한산') });
  expect(first.text).toMatch(/^…(아주 )+멀리 북한산에 올랐다\. (🌇)+…$/);
  expect(second).toEqual({ text: 'A warm CAFÉ', place: { photoId: 'photo-0' } });
  expect(rest).toEqual([]);
});

test('signatures spare most days from being read for a word that they lack', () => {
  const { days } = createSampleDiary({
    days: 100,
    lastDate: '2027-01-06',
    seed: 2,
    fullSizeDays: 0,
    characters: 1000
  });
  const signatures = days.map(({ body }) => createSignature(body));
  for (const stem of ['설악', '고양이털', 'rainforest', '7']) {
    const passed = signatures.filter((signature) => hasBits(signature, getNeededBits({ stem })));
    expect(passed.length).toBeLessThan(25);
  }
});
