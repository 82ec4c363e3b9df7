import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** The default follows the phone, unless its owner has locked rotation. */
export const allowRotation = (isAllowed: boolean): Promise<void> =>
  lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
