import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { checkResult } from '@/operations/checkResult';
import { deleteEntry } from '@/operations/deleteEntry';
import { logPurchase } from '@/operations/logPurchase';
import { getPurchase } from '@/storage/purchasesStorage';
import { getDrawResult, saveDrawResults } from '@/storage/resultsStorage';
import { addDays } from '@/utils/dateUtils';

import { openTestServices, seedWeek } from '../support/diary';
import { phone } from '../support/phone';
import { press, renderApp } from '../support/renderApp';

const WEEK = '2027-01-03';
const BALLS = [7, 34, 28, 18, 3, 41, 12];
const SECOND_PRIZE = { winning: [3, 7, 18, 28, 34, 45], winningBonus: 41 };
const AFTER = '2027-01-10T10:00';

const type = async (testID, text) => {
  const field = await screen.findByTestId(testID);
  await act(async () => fireEvent.changeText(field, text));
};

const saveNumbers = async (numbers) => {
  for (const [index, number] of numbers.entries()) {
    await type(index < 6 ? `result-number-${index}` : 'result-bonus', String(number));
  }
  await press('result-save');
};

const getLabels = (nodes) => nodes.map(({ props }) => props['aria-label']);
const getMatches = (testID) =>
  getLabels(within(screen.getByTestId(testID)).getAllByTestId('result-match'));
const read = ({ services }, getRecord) => services.database.read((sql) => getRecord(sql, WEEK));
const waitForClose = () =>
  waitFor(() => expect(screen.queryByTestId('purchase-save') === null).toBe(true));

const openDeliveredWeek = (path) =>
  renderApp({ at: AFTER, path, seed: (services) => seedWeek(services, WEEK, BALLS) });

test('acceptance check 6: five matches and the bonus are 2nd, labelled by weekday', async () => {
  const app = await openDeliveredWeek(`envelope/${WEEK}`);
  await press('envelope-open');
  expect(await screen.findAllByTestId(/^envelope-cover-/)).toHaveLength(7);
  await press('envelope-result');
  expect(await screen.findByTestId('result-draw')).toHaveDisplayValue('1258');
  await saveNumbers([34, 3, 45, 18, 7, 28, 41]);

  expect(await screen.findByTestId('result-rank')).toHaveTextContent('2nd prize');
  const matches = [
    '3, matched, Thursday',
    '7, matched, Sunday',
    '18, matched, Wednesday',
    '28, matched, Tuesday',
    '34, matched, Monday'
  ];
  expect(getMatches('result-yours')).toEqual(matches);
  expect(getMatches('result-winning')).toEqual(matches);
  expect(screen.getAllByLabelText('41, winning bonus, Friday')).toHaveLength(2);
  expect(screen.getAllByTestId(/^result-day-/)).toHaveLength(6);
  expect(await read(app, getDrawResult)).toEqual({
    ...SECOND_PRIZE,
    weekId: WEEK,
    drawNo: 1258,
    matchedMain: [3, 7, 18, 28, 34],
    bonusMatched: true,
    rank: 2,
    checkedAt: '2027-01-10T01:00:00.000Z'
  });

  // Corrected to Saturday's ball, the bonus counts for nothing.
  await press('result-correct');
  await type('result-bonus', '12');
  await press('result-save');
  expect(await screen.findByTestId('result-rank')).toHaveTextContent('3rd prize');

  await press('result-purchase');
  expect(await screen.findByTestId('purchase-bought')).not.toBeChecked();
});

