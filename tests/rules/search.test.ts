import fc from 'fast-check';

import { addDays, getCalendarDay } from '@/utils/dateUtils';
import { getExcerpt, getMatches, getShownMatches } from '@/utils/find/excerpts';
import { createIndexedDay, searchDays } from '@/utils/find/searchDays';
import { parseTypedDate } from '@/utils/find/typedDate';

const SEEDED = { seed: 15, numRuns: 300 };

const createDay = (body, captions = [], daysAgo = 0) =>
  createIndexedDay({
    date: addDays('2027-01-06', -daysAgo),
    ball: 1,
    coverFileUri: null,
    body,
    captions: captions.map((text, index) => ({ photoId: `photo-${index}`, text }))
  });

const createDays = (...bodies) => bodies.map((body, index) => createDay(body, [], index));
const find = (days, query) => searchDays(days, query).days.map(({ day }) => day);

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

test('search finds all that a plain scan does, and beyond that only what is spaced otherwise', () => {
  const anyDay = fc.tuple(anyText(200), anyText(10), anyText(10));
  let foundCount = 0;
  fc.assert(
    fc.property(fc.array(anyDay, { maxLength: 8 }), anyText(4), (diary, query) => {
      const days = diary.map((texts, index) => {
        const [body, ...captions] = texts.map((text) => text.join(''));
        return createDay(body, captions, index);
      });
      const words = getMeaning(query).split(/\s/).filter(Boolean);
      const scan = (read) =>
        days.filter((_, index) =>
          words.every((word) => diary[index].some((text) => read(text).includes(word)))
        );
      if (words.length === 0) return expect(searchDays(days, query.join(''))).toBeNull();

      const found = searchDays(days, query.join(''));
      const asTyped = found?.reading === 'asTyped' ? found.days.map(({ day }) => day) : [];
      expect(asTyped).toEqual(expect.arrayContaining(scan(getMeaning)));
      expect(scan((text) => getMeaning(text).replaceAll(' ', ''))).toEqual(
        expect.arrayContaining(asTyped)
      );
      for (const { day, marks } of found?.days ?? [])
        expect(getMatches(day, marks)).not.toEqual([]);
      foundCount += asTyped.length;
    }),
    SEEDED
  );
  expect(foundCount).toBeGreaterThan(200);
});

test('Korean is found however it is spaced, in the diary and in the query', () => {
  const syllables = fc.array(fc.constantFrom(...'한강공원할수있다'), {
    minLength: 2,
    maxLength: 6
  });
  const spacing = fc.array(fc.constantFrom('', '', ' ', '  ', '\u3000'), { minLength: 6 });
  const space = (list, gaps) =>
    list
      .map((one, index) => one + gaps[index])
      .join('')
      .trim();
  fc.assert(
    fc.property(syllables, spacing, spacing, (list, written, typed) => {
      const days = createDays(`어제 ${space(list, written)}에서`, '어제');
      const found = searchDays(days, space(list, typed));
      expect(found).toMatchObject({ reading: 'asTyped', days: [{ day: days[0] }] });
      const [{ start, end }] = getMatches(days[0], found.days[0].marks);
      expect(days[0].body.slice(start, end)).toBe(space(list, written));
    }),
    SEEDED
  );
  expect(find(createDays('먹고 기다렸다', 'the art'), '고기 ')).toEqual([]);
  expect(find(createDays('the art'), 'heart')).toEqual([]);
});

test('a number is found with or without its commas', () => {
  const style = fc.constantFrom(String, (number) => number.toLocaleString('en-US'));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), style, style, (number, write, type) => {
      const days = createDays(`커피 ${write(number)}원`);
      expect(find(days, `${type(number)} 원`)).toEqual(days);
      expect(find(days, type(number))).toEqual(days);
    }),
    SEEDED
  );
});

test('a noun is found under any other particle, and that is said', () => {
  const EITHER = ['에서', '에서는', '에게도', '의', '도', '까지', '한테', '처럼', '들이'];
  const noun = (nouns, particles) =>
    fc.tuple(
      fc.constantFrom(...nouns),
      fc.shuffledSubarray([...particles, ...EITHER], { minLength: 2 })
    );
  const anyNoun = fc.oneof(
    noun(['고양이', '할머니', '바다', '비', 'BTS'], ['가', '는', '를', '와', '랑', '로']),
    noun(['한강', '지숙', '산'], ['이', '은', '을', '과', '이랑', '으로', '이나'])
  );
  fc.assert(
    fc.property(anyNoun, ([stem, [written, typed]]) => {
      fc.pre(!written.startsWith(typed));
      const days = createDays(`${stem}${written} 좋다`, '좋다');
      expect(searchDays(days, stem + typed)).toMatchObject({
        reading: 'withoutParticle',
        days: [{ day: days[0] }]
      });
    }),
    SEEDED
  );

  const days = createDays('고양이가 한강을', '고양이는', '고양시', '사람 마음');
  expect(find(days, '고양이는')).toEqual([days[1]]);
  expect(find(days, '고양이를')).toEqual(days.slice(0, 2));
  expect(find(days, '고양이는 한강에서')).toEqual([days[0]]);
  expect(['사과 ', '마을 '].flatMap((query) => find(days, query))).toEqual([]);
});

