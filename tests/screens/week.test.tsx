import { fireEvent, screen, within } from '@testing-library/react-native';
import { databaseFile } from 'expo-sqlite';

import { getDeliveriesBetween } from '@/storage/weeksStorage';

import { seedWeek } from '../support/diary';
import { press, renderApp } from '../support/renderApp';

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
