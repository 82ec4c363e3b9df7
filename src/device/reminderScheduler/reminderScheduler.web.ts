import type { IReminderScheduler } from './IReminderScheduler';

// A page cannot schedule a notification without a push server.
export const reminderScheduler: IReminderScheduler = {
  isSupported: false,
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  scheduleDaily: async () => undefined,
  cancel: async () => undefined,
  watchTaps: () => () => undefined
};
