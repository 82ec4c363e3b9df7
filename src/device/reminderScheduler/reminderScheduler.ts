import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler
} from 'expo-notifications';
import { Platform } from 'react-native';

import { WORDING } from '@/lib/constants/wording';
import type { INotice } from '@/lib/types/IReminder';

import type { IReminderScheduler, TNoticePermission } from './IReminderScheduler';

const CHANNEL_ID = 'evening';

const words = WORDING.reminder;

// Without a handler, a notification that comes due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

const getIdentifier = ({ kind, date }: INotice): string => `${kind}_${date}`;

const readPermission = async (
  ask: () => Promise<NotificationPermissionsStatus>
): Promise<TNoticePermission> => {
  // Android asks only once a channel exists, and lets the diarist turn the channel off by itself.
  const channel =
    Platform.OS === 'android'
      ? await setNotificationChannelAsync(CHANNEL_ID, {
          name: words.channel,
          importance: AndroidImportance.DEFAULT
        })
      : null;
  // Not `granted`, which Android can leave true while the app's notifications are off.
  const { status } = await ask();
  const isAllowed = status === 'granted' && channel?.importance !== AndroidImportance.NONE;
  return isAllowed ? 'granted' : 'denied';
};

export const reminderScheduler: IReminderScheduler = {
  isSupported: true,

  getPermission: () => readPermission(getPermissionsAsync),

  requestPermission: () =>
    readPermission(() => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  scheduleDaily: async (notices) => {
    // Not all at once: the app may be suspended halfway, and must not be left with none.
    const wanted = notices.map(getIdentifier);
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (!wanted.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
    }
    // Listed ones are set again too: their words or language may have changed, and a force stop on
    // Android drops the alarm but not the entry.
    for (const notice of notices) {
      await scheduleNotificationAsync({
        identifier: getIdentifier(notice),
        content: { ...words.notices[notice.topic], sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: notice.instant,
          channelId: CHANNEL_ID
        }
      });
    }
  },

  cancel: () => cancelAllScheduledNotificationsAsync(),

  watchTaps: (onTap) => {
    const handleResponse = (response: NotificationResponse | null): void => {
      const [kind, date] = response?.notification.request.identifier.split('_') ?? [];
      if ((kind !== 'reminder' && kind !== 'envelope') || !date) return;
      clearLastNotificationResponse();
      onTap({ kind, date });
    };
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  }
};