test.each([
  [
    'yyyy-MM-dd|yyyy.M.d|yyyy. M. d.|yyyy/MM/dd|yyyyMMdd|yy.MM.dd|M/d/yyyy|d MMM yyyy',
    'year month day'
  ],
  ['yyyy년 M월 d일|yy년M월d일|yyyy년 M월 d일 (목)|MMMM d, yyyy|ccc, MMM d, yyyy', 'year month day'],
  [
    "M월 d일|M월d일|M월 d|M월 d이|M월 d일 목요일|M/d|MM-dd|MMM d|d MMMM|MMM. d'th'|d'th of' MMM",
    'month day'
  ],
  ['yyyy년 M월|yy년 M월|yyyy-MM|yyyy.M|MMM yyyy|MMMM, yyyy', 'year month'],
  ['M월|MMM|MMMM', 'month'],
  ['yyyy|yyyy년', 'year']
])('any date typed as %s gives its %s', (forms, units) =>
  fc.assert(
    fc.property(fc.nat(15_000), fc.constantFrom(...forms.split('|')), (daysLater, form) => {
      const day = getCalendarDay('2003-01-01', daysLater);
      expect(parseTypedDate(day.toFormat(form))).toEqual(
        Object.fromEntries(units.split(' ').map((unit) => [unit, day[unit]]))
      );
    }),
    SEEDED
  )
);

test.each(['12', '24일', '4,500', 'Sunday', 'mayor', 'Dec 24 cake', '12월 케이크', '1 2 3 4', '-'])(
  '%s is no date',
  (query) => expect(parseTypedDate(query)).toBeNull()
);

test('the days of a date come first, and then those that mention it', () => {
  const days = [
    createDay('12월 24일에 뭐 하지'),
    ...[13, 14, 378].map((ago) => createDay('눈', [], ago))
  ];
  expect(find(days, '12월 24일').map(({ date }) => date)).toEqual([
    '2026-12-24',
    '2025-12-24',
    '2027-01-06'
  ]);
  expect(searchDays(days, '12월')).toMatchObject({
    period: { month: 12 },
    days: [{ day: days[0] }]
  });
});

test('days with the phrase come first, and their first match is the phrase', () =>
  fc.assert(
    fc.property(fc.array(fc.constantFrom('그날 저녁', '그날저녁', '저녁 그날')), (endings) => {
      const lead = `그날 아침\n${'걸었다\n'.repeat(40)}`;
      const days = createDays(...endings.map((ending) => lead + ending));
      const isPhrase = ({ body }) => body.endsWith('저녁');
      const found = searchDays(days, '그날 저녁').days;
      expect(found.map(({ day }) => day)).toEqual([
        ...days.filter(isPhrase),
        ...days.filter((day) => !isPhrase(day))
      ]);
      for (const { day, marks } of found)
        expect(getMatches(day, marks)[0].start).toBe(isPhrase(day) ? lead.length : 0);
    }),
    SEEDED
  ));

test('every match in a day is counted, and each can be shown', () => {
  const passage = fc.array(fc.constantFrom('할머니가 ', '할 머니 ', '할아버지 ', '\n'));
  fc.assert(
    fc.property(fc.array(passage, { minLength: 1, maxLength: 3 }), (passages) => {
      const [body, ...captions] = passages.map((words) => words.join(''));
      const matches = getMatches(createDay(body, captions), '할머니');
      expect(matches).toHaveLength(passages.flat().filter((word) => word.includes('머')).length);
      matches.forEach((match, index) => expect(getShownMatches(matches, index)).toEqual([match]));
    }),
    SEEDED
  );
});

test('a whole pasted entry finds its day', () => {
  const [day] = createDays('한강 공원에서 4,500원 (rain). '.repeat(2000));
  const [{ marks }] = searchDays([day], day.body).days;
  expect(getMatches(day, marks)[0].start).toBe(0);
});

test.each([
  ['북한산', '부 북 북ㅎ 북하 북한 북한ㅅ 북한사'],
  ['한강 공원', '한강ㄱ 한강고 한강공 한강공ㅇ 한강공우 한강공워'],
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
      expect([query, find(days, query)]).toEqual([query, [days[0]]]);
});

test('a similar word is offered only where the typed one is in no day', () => {
  const [mountain, apple] = [createDay('북한산'), createDay('사과', [], 1)];
  expect(searchDays([mountain, apple], '사')).toMatchObject({
    days: [{ day: apple }],
    reading: 'asTyped'
  });
  expect(searchDays([apple], '산').days).toEqual([]);
  expect(searchDays([mountain], '북한강').days).toEqual([]);
  expect(searchDays([mountain], 'ㅂ')).toBeNull();

  expect(searchDays([mountain], '북한사')).toMatchObject({
    reading: 'unfinished',
    days: [{ marks: '북한산' }]
  });
});

test('an excerpt shows each word in its context, and says where it stands', () => {
  const body = `첫 줄\n${'아주 '.repeat(20)}멀리 북한산에 올랐다.\n\n${'🌇'.repeat(60)}`;
  const day = createDay(body, ['A warm CAFÉ']);
  const [first, second, ...rest] = getShownMatches(getMatches(day, 'cafe\n올랐\n북한산'), 0);

  expect(first.start).toBe(body.indexOf('북한산'));
  expect(getExcerpt(first)).toMatch(/^…(아주 )+멀리 북한산에 올랐다\. (🌇)+…$/);
  expect([getExcerpt(second), second.passage.photoId]).toEqual(['A warm CAFÉ', 'photo-0']);
  expect(rest).toEqual([]);
});
