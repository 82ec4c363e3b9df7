import fc from 'fast-check';
import { DateTime } from 'luxon';

import { logFailure } from '@/device/log';
import { deleteEntry } from '@/operations/deleteEntry';
import { settleWeek } from '@/operations/settleWeek';
import { syncReminders } from '@/operations/syncReminders';
import { saveSetting } from '@/storage/settingsStorage';
import { getLocalDate } from '@/utils/dateUtils';

import { openTestServices, seedEntry, seedWeek } from '../support/diary';
import { createFakeReminderScheduler } from '../support/fakeReminderScheduler';

const WEEK = '2027-01-03';
const BALLS = [7, 34, 28, 18, 3, 41, 12];

const start = async (at, { zone = undefined, isOn = true, ...state } = {}) => {
  const scheduler = createFakeReminderScheduler(state);
  const services = await openTestServices({ at, zone, reminderScheduler: scheduler });
  const { clock } = services.device;
  saveSetting('reminderOn', isOn);
  return {
    services,
    scheduler,
    clock,
    sync: () => syncReminders(services),
    /** Lets time pass with the app closed, and says what came, in local time. */
    waitUntil: (time) => {
      clock.set(time);
      const { zone } = clock.getMoment();
      return scheduler
        .fire(clock)
        .map(
          ({ kind, instant }) =>
            `${kind} ${DateTime.fromMillis(instant, { zone }).toFormat('MM-dd HH:mm')}`
        );
    }
  };
};

test('an entry completed at 20:00 gets no reminder tonight and one tomorrow', async () => {
  const { services, sync, waitUntil } = await start('2027-01-06T09:00');
  await sync();
  waitUntil('2027-01-06T20:00');
  await seedEntry(services, '2027-01-06');
  await sync();

  expect(waitUntil('2027-01-07T23:59')).toEqual(['reminder 01-07 21:00']);
});

test('three unopened days get three, at 21:00 across a clock change', async () => {
  const { sync, waitUntil } = await start('2027-03-12T22:00', { zone: 'America/New_York' });
  await sync();

  expect(waitUntil('2027-03-15T23:00')).toEqual([
    'reminder 03-13 21:00',
    'reminder 03-14 21:00',
    'reminder 03-15 21:00'
  ]);
});

test('deleting today brings its reminder back', async () => {
  const { services, sync, waitUntil } = await start('2027-01-06T20:00');
  await seedEntry(services, '2027-01-06');
  await sync();
  await deleteEntry(services, '2027-01-06');
  await sync();

  expect(waitUntil('2027-01-06T23:00')).toEqual(['reminder 01-06 21:00']);
});

test.each([
  ['west', 'Asia/Seoul', 'America/Los_Angeles', '2027-01-07T23:00', ['reminder 01-07 21:00']],
  // The first came at 14:00 on the 7th in Seoul.
  ['east', 'America/Los_Angeles', 'Asia/Seoul', '2027-01-08T23:00', ['reminder 01-08 21:00']]
])('flying %s never brings two on one date', async (_, from, to, until, expected) => {
  const { clock, sync, waitUntil } = await start('2027-01-06T09:00', { zone: from });
  await sync();
  expect(waitUntil('2027-01-06T21:30')).toHaveLength(1);
  clock.travelTo(to);
  await sync();
  await sync();

  expect(waitUntil(until)).toEqual(expected);
});

test('a day that travel has made tomorrow gets none, since it is written', async () => {
  const { services, clock, sync, waitUntil } = await start('2027-01-10T08:00');
  await seedEntry(services, '2027-01-10');
  clock.travelTo('America/Los_Angeles');
  await sync();

  expect(waitUntil('2027-01-11T23:00')).toEqual(['reminder 01-09 21:00', 'reminder 01-11 21:00']);
});

test('a clock that was briefly a year ahead costs no reminder', async () => {
  const { clock, sync, waitUntil } = await start('2027-01-06T09:00');
  for (const time of ['2027-01-06T09:00', '2028-01-06T09:00', '2027-01-06T09:05']) {
    clock.set(time);
    await sync();
  }

  expect(waitUntil('2027-01-08T23:00')).toHaveLength(3);
});

