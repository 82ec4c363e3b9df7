import type { View } from 'react-native';

/** When the touch being handled happened, in milliseconds. A phone delivers it without delay. */
export const getTouchTime = (): number => {
  'worklet';
  return performance.now();
};

/** On a phone, a gesture that has begun already has its touches to itself. */
export const claimTouches =
  (_view: View | null, _isMine: () => boolean): (() => void) =>
  () =>
    undefined;
