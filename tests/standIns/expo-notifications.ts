import { Platform } from 'react-native';

import { onPhoneReset } from '../support/phone';

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === 'android';
const listeners = new Set();
let handler = null;

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** For tests: the system's side. `answer` is what the diarist says when asked. */
export const notificationCenter = {
  /** Resolves with whether it would be shown while the app is open. */
  showsInForeground: async () => (await handler?.handleNotification({}))?.shouldShowBanner ?? false,
  tap: (identifier) => {
    const response = { notification: { request: { identifier } } };
    notificationCenter.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  }
};
const center = notificationCenter;

onPhoneReset(() =>
  Object.assign(center, {
    now: () => 0,
    permission: 'undetermined',
    answer: 'granted',
    /** Android: the permission stands, but the app's notifications are switched off. */
    isMuted: false,
    channels: new Map(),
    pending: new Map(),
    lastResponse: null
  })
);

export const setNotificationHandler = (next) => {
  handler = next;
};

export const setNotificationChannelAsync = async (id, channel) => {
  if (!isAndroid) return null;
  // Once a channel exists, its importance is the user's to change. Its name stays the app's.
  center.channels.set(id, { id, ...channel, ...center.channels.get(id), name: channel.name });
  return center.channels.get(id);
};

export const getPermissionsAsync = async () => {
  const granted = center.permission === 'granted';
  if (!isAndroid) return { status: center.permission, granted };
  return { status: granted && !center.isMuted ? 'granted' : 'denied', granted };
};

export const requestPermissionsAsync = async () => {
  const canAsk = center.permission === 'undetermined' && (!isAndroid || center.channels.size > 0);
  if (canAsk) center.permission = center.answer;
  return getPermissionsAsync();
};

export const scheduleNotificationAsync = async ({ identifier, content, trigger }) => {
  if (trigger.type !== 'date') throw new TypeError('The `trigger` object you provided is invalid.');
  const isPast = trigger.date <= center.now();
  if (isPast && !isAndroid) throw new Error('Failed to schedule notification');
  const isFull = !isAndroid && center.pending.size >= IOS_LIMIT && !center.pending.has(identifier);
  if (!isPast && !isFull) center.pending.set(identifier, { identifier, content, trigger });
  return identifier;
};

// What comes back as the trigger differs by platform, and is not what was handed in.
export const getAllScheduledNotificationsAsync = async () =>
  [...center.pending.values()].map(({ identifier, content, trigger }) => ({
    identifier,
    content,
    trigger: isAndroid
      ? { type: 'date', value: trigger.date }
      : { type: 'timeInterval', seconds: (trigger.date - center.now()) / 1000 }
  }));

export const cancelScheduledNotificationAsync = async (identifier) => {
  center.pending.delete(identifier);
};

export const cancelAllScheduledNotificationsAsync = async () => center.pending.clear();

export const getLastNotificationResponse = () => center.lastResponse;

export const clearLastNotificationResponse = () => {
  center.lastResponse = null;
};

export const addNotificationResponseReceivedListener = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
