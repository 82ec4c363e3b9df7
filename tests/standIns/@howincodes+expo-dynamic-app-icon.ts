import { Platform } from 'react-native';

import { onPhoneReset } from '../support/phone';

const ALTERNATES = ['night', 'grid'];

/** For tests: the home screen. `alerts` counts the times that iOS has announced a change. */
export const launcher = {
  /** Android makes a change only now. */
  leaveApp: () => {
    launcher.icon = launcher.waiting ?? launcher.icon;
    launcher.waiting = null;
  }
};

export const getAppIcon = async () => launcher.icon;

// A failure resolves with false; it never rejects.
export const setAppIcon = jest.fn(async (name) => {
  const icon = name ?? 'DEFAULT';
  const isKnown = name === null || ALTERNATES.includes(name);
  if (launcher.isRefusing) return false;
  if (Platform.OS === 'android') {
    launcher.waiting = isKnown ? icon : null;
    return icon;
  }
  if (!isKnown) return false;
  Object.assign(launcher, { icon, alerts: launcher.alerts + 1 });
  return icon;
});

onPhoneReset(() => {
  Object.assign(launcher, { icon: 'DEFAULT', waiting: null, alerts: 0, isRefusing: false });
  setAppIcon.mockClear();
});