test('acceptance check 7: a duplicate is refused, and nothing is saved', async () => {
  const app = await openDeliveredWeek(`result/${WEEK}`);
  await saveNumbers([3, 7, 7, 28, 34, 45, 41]);
  expect(await screen.findByRole('alert')).toHaveTextContent(/7 is there twice/);

  await type('result-number-1', '8');
  await type('result-draw', '1259');
  await press('result-save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/draw 1258/);
  expect(await read(app, getDrawResult)).toBeNull();
});

test('acceptance check 8: ₩5,000 spent and nothing won on two weeks is a net of −₩10,000', async () => {
  await renderApp({ at: AFTER, path: 'stats' });
  expect(await screen.findByText("Check a week's result to see stats")).toBeOnTheScreen();
  expect(screen.queryByTestId('stats-net')).toBeNull();

  await press('tab-Calendar');
  await press('calendar-view-week');
  for (const spent of ['5000', '₩5,000']) {
    await press('calendar-previous');
    await press('calendar-purchase');
    await press('purchase-bought');
    await type('purchase-spent', spent);
    await type('purchase-won', '0');
    await press('purchase-save');
    await waitForClose();
    expect(screen.getByText('5 tickets · ₩5,000')).toBeOnTheScreen();
  }

  await press('tab-Stats');
  expect(await screen.findByTestId('stats-net')).toHaveTextContent('−₩10,000');
  expect(screen.getByText("Check a week's result to see stats")).toBeOnTheScreen();
});

test('spent follows the tickets until edited, a failed save loses nothing, and erasing asks first', async () => {
  const app = await renderApp({ at: AFTER, path: `purchase/${WEEK}` });
  expect(await screen.findByTestId('purchase-bought')).not.toBeChecked();
  await type('purchase-tickets', '5');
  expect(screen.getByTestId('purchase-bought')).toBeChecked();
  expect(screen.getByTestId('purchase-spent')).toHaveDisplayValue('5000');
  await type('purchase-spent', '4500');
  await type('purchase-tickets', '6');
  await type('purchase-won', '-1');
  await press('purchase-save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/negative/);

  await type('purchase-won', '40,722,959,400');
  phone.isDiskFull = true;
  await press('purchase-save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);
  fireEvent.press(screen.getByLabelText('Close'));
  await press('form-stay');
  expect(await read(app, getPurchase)).toBeNull();

  phone.isDiskFull = false;
  await press('purchase-save');
  await waitForClose();
  expect(await read(app, getPurchase)).toEqual({
    weekId: WEEK,
    bought: true,
    tickets: 6,
    spent: 4500,
    won: 40_722_959_400
  });

  await app.restart(`purchase/${WEEK}`);
  await press('purchase-bought');
  await press('purchase-save');
  expect(await screen.findByText(/erases its log: .*Won ₩40,722,959,400/)).toBeOnTheScreen();
  await press('purchase-keep');
  expect(screen.getByTestId('purchase-won')).toHaveDisplayValue('40722959400');
  expect(await read(app, getPurchase)).toMatchObject({ won: 40_722_959_400 });

  await press('purchase-bought');
  await press('purchase-save');
  await press('purchase-erase');
  await waitForClose();
  expect(await read(app, getPurchase)).toMatchObject({
    bought: false,
    tickets: 0,
    spent: 0,
    won: 0
  });
});

test('a fifth prize is stored only when asked for, and a correction offers to review it', async () => {
  const app = await renderApp({
    at: AFTER,
    path: `result/${WEEK}`,
    seed: async (services) => {
      await seedWeek(services, WEEK, BALLS);
      await checkResult(services, WEEK, { winning: [3, 7, 12, 28, 44, 45], winningBonus: 41 });
    }
  });
  expect(await screen.findByTestId('result-score')).toHaveTextContent('3 matches · ₩5,000 a game');
  expect(getMatches('result-yours')).toHaveLength(3);
  expect(screen.getByText(/Your 41 is the winning bonus, which counts only/)).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^result-day-/).map(({ props }) => props.testID.slice(-2))).toEqual([
    '03',
    '05',
    '07'
  ]);

  await press('result-purchase');
  await press('purchase-bought');
  await press('purchase-save');
  expect(await screen.findByRole('alert')).toHaveTextContent('How many tickets did you buy?');
  await type('purchase-tickets', '1');
  await press('purchase-save');
  await waitForClose();
  expect(await read(app, getPurchase)).toMatchObject({ tickets: 1, won: 0 });

  await press('result-purchase');
  await press('purchase-suggestion');
  await press('purchase-save');
  await waitForClose();
  expect(screen.getByText('1 ticket · ₩1,000 · Won ₩5,000')).toBeOnTheScreen();
  expect(screen.queryByTestId('result-review')).toBeNull();

  await press('result-correct');
  await type('result-number-0', '2');
  await press('result-cancel');
  await press('form-stay');
  await press('result-save');
  expect(await screen.findByTestId('result-review')).toBeOnTheScreen();
  expect(screen.getByTestId('result-purchase')).toHaveTextContent('Review winnings');
});

test('before the draw the log is ready for the count, and takes winnings only after it', async () => {
  const app = await renderApp({ at: '2027-01-09T20:34', path: `purchase/${WEEK}` });
  expect(await screen.findByTestId('purchase-bought')).toBeChecked();
  expect(screen.queryByTestId('purchase-won')).toBeNull();
  expect(screen.getByTestId('purchase-spent')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  for (const [spent, tickets] of [
    ['5000', '5'],
    ['500', ''],
    ['2000', '2']
  ]) {
    await type('purchase-spent', spent);
    expect(screen.getByTestId('purchase-tickets')).toHaveDisplayValue(tickets);
  }

  await app.setTime('2027-01-09T20:35');
  await type('purchase-won', '5000');
  await press('purchase-save');
  await waitForClose();
  expect(await read(app, getPurchase)).toMatchObject({ tickets: 2, spent: 2000, won: 5000 });
});

test('an announcement fills the form from any box, and another draw’s changes nothing', async () => {
  await openDeliveredWeek(`result/${WEEK}`);
  const getTexts = () =>
    screen
      .getAllByTestId(/^result-(draw|number-|bonus)/)
      .map(({ props }) => props.value)
      .join(' ');

  await type('result-draw', '제1258회 당첨번호 3, 11, 17, 25, 34, 43 보너스 7');
  await type('result-bonus', '1257회 (2027.01.02) 1 2 3 4 5 6 +8');

  expect(screen.getByRole('alert')).toHaveTextContent(/about draw 1257/);
  expect(getTexts()).toBe('1258 3 11 17 25 34 43 7');
});

test('the six numbers are true before Saturday, after it, and for a week without them', async () => {
  const app = await renderApp({
    at: '2027-01-08T22:00',
    path: `numbers/${WEEK}`,
    seed: (services) => seedWeek(services, WEEK, BALLS.slice(0, 6))
  });
  expect(await screen.findByText('Sales close Sat, Jan 9 at 20:00, your time.')).toBeOnTheScreen();
  expect(screen.getByLabelText('A play slip, with 3, 7, 18, 28, 34, 41 marked')).toBeOnTheScreen();
  expect(screen.getByTestId('numbers-saturday')).toHaveTextContent(/still needed/);
  expect(screen.getByText(/Not a ticket/)).toBeOnTheScreen();
  await press('numbers-copy');
  expect(await getStringAsync()).toBe('3, 7, 18, 28, 34, 41');

  await app.setTime(AFTER);
  expect(await screen.findByText(/no line for the app to rank/)).toBeOnTheScreen();

  await app.restart('numbers/2027-01-10');
  expect(await screen.findByText(/appear once Sunday to Friday/)).toBeOnTheScreen();
  await app.setTime('2027-01-16T00:00');
  expect(await screen.findByText(/has no six numbers/)).toBeOnTheScreen();
  expect(screen.queryByTestId('numbers-copy')).toBeNull();

  // Its Saturday has only begun, but no envelope is promised any more.
  await app.restart('envelope/2027-01-10');
  expect(await screen.findByText(/so it has no line/)).toBeOnTheScreen();
});

test('deleting an entry from a checked week keeps its result and money', async () => {
  await renderApp({
    at: AFTER,
    path: 'stats',
    seed: async (services) => {
      await seedWeek(services, WEEK, BALLS);
      await checkResult(services, WEEK, SECOND_PRIZE);
      await logPurchase(services, {
        weekId: WEEK,
        bought: true,
        tickets: 1,
        spent: 1000,
        won: 6e7
      });
      await deleteEntry(services, '2027-01-04');
    }
  });
  expect(await screen.findByTestId('stats-net')).toHaveTextContent('₩59,999,000');
  expect(screen.getByTestId('stats-rank')).toHaveTextContent('2nd prize');

  await press(`stats-win-${WEEK}`);
  expect(await screen.findByTestId('result-rank')).toHaveTextContent('2nd prize');
  expect(screen.getByText(/line is withdrawn/)).toBeOnTheScreen();
  expect(getMatches('result-yours')).toContain('34, matched, Deleted');
  expect(screen.queryByTestId('result-correct')).toBeNull();
});

test('Stats sums up 520 weeks, and charts them a page at a time', async () => {
  const results = Array.from({ length: 520 }, (_, age) => ({
    ...SECOND_PRIZE,
    weekId: addDays(WEEK, -7 * age),
    drawNo: 1258 - age,
    matchedMain: age === 519 ? [3, 7, 18, 28] : age % 100 === 0 ? [7, 28, 34] : [28],
    bonusMatched: false,
    rank: age === 519 ? 4 : age % 100 === 0 ? 5 : null,
    checkedAt: '2027-01-10T01:00:00.000Z'
  }));
  await renderApp({
    at: AFTER,
    path: 'stats',
    seed: ({ database }) => database.write((sql) => saveDrawResults(sql, results))
  });

  expect(await screen.findByTestId('stats-best')).toHaveTextContent('4');
  expect(screen.getByTestId('stats-rank')).toHaveTextContent('4th prize');
  expect(screen.getByTestId('stats-net')).toHaveTextContent('Not logged');
  expect(getLabels(await screen.findAllByTestId('stats-number'))).toEqual([
    '28 matched 520 times',
    '7 matched 7 times',
    '34 matched 6 times',
    '3 matched once',
    '18 matched once'
  ]);
  expect(getLabels(screen.getAllByTestId('stats-bar')).slice(10)).toEqual([
    'Jan 2, 2027: 1 match',
    'Jan 9, 2027: 3 matches'
  ]);

  await press('stats-earlier');
  expect(await screen.findByLabelText('Oct 17, 2026: 1 match')).toBeOnTheScreen();
  await press('stats-all-wins');
  await waitFor(() => expect(screen.getAllByText(/\d\sNot logged$/)).toHaveLength(7));
});

test('the address of an undelivered result or a future purchase says why not', async () => {
  const app = await renderApp({
    at: '2027-01-09T20:59',
    path: `result/${WEEK}`,
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });
  expect(await screen.findByText(/once the envelope has arrived/)).toBeOnTheScreen();
  expect(screen.queryByTestId('result-save')).toBeNull();

  await app.restart('purchase/2027-01-10');
  expect(await screen.findByText(/has not started/)).toBeOnTheScreen();
  expect(screen.queryByTestId('purchase-save')).toBeNull();
});

test('the writes refuse those weeks too, whatever a screen showed', async () => {
  const services = await openTestServices({ at: AFTER });
  const future = { weekId: '2027-01-17', bought: false, tickets: 0, spent: 0, won: 0 };

  await expect(checkResult(services, WEEK, SECOND_PRIZE)).rejects.toThrow(/no line to check/);
  await expect(logPurchase(services, future)).rejects.toThrow(/has not started/);
});
