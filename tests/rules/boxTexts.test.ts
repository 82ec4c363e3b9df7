import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { dealPaste, dealText } from '@/utils/boxTextUtils';
import { getWeekId } from '@/utils/dateUtils';

const SAMPLE_DATA_DIR = process.env.SAMPLE_DATA_DIR;
// Its draw is 1257, on 2027-01-02.
const WEEK = '2026-12-27';
const LINE = ['3', '11', '17', '25', '34', '43', '7'];
const EMPTY = Array(7).fill('');

const sevenBalls = fc
  .uniqueArray(fc.integer({ min: 1, max: 45 }), { minLength: 7, maxLength: 7 })
  .map((balls) => balls.map(String));
const box = fc.integer({ min: 0, max: 6 });

const paste = (text, weekId = WEEK) => dealText(text, 0, EMPTY, weekId);
const pad = (ball) => ball.padStart(2, '0');

/** The ways in which a draw is told, from its number, its date, the six and the bonus. */
const TELLINGS = [
  (draw, _, six, bonus) => `제${draw}회 당첨번호 ${six.join(', ')} 보너스 ${bonus}`,
  (_, __, six, bonus) => `${six.join('·')} + ${bonus}`,
  (_, __, six, bonus) => `${six.map(pad).join('-')}+${pad(bonus)}`,
  (draw, ymd, six, bonus) => `${draw}회 (${ymd.join('.')}) ${six.join(' ')} +${bonus}`,
  (draw, ymd, six, bonus) => `${draw}회 ${ymd.join('-')} ${six.join(' ')} ${bonus}`,
  (draw, [y, m, d], six, bonus) => `${draw}회 ${y}. ${+m}. ${+d}. ${six.join('.')} (${bonus})`,
  (draw, [y, m, d], six, bonus) =>
    `${draw}회 당첨결과\n(${y}년 ${m}월 ${d}일 추첨)\n당첨번호\n${six.join('\n')}\n보너스\n${bonus}\n1등 12명`,
  (draw, [, m, d], six, bonus) =>
    `[Web발신] 로또6/45 ${draw}회(${m}/${d} 20:35) 1등 ${six.join(',')} 2등보너스 ${bonus} https://example.com/7/1`,
  (draw, [, , d], six, bonus) =>
    `제${draw}회 로또복권 추첨에서 '${six.join(', ')}'이 1등 당첨번호로 뽑혔다고 ${+d}일 밝혔다. 2등 보너스 번호는 '${bonus}'이다. 번호 6개를 모두 맞힌 1등은 12명으로 22억 3,456만원씩 받는다. 번호 5개와 보너스 번호가 일치한 2등은 80명이다. 다음 ${+draw + 1}회 추첨은 7일 뒤다.`,
  (draw, _, six, bonus) =>
    `보너스 번호는 ${bonus}번, ${draw}회 1등 번호는 ${six.map((ball) => `${ball}번`).join(' ')}으로 3주 연속 10명을 넘겼다`,
  (draw, [y, , d], six, bonus) =>
    `Draw ${draw} on Jan ${+d}, ${y} decided ${six.slice(0, 5).join(', ')} and ${six[5]}, 12 winners taking 1st prize. The bonus number was ${bonus}.`
];

test.each([
  '제1257회 당첨번호 3, 11, 17, 25, 34, 43 보너스 7',
  '3·11·17·25·34·43 + 7',
  '1257회 (2027.01.02) 3 11 17 25 34 43 +7',
  '제１，２５７회 ３，１１，１７，２５，３４，４３＋７',
  '1256회에 이어 1257회도 3 11 17 25 34 43 보너스 7',
  '당첨번호 + 보너스: 3 11 17 25 34 43 + 7',
  '로또 3, 11, 17, 25, 34, 43… 당첨번호는 3, 11, 17, 25, 34, 43, 보너스 7',
  '당첨 번호는 3, 11, 17, 25, 34, 43까지 6개이고, 보너스 7까지 맞히면 2등이다',
  '[속보] 로또 1257회 1등 12명…당첨번호 ‘3·11·17·25·34·43’ 보너스 ‘7’(종합) 2027.01.02 21:05',
  '2일 오후 8시 35분 추첨 결과 3번, 11번, 17번, 25번, 34번, 43번이 나왔고 보너스볼은 7번입니다.',
  '2 January 3 11 17 25 34 43 7'
])('%j gives the six and the bonus', (text) => {
  expect(paste(text)).toEqual({ from: 0, texts: LINE, next: 6 });
});

