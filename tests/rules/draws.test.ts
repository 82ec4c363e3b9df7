import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { compareLines, formatScore } from '@/utils/comparisonUtils';
import { getWeekId } from '@/utils/dateUtils';
import { getDrawNumber, getDrawScore } from '@/utils/drawUtils';
import { createResultFormSchema } from '@/utils/resultForm';

const SAMPLE_DATA_DIR = process.env.SAMPLE_DATA_DIR;
const schema = createResultFormSchema('2027-01-03');
const sevenBalls = fc.uniqueArray(fc.integer({ min: 1, max: 45 }), { minLength: 7, maxLength: 7 });

const getFaults = (numbers, drawNo = '1258') =>
  schema
    .safeParse({ drawNo, numbers })
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

(SAMPLE_DATA_DIR ? test : test.skip)('every real draw gets its number from its date', () => {
  const rows = readFileSync(join(SAMPLE_DATA_DIR, 'draws.csv'), 'utf8').trim().split(/\r?\n/);
  expect(rows.length).toBeGreaterThan(1200);
  for (const [drawNo, date, ...numbers] of rows.slice(1).map((row) => row.split(','))) {
    expect(getDrawNumber(getWeekId(date))).toBe(Number(drawNo));
    expect(createResultFormSchema(getWeekId(date)).safeParse({ drawNo, numbers }).success).toBe(
      true
    );
  }
});

test('of all 8,145,060 lines, as many reach each rank as the odds say', () => {
  const winning = [10, 23, 29, 33, 37, 40];
  const counts = [0, 0, 0, 0, 0, 0];
  const line = [];
  // Held here because Jest's module bindings are slow to look up.
  const score = getDrawScore;
  const fill = (position, lowest) => {
    if (position === 6) counts[score(line, winning, 16).rank ?? 0]++;
    else {
      for (let ball = lowest; ball <= 40 + position; ball++) {
        line[position] = ball;
        fill(position + 1, ball + 1);
      }
    }
  };
  fill(0, 1);

  expect(counts.slice(1)).toEqual([1, 6, 228, 11_115, 182_780]);
  expect(counts.reduce((sum, count) => sum + count)).toBe(8_145_060);
});

test('seven distinct numbers are accepted in any order, and stored ascending', () => {
  fc.assert(
    fc.property(sevenBalls, (balls) => {
      expect(schema.parse({ drawNo: '1258', numbers: balls.map(String) })).toEqual({
        winning: balls.slice(0, 6).sort((a, b) => a - b),
        winningBonus: balls[6]
      });
    })
  );
});

test.each(['0', '46', '-3', '1.5', '1e1', '0x9', 'x', '8 9'])('%j is not a ball', (text) => {
  expect(getFaults(['1', '2', text, '4', '5', '6', '7'])).toEqual([
    'numbers.2: Each number must be a whole number from 1 to 45.'
  ]);
});

test('a repeat is found however it is written, also in the bonus', () => {
  expect(getFaults(['7', '07', '3', '4', '5', '6', '７'])).toEqual([
    'numbers.1: 7 is there twice. All seven numbers must differ.',
    'numbers.6: 7 is there twice. All seven numbers must differ.'
  ]);
});

test('only the week’s own draw number is accepted', () => {
  const numbers = ['1', '2', '3', '4', '5', '6', '7'];
  for (const drawNo of ['1,258', ' １２５８ ', '제1258회']) {
    expect(getFaults(numbers, drawNo)).toBeUndefined();
  }
  expect(getFaults(numbers, '1257')).toEqual([
    'drawNo: This week’s line belongs to draw 1258, on Jan 9, 2027.'
  ]);
});

test('as many balls are lit as there are matches, each names its day, and Saturday never matches', () => {
  const closeBalls = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11], {
    minLength: 7,
    maxLength: 7
  });
  fc.assert(
    fc.property(closeBalls, closeBalls, (balls, [winningBonus, ...winning]) => {
      const score = getDrawScore(balls.slice(0, 6), winning, winningBonus);
      const lines = compareLines(balls, { winning, winningBonus, ...score });
      for (const { main, seventh } of [lines.yours, lines.winning]) {
        const getMarked = (wanted) => [...main, seventh].filter(({ mark }) => mark === wanted);
        expect(main).toHaveLength(6);
        expect(getMarked('match')).toHaveLength(score.matchedMain.length);
        expect(getMarked('bonus')).toHaveLength(score.bonusMatched ? 1 : 0);
        for (const { ball, weekday } of getMarked('match')) expect(balls[weekday]).toBe(ball);
      }
      expect(lines.yours.seventh).toMatchObject({ ball: balls[6], mark: null });
    })
  );
});

test.each([
  [[1, 2, 9, 10, 11, 7], '2 matches'],
  [[1, 2, 3, 10, 11, 7], '3 matches · ₩5,000 a game'],
  [[1, 2, 3, 4, 11, 12], '4 matches · ₩50,000 a game'],
  [[1, 2, 3, 4, 5, 12], '5 matches'],
  [[1, 2, 3, 4, 5, 7], '5 matches and the bonus']
])('%j against 1 to 6 and the bonus 7 reads %j', (line, text) => {
  expect(formatScore(getDrawScore(line, [1, 2, 3, 4, 5, 6], 7))).toBe(text);
});
