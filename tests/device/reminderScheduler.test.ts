import { AndroidImportance, notificationCenter as center } from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderScheduler } from '@/device/reminderScheduler/reminderScheduler';
import { syncReminders } from '@/operations/syncReminders';
import { saveSetting } from '@/storage/settingsStorage';

import { openTestServices, seedWeek } from '../support/diary';

const isAndroid = Platform.OS === 'android';

test('permission is denied until it is asked for and given', async () => {
  expect(await reminderScheduler.getPermission()).toBe('denied');
  center.channels.clear();

  expect(await reminderScheduler.requestPermission()).toBe('granted');
  expect(await reminderScheduler.getPermission()).toBe('granted');
});

test('a refusal, or switching notifications off later, reads as denied', async () => {
  center.answer = 'denied';
  expect(await reminderScheduler.requestPermission()).toBe('denied');
  if (!isAndroid) return;

  Object.assign(center, { permission: 'granted', isMuted: true });
  expect(await reminderScheduler.getPermission()).toBe('denied');

  center.isMuted = false;
  center.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
  expect(await reminderScheduler.getPermission()).toBe('denied');
});

test('eight weeks and an envelope fit the phone, and quote nothing from the diary', async () => {
  const services = await openTestServices({ at: '2027-01-09T12:00' });
  const { clock } = services.device;
  center.now = () => clock.getMoment().instant;
  await seedWeek(services, '2027-01-03', [7, 34, 28, 18, 3, 41, 12]);
  saveSetting('reminderOn', true);

  expect(await syncReminders(services, true)).toBeNull();

  const pending = [...center.pending.values()];
  expect(pending).toHaveLength(56);
  expect(pending[0]).toMatchObject({
    identifier: 'envelope_2027-01-09',
    trigger: { date: Date.parse('2027-01-09T21:00+09:00') }
  });
  expect(pending.at(-1).identifier).toBe('reminder_2027-03-05');
  expect(JSON.stringify(pending.map(({ content }) => content))).not.toMatch(/Written on|\d/);
  expect(center.channels.has(pending[0].trigger.channelId)).toBe(isAndroid);
  expect(await center.showsInForeground()).toBe(true);

  // On the stroke of 21:00, and with a full list to replace.
  clock.set('2027-02-01T21:00');
  expect(await syncReminders(services)).toBeNull();
  expect([...center.pending.keys()].sort()[0]).toBe('reminder_2027-02-02');
  expect(center.pending.size).toBe(55);

  await reminderScheduler.cancel();
  expect(center.pending.size).toBe(0);
});

test('each tap is reported once, including the one that started the app', () => {
  const onTap = jest.fn();
  center.tap('reminder_2027-01-06');
  const stop = reminderScheduler.watchTaps(onTap);
  center.tap('envelope_2027-01-09');
  stop();
  reminderScheduler.watchTaps(onTap)();

  expect(onTap.mock.calls).toEqual([
    [{ kind: 'reminder', date: '2027-01-06' }],
    [{ kind: 'envelope', date: '2027-01-09' }]
  ]);
});
