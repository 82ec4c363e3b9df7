import fc from 'fast-check';

import { MAX_AMOUNT } from '@/lib/constants/purchases';
import { formatWon, parseWon } from '@/utils/numberUtils';
import {
  formatOutcome,
  formatPurchase,
  formatWinnings,
  hasOtherWinnings
} from '@/utils/outcomeUtils';
import { getFollowingText, purchaseFormSchema } from '@/utils/purchaseForm';

const check = (texts) =>
  purchaseFormSchema.safeParse({ bought: true, tickets: '1', spent: '0', won: '0', ...texts });

test.each([
  '5000',
  '5,000',
  '₩5,000',
  '5000원',
  '５０００',
  '￦５，０００',
  ' ₩ 5,000 ',
  '5,000 원',
  '\\5000',
  'KRW 5,000',
  '05000'
])('%j is ₩5,000', (spent) => {
  expect(check({ spent }).data.spent).toBe(5000);
});

test.each([
  ['-5000', /negative/],
  ['₩−5,000', /negative/],
  ['－５', /negative/],
  ['50.5', /decimal point/],
  ['5.000', /decimal point/],
  ['1000000000000', /at most ₩999,999,999,999/],
  ['9'.repeat(400), /at most/],
  ...['', '원', '5,00', '5 000', '5천', '1e3', '0x10', '5²', '$5'].map((text) => [
    text,
    /in digits/
  ])
])('an amount of %j is refused at its field', (spent, message) => {
  expect(check({ spent }).error.issues).toMatchObject([
    { path: ['spent'], message: expect.stringMatching(message) }
  ]);
});

test('tickets run from 0 to 100', () => {
  expect(['0', '100'].map((tickets) => check({ tickets }).data.tickets)).toEqual([0, 100]);
  for (const tickets of ['101', '-1', '1.5', 'two']) {
    expect(check({ tickets }).error.issues).toMatchObject([
      { path: ['tickets'], message: expect.stringContaining('0 to 100') }
    ]);
  }
});

test.each([{}, { won: '5000' }, { spent: '4500' }])(
  'with no count and %j, it asks how many',
  (texts) => {
    expect(check({ tickets: '', spent: '', won: '', ...texts }).error.issues).toMatchObject([
      { path: ['tickets'], message: 'How many tickets did you buy?' }
    ]);
  }
);

test('no tickets and no money is "not bought"', () => {
  expect(check({ tickets: '0' }).data.bought).toBe(false);
});

test('tickets and their cost follow from each other, and nothing follows from an odd amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100 }), (tickets) => {
      const cost = getFollowingText('tickets', `${tickets}`);
      expect([cost, getFollowingText('spent', cost)]).toEqual([`${tickets * 1000}`, `${tickets}`]);
    })
  );
  for (const spent of ['', '500', '4500', '101000']) {
    expect(getFollowingText('spent', spent)).toBeNull();
  }
});

test.each([
  [null, 0, false],
  [null, 5000, true],
  [5, 5000, false],
  [5, 10_000, false],
  [5, 50_000, true],
  [4, 5000, true],
  [3, 50_000, true],
  [3, 1_500_000, false]
])('rank %s with ₩%i won on two tickets calls for a review: %s', (rank, won, isOther) => {
  expect(hasOtherWinnings({ bought: true, tickets: 2, spent: 2000, won }, rank)).toBe(isOther);
});

test('winnings left blank are zero', () => {
  expect(check({ won: ' ' }).data.won).toBe(0);
});

test('"not bought" is zeros, whatever the other fields hold', () => {
  expect(check({ bought: false, tickets: 'x', spent: '5000', won: '-1' }).data).toEqual({
    bought: false,
    tickets: 0,
    spent: 0,
    won: 0
  });
});

test('any amount reads back exactly as it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
      expect(parseWon(formatWon(amount))).toBe(amount);
    })
  );
});

test.each([
  [{ won: '1500000' }, /winnings but no tickets/],
  [{ spent: '5000' }, /spent but no tickets/]
])('%j with no tickets is pointed out at the tickets', (texts, message) => {
  expect(check({ tickets: '0', ...texts }).error.issues).toMatchObject([
    { path: ['tickets'], message: expect.stringMatching(message) }
  ]);
});

test('what was never logged is not told as a fact', () => {
  const bought = { bought: true, tickets: 2, spent: 2000, won: 0 };
  const logs = [null, { ...bought, bought: false }, bought, { ...bought, won: 5000 }];
  expect(logs.map(formatWinnings)).toEqual([
    'Not logged',
    'Not bought',
    'Winnings not logged',
    'Won ₩5,000'
  ]);
  expect(logs.map(formatPurchase)).toEqual([
    'Not logged',
    'Not bought',
    '2 tickets · ₩2,000',
    '2 tickets · ₩2,000 · Won ₩5,000'
  ]);
  expect([0, 5000].map((won) => formatOutcome(5, won))).toEqual([
    '5th prize',
    '5th prize · Won ₩5,000'
  ]);
});