test.each([true, false])('a complete week gets one envelope (reminder on: %s)', async (isOn) => {
  const { services, clock, sync, waitUntil } = await start('2027-01-09T12:00', { isOn });
  await seedWeek(services, WEEK, BALLS);
  await sync();
  expect(waitUntil('2027-01-09T21:30')).toEqual(['envelope 01-09 21:00']);

  clock.travelTo('Europe/Paris');
  await sync();
  expect(waitUntil('2027-01-09T23:59')).toEqual([]);
});

test('a week with a gap, or one that is already delivered, gets no envelope', async () => {
  const { services, clock, sync, waitUntil } = await start('2027-01-09T12:00', { isOn: false });
  await seedWeek(services, WEEK, BALLS.with(2, null));
  await sync();
  expect(waitUntil('2027-01-09T22:00')).toEqual([]);

  await seedEntry(services, '2027-01-05', { ball: 28 });
  await services.database.write((sql) => settleWeek(sql, WEEK, clock.getMoment()));
  clock.travelTo('Europe/Paris');
  await sync();
  expect(waitUntil('2027-01-09T23:59')).toEqual([]);
});

test('Friday and Saturday say what is at stake, and promise no envelope to a broken week', async () => {
  const { services, scheduler, sync } = await start('2027-01-07T12:00');
  const getTopics = () => scheduler.pending.slice(0, 4).map(({ topic }) => topic);
  await sync();
  expect(getTopics()).toEqual(['reminder', 'friday', 'saturdayWithoutLine', 'reminder']);

  await seedWeek(services, WEEK, BALLS.slice(0, 6));
  await sync();
  expect(getTopics()).toEqual(['saturday', 'reminder', 'reminder', 'reminder']);
  expect(scheduler.pending[7]).toMatchObject({ date: '2027-01-16', topic: 'saturdayWithoutLine' });
});

test('without permission nothing is scheduled', async () => {
  const { services, scheduler, sync } = await start('2027-01-09T12:00', { permission: 'denied' });
  await seedWeek(services, WEEK, BALLS);

  expect(await sync()).toBe('denied');
  expect(scheduler.pending).toEqual([]);
});

test('a failure is logged and leaves nothing half scheduled', async () => {
  const { scheduler, sync } = await start('2027-01-06T12:00', { isFailing: true });

  expect(await sync()).toBe('failed');
  expect(scheduler.pending).toEqual([]);
  expect(logFailure).toHaveBeenCalledWith('Scheduling the reminder', expect.any(Error));
});

test('through any travel and toggling, no date gets two and none comes while off', async () => {
  const ZONES = ['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const steps = fc.array(
    fc.record({
      hours: fc.integer({ min: 0, max: 30 }),
      zone: fc.constantFrom(...ZONES),
      isOn: fc.constantFrom(true, true, true, false)
    }),
    { minLength: 4, maxLength: 8 }
  );
  const { services, scheduler, sync } = await start('2027-01-06T12:00');

  await fc.assert(
    fc.asyncProperty(steps, async (journey) => {
      const moment = { instant: Date.UTC(2027, 0, 6), zone: 'UTC' };
      services.device.clock = { getMoment: () => ({ ...moment }) };
      scheduler.shown = [];
      saveSetting('noticeLedger', { pending: [], shown: [] });
      for (const { hours, zone, isOn } of journey) {
        moment.zone = zone;
        saveSetting('reminderOn', isOn);
        await sync();
        moment.instant += hours * 3_600_000;
        const earlier = scheduler.shown.map(({ instant }) => getLocalDate({ instant, zone }));
        for (const { date } of scheduler.fire(services.device.clock)) {
          expect(isOn).toBe(true);
          expect(earlier).not.toContain(date);
        }
      }
      const dates = scheduler.shown.map(({ date }) => date);
      expect(new Set(dates).size).toBe(dates.length);
    }),
    { numRuns: 12, seed: 1258 }
  );
});
