import type { IHaptics } from './haptics';

const vibrate = (milliseconds: number): void => {
  // Only some browsers can, and only once the page has been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(milliseconds);
};

export const haptics: IHaptics = { tap: () => vibrate(20), tick: () => vibrate(4) };
