import { AccessibilityInfo, AppState, Platform } from 'react-native';

// A browser cannot tell, and always answers yes.
const isScreenReaderOn = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** Calls `onEnd` after a time in the foreground, unless a screen reader must first find its way. */
export const startCountdown = (duration: number, onEnd: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  const restart = (state: string): void => {
    clearTimeout(timer);
    if (state === 'background') return;
    timer = setTimeout(async () => !(await isScreenReaderOn()) && !isStopped && onEnd(), duration);
  };
  restart(AppState.currentState);
  const subscription = AppState.addEventListener('change', restart);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    subscription.remove();
  };
};
