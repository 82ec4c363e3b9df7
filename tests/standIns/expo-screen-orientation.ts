import { Platform } from 'react-native';

import { onPhoneReset } from '../support/phone';

export const OrientationLock = {
  DEFAULT: 0,
  ALL: 1,
  PORTRAIT: 2,
  PORTRAIT_UP: 3,
  PORTRAIT_DOWN: 4,
  LANDSCAPE: 5,
  LANDSCAPE_LEFT: 6,
  LANDSCAPE_RIGHT: 7
};

// An iPhone with a notch cannot be held upside down.
const UPSIDE_DOWN = [OrientationLock.ALL, OrientationLock.PORTRAIT, OrientationLock.PORTRAIT_DOWN];

let lock = OrientationLock.DEFAULT;

export const lockAsync = async (wanted) => {
  if (!Object.values(OrientationLock).includes(wanted))
    throw new TypeError(`Invalid Orientation Lock: ${wanted}`);
  if (Platform.OS === 'ios' && UPSIDE_DOWN.includes(wanted))
    throw new Error('This device does not support the requested orientation');
  lock = wanted;
};

export const getOrientationLockAsync = async () => lock;

onPhoneReset(() => {
  lock = OrientationLock.DEFAULT;
});
