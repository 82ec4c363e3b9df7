import { fireEvent, screen, within } from '@testing-library/react-native';
import { databaseFile } from 'expo-sqlite';

import { deleteEntry } from '@/operations/deleteEntry';
import { saveDrafts } from '@/storage/draftsStorage';
import { getDeliveriesBetween } from '@/storage/weeksStorage';

import { seedWeek } from '../support/diary';
import { press, renderApp } from '../support/renderApp';
import { type, waitUntilGone } from '../support/writing';

const WEEK = '2027-01-03';
const BALLS = [7, 34, 28, 18, 3, 41, 12];
const FAIL_DELIVERIES = `CREATE TRIGGER noRoom BEFORE INSERT ON weeks
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

const getStates = async () =>
  (await screen.findAllByTestId(/^slot-/)).map((slot) =>
    slot.props.accessibilityLabel.split(', ').at(-1)
  );

const getBalls = async (testID) =>
  within(await screen.findByTestId(testID))
    .getAllByTestId('ball')
    .map((ball) => Number(within(ball).getByText(/\d/).props.children));

test('acceptance check 1: a fresh install shows seven slots without a ball', async () => {
  await renderApp({ isFirstLaunch: true, at: '2027-01-06T17:00' });
  expect(await screen.findByText(/1336/)).toBeOnTheScreen();
  await press('welcome-accept');
  await press('reminder-skip');

  expect(await getStates()).toEqual([
    ...Array(3).fill('backfillable'),
    'empty',
    ...Array(3).fill('locked')
  ]);
  expect(screen.queryByTestId('ball')).toBeNull();
  expect(screen.getByText('Envelope in 3 d 4 h')).toBeOnTheScreen();
  expect(screen.getAllByText(/earlier days|Fill in|missed/i)).toHaveLength(1);
});

test('acceptance check 4: on Saturday an empty Tuesday is locked and says why', async () => {
  await renderApp({ at: '2027-01-09T10:00' });
  await press('slot-2027-01-05');

  expect(screen.getByRole('alert')).toHaveTextContent(/Tuesday is locked/);
  expect(screen.queryByTestId('editor-body')).toBeNull();
  expect(screen.getByTestId('week-status')).toHaveTextContent(/first line can begin tomorrow/);
  expect(screen.queryByText('Missed')).toBeNull();
  expect(await getStates()).toEqual([...Array(6).fill('locked'), 'empty']);
});

test('acceptance check 5: at Saturday 21:00 a complete week becomes an envelope', async () => {
  const app = await renderApp({
    at: '2027-01-09T20:59',
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });
  expect(await screen.findByText('Envelope in 1 min')).toBeOnTheScreen();

  await app.setTime('2027-01-09T21:00');
  await screen.findByText('Your envelope has arrived');
  await press('week-status');
  await press('envelope-open');

  expect(await getBalls('receipt-main')).toEqual([3, 7, 18, 28, 34, 41]);
  expect(await getBalls('receipt-bonus')).toEqual([12]);
  expect(screen.getByText(/enters the next draw/)).toBeOnTheScreen();

  await app.restart();
  expect(await screen.findByTestId('week-status')).toHaveTextContent(/Check your result/);
});

test('Sunday to Friday show the six numbers and the closing time in the local zone', async () => {
  await renderApp({
    at: '2027-01-08T20:00',
    zone: 'America/Los_Angeles',
    seed: (services) => seedWeek(services, WEEK, BALLS.slice(0, 6))
  });

  expect(await screen.findByTestId('week-line')).toHaveAccessibleName(
    /Thursday 3, Sunday 7, Wednesday 18, Tuesday 28, Monday 34, Friday 41$/
  );
  expect(screen.getByText('Sales close tomorrow at 03:00')).toBeOnTheScreen();
});

test('a week first looked at on Tuesday is delivered then, and stays within reach', async () => {
  const { services } = await renderApp({
    at: '2027-01-12T09:00',
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });
  await press('week-last-envelope');

  expect(await screen.findByTestId('envelope-open')).toBeOnTheScreen();
  expect(await services.database.read((sql) => getDeliveriesBetween(sql, WEEK, WEEK))).toEqual([
    { id: WEEK, deliveredAt: '2027-01-12T00:00:00.000Z', isOpened: false }
  ]);
});

test('last week is in the status or in its own row, never in both', async () => {
  const app = await renderApp({
    at: '2027-01-10T09:00',
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });
  expect(await screen.findByTestId('week-status')).toHaveTextContent(/Last week’s envelope/);
  expect(screen.getAllByText(/Last week/)).toHaveLength(1);

  await app.setTime('2027-01-14T22:00');
  expect(screen.getByTestId('week-status')).toHaveTextContent(
    /4 missed days and today before Saturday/
  );
  expect(screen.getByTestId('week-last-envelope')).toHaveTextContent(/Not opened yet/);
  expect(screen.getAllByText(/Last week/)).toHaveLength(1);
});

test('an unchecked result that has the status still leads back to its envelope', async () => {
  await renderApp({
    at: '2027-01-10T09:00',
    path: `result/${WEEK}`,
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });
  await press('result-envelope');

  expect(await screen.findByTestId('envelope-open')).toBeOnTheScreen();
});

test('six numbers outlive a missed Saturday, in This Week, the calendar and Result', async () => {
  const app = await renderApp({
    at: '2027-01-10T09:00',
    seed: (services) => seedWeek(services, WEEK, BALLS.slice(0, 6))
  });
  const expectNumbers = async () => {
    expect(await getBalls('numbers-line')).toEqual([3, 7, 18, 28, 34, 41]);
    expect(screen.getByText('Draw 1258 · Jan 9, 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('numbers-saturday')).toHaveTextContent(/Saturday has no entry/);
  };

  expect(await screen.findByTestId('week-last-numbers')).toHaveTextContent(
    /Draw 1258 · 3, 7.*No rank/
  );
  await press('week-last-numbers');
  await expectNumbers();
  await press('numbers-purchase');
  await type('purchase-tickets', '1');
  await type('purchase-won', '5000');
  await press('purchase-save');
  await waitUntilGone('purchase-save');

  await app.restart(`result/${WEEK}`);
  await expectNumbers();
  expect(await screen.findByTestId('numbers-logged')).toHaveTextContent(/Won ₩5,000/);

  await app.restart('calendar');
  await screen.findByText(/No rank without Saturday/);
  expect(await getBalls(`calendar-week-${WEEK}`)).toEqual([3, 7, 18, 28, 34, 41]);
  await press(`calendar-week-${WEEK}`);
  await press('calendar-numbers');
  await expectNumbers();
});

test('a Saturday draft that midnight locked has a row, and its week counts it', async () => {
  const app = await renderApp({ at: '2027-01-09T23:50', path: 'write/2027-01-09' });
  await type('editor-body', 'Half a thought');
  app.device.clock.set('2027-01-10T00:30');
  await app.restart();
  await press('week-last-draft-2027-01-09');

  expect(await screen.findByText(/Saturday is locked.*its own midnight/)).toBeOnTheScreen();

  await app.restart('calendar');
  expect(await screen.findByText('1 draft')).toBeOnTheScreen();
  expect(screen.getByTestId(`calendar-week-${WEEK}`)).not.toHaveTextContent(/No entries/);
});

test.each([
  [
    'deleted',
    async (services) => {
      await seedWeek(services, WEEK, [null, 7]);
      await deleteEntry(services, '2027-01-04');
    }
  ],
  [
    'only drafted',
    ({ database }) =>
      database.write((sql) => saveDrafts(sql, [{ date: '2027-01-04', body: 'a', photos: [] }]))
  ]
])('a first day that was %s is missed, and not before the diary', async (_, seed) => {
  await renderApp({ at: '2027-01-09T10:00', seed });

  expect(await screen.findByTestId('slot-2027-01-03')).toHaveTextContent(/Before your diary/);
  expect(screen.getByTestId('slot-2027-01-04')).toHaveTextContent(/Missed/);
  expect(screen.getByTestId('slot-2027-01-05')).toHaveTextContent(/Missed/);
});

test('a delivery that cannot be recorded still gives the envelope', async () => {
  const { services } = await renderApp({
    at: '2027-01-09T21:00',
    seed: async (seeded) => {
      await seedWeek(seeded, WEEK, BALLS);
      await seeded.database.write((sql) => sql.execAsync(FAIL_DELIVERIES));
    }
  });
  await press('week-envelope');
  await press('envelope-open');

  expect(await getBalls('receipt-bonus')).toEqual([12]);
  expect(await services.database.read((sql) => getDeliveriesBetween(sql, WEEK, WEEK))).toEqual([]);
});

test('the address of an undelivered envelope shows no line', async () => {
  await renderApp({
    at: '2027-01-09T12:00',
    path: `envelope/${WEEK}`,
    seed: (services) => seedWeek(services, WEEK, BALLS)
  });

  expect(await screen.findByText(/once all seven days are written/)).toBeOnTheScreen();
  expect(screen.queryByTestId('receipt-main')).toBeNull();
});

test('a database from a newer version is reported and left untouched', async () => {
  let before;
  await renderApp({
    seed: async (services) => {
      await seedWeek(services, WEEK, [7]);
      await services.database.write((sql) => sql.execAsync('PRAGMA user_version = 99'));
      before = databaseFile.read();
    }
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(/newer version/);
  expect(databaseFile.read()).toEqual(before);
});

test('a damaged database is reported and never replaced', async () => {
  const damaged = new Uint8Array(4096).fill(7);
  const app = await renderApp({ seed: () => databaseFile.write(damaged) });

  expect(await screen.findByRole('alert')).toHaveTextContent(/is damaged/);

  await app.restart();
  expect(await screen.findByRole('alert')).toHaveTextContent(/is damaged/);
});

test('a crash in a screen shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp({
    seed: ({ database }) =>
      database.write((sql) => sql.execAsync('ALTER TABLE drafts RENAME TO away'))
  });
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();

  await app.services.database.write((sql) => sql.execAsync('ALTER TABLE away RENAME TO drafts'));
  fireEvent.press(screen.getByText('Try again'));

  expect(await getStates()).toHaveLength(7);
  jest.restoreAllMocks();
});
