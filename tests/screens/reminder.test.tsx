import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationCenter } from 'expo-notifications';
import { Linking } from 'react-native';

import { logFailure } from '@/device/log';
import { ALL_DATES } from '@/lib/constants/dates';
import { saveDrafts } from '@/storage/draftsStorage';
import { getEntrySummaries } from '@/storage/entriesStorage';
import { getSetting, saveSetting } from '@/storage/settingsStorage';

import { createPhoto, seedWeek } from '../support/diary';
import { createFakeReminderScheduler } from '../support/fakeReminderScheduler';
import { press, renderApp, setAppState } from '../support/renderApp';

const TODAY = '2027-01-06';

const start = async (state = {}, options = {}) => {
  const scheduler = createFakeReminderScheduler(state);
  const app = await renderApp({ at: `${TODAY}T20:00`, reminderScheduler: scheduler, ...options });
  const expectNext = (date) => waitFor(() => expect(scheduler.pending[0]?.date).toBe(date));
  return { ...app, scheduler, expectNext };
};

const turnOn = () => saveSetting('reminderOn', true);
const getToggle = () => screen.getByTestId('settings-reminder');

test('the first launch asks for permission, schedules and leads to This Week', async () => {
  const { expectNext } = await start({ permission: 'denied' }, { isFirstLaunch: true });
  await press('welcome-accept');
  await press('reminder-enable');

  expect(await screen.findByTestId(`slot-${TODAY}`)).toBeOnTheScreen();
  await expectNext(TODAY);
});

test('a refusal at the first launch is explained, and the way on stays open', async () => {
  await start({ permission: 'denied', answer: 'denied' }, { isFirstLaunch: true });
  await press('welcome-accept');
  await press('reminder-enable');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Notifications are off/);
  await press('reminder-skip');

  expect(await screen.findByTestId(`slot-${TODAY}`)).toBeOnTheScreen();
});

test('the toggle shows off with a hint while denied, and on once allowed', async () => {
  const { scheduler, expectNext } = await start(
    { permission: 'denied', answer: 'denied' },
    { path: 'settings' }
  );
  await press('settings-reminder');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Notifications are off/);
  expect(getToggle()).not.toBeChecked();
  expect(scheduler.pending).toEqual([]);

  await press('reminder-open-settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  scheduler.permission = 'granted';
  await setAppState('active');
  await expectNext(TODAY);
  await waitFor(() => expect(getToggle()).toBeChecked());

  await press('settings-reminder');
  await expectNext(undefined);
  expect(getToggle()).not.toBeChecked();
});

test('a reminder that was denied can be turned off, and stays off once allowed', async () => {
  const { scheduler } = await start({ permission: 'denied' }, { path: 'settings', seed: turnOn });
  await press('reminder-turn-off');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());

  scheduler.permission = 'granted';
  await setAppState('active');
  expect(getSetting('reminderOn')).toBe(false);
  expect(getToggle()).not.toBeChecked();
  expect(scheduler.pending).toEqual([]);
});

test('a failure to schedule is logged and shows the toggle off, until a retry works', async () => {
  const { scheduler, expectNext } = await start(
    { isFailing: true },
    { path: 'settings', seed: turnOn }
  );
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not schedule/);
  expect(getToggle()).not.toBeChecked();
  expect(logFailure).toHaveBeenCalledWith('Scheduling the reminder', expect.any(Error));

  scheduler.isFailing = false;
  await press('settings-reminder');
  await expectNext(TODAY);
  expect(getToggle()).toBeChecked();
});

test('a diary that cannot be read for the reminder leaves the app standing', async () => {
  await start(
    {},
    {
      path: 'settings',
      seed: ({ database }) => {
        turnOn();
        return database.write((sql) => sql.execAsync('ALTER TABLE weeks RENAME TO away'));
      }
    }
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not schedule/);
  expect(screen.getByTestId('theme-night')).toBeOnTheScreen();
});

test('Complete drops tonight, and tapping an old reminder makes no second entry', async () => {
  const old = { kind: 'reminder', date: '2027-01-04' };
  const { services, scheduler, expectNext } = await start(
    {},
    {
      seed: async (seeded) => {
        turnOn();
        const draft = { date: TODAY, body: 'Snow', photos: [await createPhoto(seeded)] };
        await seeded.database.write((sql) => saveDrafts(sql, [draft]));
      }
    }
  );
  await expectNext(TODAY);
  await act(async () => scheduler.tap(old));
  await screen.findByTestId('editor-photo');
  await press('editor-complete');
  await expectNext('2027-01-07');
  await press('ball-arrival');
  await waitFor(() => expect(screen.queryByTestId('editor-body')).toBeNull());

  await act(async () => scheduler.tap(old));

  expect(await screen.findByTestId('reader-menu')).toBeOnTheScreen();
  expect(screen.queryByTestId('editor-body')).toBeNull();
  expect(await services.database.read((sql) => getEntrySummaries(sql, ...ALL_DATES))).toHaveLength(
    1
  );
});

test.each([
  ['2027-01-07T00:30', TODAY, 'Wednesday, Jan 6'],
  ['2027-01-07T04:00', TODAY, 'Thursday, Jan 7'],
  ['2027-01-09T00:30', '2027-01-08', 'Saturday, Jan 9']
])('at %s, the reminder of %s opens %s', async (at, date, title) => {
  const { scheduler } = await start({}, { at });
  await screen.findByTestId('week-status');
  await act(async () => scheduler.tap({ kind: 'reminder', date }));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('passing minutes, and writes that fill no day, schedule nothing anew', async () => {
  const { device, scheduler, expectNext } = await start(
    {},
    {
      path: 'envelope/2026-12-27',
      seed: async (seeded) => {
        turnOn();
        await seedWeek(seeded, '2026-12-27', [7, 34, 28, 18, 3, 41, 12]);
      }
    }
  );
  await expectNext(TODAY);
  await press('envelope-open');
  device.clock.set(`${TODAY}T20:30`);
  await setAppState('inactive');
  await screen.findByTestId('receipt-main');

  expect(scheduler.scheduleDaily).toHaveBeenCalledTimes(1);
});

test('a change of zone moves the reminder to the new 21:00', async () => {
  const { device, scheduler, expectNext } = await start({}, { seed: turnOn });
  await expectNext(TODAY);
  device.clock.travelTo('Europe/Paris');
  await setAppState('active');

  await waitFor(() =>
    expect(scheduler.pending[0].instant).toBe(Date.parse(`${TODAY}T21:00+01:00`))
  );
});

test('a tap on an envelope opens it, from a cold start too', async () => {
  notificationCenter.tap('envelope_2027-01-09');
  await renderApp({
    at: '2027-01-10T08:00',
    seed: (services) => seedWeek(services, '2027-01-03', [7, 34, 28, 18, 3, 41, 12])
  });

  expect(await screen.findByTestId('envelope-open')).toBeOnTheScreen();
});
