import type { View } from 'react-native';

/** A busy page gets its touches late and in bunches, so the event's own time is the true one. */
export const getTouchTime = (): number => window.event?.timeStamp ?? performance.now();

/**
 * Tells the browser which touches the app has used. Chrome would otherwise take a flick for a
 * fling of its own, and swallow the next tap to stop it. Returns the function that undoes this.
 */
export const claimTouches = (view: View | null, isMine: () => boolean): (() => void) => {
  const element = view as unknown as HTMLElement | null;
  const handleMove = (event: TouchEvent): void => {
    if (!event.cancelable || !isMine()) return;
    event.preventDefault();
    event.stopPropagation();
  };
  element?.addEventListener('touchmove', handleMove, { passive: false });
  return () => element?.removeEventListener('touchmove', handleMove);
};