test('any draw, told in any way, fills the form from any box, over whatever it held', () => {
  const tellings = fc.constantFrom(...TELLINGS);
  const boxes = fc.oneof(fc.constant(EMPTY), sevenBalls);
  fc.assert(
    fc.property(sevenBalls, tellings, box, boxes, (balls, tell, index, held) => {
      const text = tell('1257', ['2027', '01', '02'], balls.slice(0, 6), balls[6]);
      expect(dealText(text, index, held, WEEK).texts.map(Number)).toEqual(balls.map(Number));
    }),
    { numRuns: 1000 }
  );
});

(SAMPLE_DATA_DIR ? test : test.skip)('every real draw is read, and refused a week later', () => {
  const rows = readFileSync(join(SAMPLE_DATA_DIR, 'draws.csv'), 'utf8').trim().split(/\r?\n/);
  // A number under 100 before 회 is taken for a count.
  const draws = rows.slice(100).map((row) => row.split(','));
  draws.slice(0, -1).forEach(([draw, date, ...balls], index) => {
    const texts = TELLINGS.map((tell) => tell(draw, date.split('-'), balls.slice(0, 6), balls[6]));
    const weekId = getWeekId(date);
    expect(texts.map((text) => paste(text, weekId).texts)).toEqual(texts.map(() => balls));
    expect(paste(texts[0], getWeekId(draws[index + 1][1])).refusal).toContain(`draw ${draw},`);
  });
});

test('the draw’s box takes a paste before or after its own number', () => {
  for (const text of ['12573, 11, 17, 25, 34, 43 + 7', '3, 11, 17, 25, 34, 43 + 71257']) {
    expect(dealPaste(text, '1257', WEEK).texts).toEqual(LINE);
  }
  expect(dealPaste('12571256회 3 11 17 25 34 43 + 7', '1257', WEEK).refusal).toMatch(/draw 1256/);
});

test('six numbers alone leave the bonus to be typed', () => {
  expect(paste('1등 3 11 17 25 34 43 2등 80명')).toEqual({
    from: 0,
    texts: LINE.slice(0, 6),
    next: 6
  });
});

test('another draw’s text names both draws', () => {
  expect(paste('제1256회 당첨번호 3, 11, 17, 25, 34, 43 보너스 7')).toEqual({
    refusal:
      'That text is about draw 1256, so it was not used. This week’s line belongs to draw 1257, on Jan 2, 2027.'
  });
});

test.each([
  '1257',
  '2027.01.02',
  '당첨번호 3, 11, 17, 25, 34',
  '1 2 3 4 5 6 7 8',
  'A 1 2 3 4 5 6 B 7 8 9 10 11 12',
  '3 11 17 25 34 43 7 보너스 8',
  '보너스 7 3 11 17 25 34 43',
  '1등 2명 3개 4일 5시 6분 7초',
  '3111725344307'
])('%j is unclear', (text) => {
  expect(paste(text)).toEqual({ refusal: expect.stringMatching(/nothing was changed/) });
});

test.each([
  ['4', ['4'], 3],
  ['41', ['41'], 4],
  ['07', ['07'], 4],
  ['7 ', ['7'], 4],
  ['46', ['46'], 3],
  [' ', [''], 3],
  ['3, 7，18 + 4', ['3', '7', '18', '4'], 6]
])('%j in the fourth box fills %j and goes on in box %i', (text, texts, next) => {
  expect(dealText(text, 3, EMPTY, WEEK)).toEqual({ from: 3, texts, next });
});

test('two digits stay in their box when the next holds a number, and a space still moves on', () => {
  expect(['12', '12 '].map((text) => dealText(text, 0, LINE, WEEK).next)).toEqual([0, 1]);
});

/** Types into the form as a field does: a box that gains the focus is selected, unless carried to. */
const typeKeys = (keys, start) => {
  const boxes = [...start];
  let [at, isSelected] = [0, true];
  for (const key of keys) {
    const deal = dealText((isSelected ? '' : boxes[at]) + key, at, boxes, WEEK);
    if ('refusal' in deal) continue;
    boxes.splice(deal.from, deal.texts.length, ...deal.texts);
    [at, isSelected] = [deal.next, deal.next !== at && !deal.isCarried];
  }
  return boxes;
};

test('a line typed in pairs of digits replaces any line that was there', () => {
  fc.assert(
    fc.property(sevenBalls, fc.oneof(fc.constant(EMPTY), sevenBalls), (balls, held) => {
      expect(typeKeys(balls.map(pad).join(''), held)).toEqual(balls.map(pad));
    })
  );
});

test('whatever is typed or pasted, seven boxes hold at most two digits each', () => {
  const keys = fc.array(fc.oneof(fc.constantFrom(...'0123456789 ,.x'), fc.string()), {
    size: 'medium'
  });
  fc.assert(
    fc.property(keys, sevenBalls, (typed, held) => {
      expect(typeKeys(typed, held)).toEqual(EMPTY.map(() => expect.stringMatching(/^\d{0,2}$/)));
    })
  );
});
