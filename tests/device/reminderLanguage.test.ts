import '../support/inKorean';

import { AndroidImportance, notificationCenter as center } from 'expo-notifications';
import { Platform } from 'react-native';

import { syncReminders } from '@/operations/syncReminders';
import { saveSetting } from '@/storage/settingsStorage';

import { openTestServices } from '../support/diary';

test('notifications and their channel, left by an English launch, turn Korean', async () => {
  const services = await openTestServices({ at: '2027-01-08T12:00' });
  const friday = 'reminder_2027-01-08';
  center.permission = 'granted';
  center.channels.set('evening', { name: 'Reminder', importance: AndroidImportance.DEFAULT });
  center.pending.set(friday, { identifier: friday, content: { title: 'Blank' }, trigger: {} });
  saveSetting('reminderOn', true);

  expect(await syncReminders(services)).toBeNull();

  expect(center.pending.get(friday).content.title).toBe('오늘 일기는 자정까지만 쓸 수 있어요');
  const said = [...center.pending.values()].map(({ content }) => content.title + content.body);
  expect(said).toHaveLength(56);
  expect(said.join()).not.toMatch(/[A-Za-z]/);
  if (Platform.OS === 'android') expect(center.channels.get('evening').name).toMatch(/알림/);
});
