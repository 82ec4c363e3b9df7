import type { TextStyle, View, ViewProps, ViewStyle } from 'react-native';

/** Makes a text area as tall as its text. Its frame shows the focus in place of an outline. */
export const GROWING_FIELD = {
  fieldSizing: 'content',
  outlineStyle: 'none'
} as object as TextStyle;

/** A layer of its own, so that sliding it repaints nothing. */
export const SLIDING_STYLE = { willChange: 'transform' } as ViewStyle;

/** Keeps the keyboard's focus out of it. */
export const COVERED_PROPS = { inert: true } as ViewProps;

/** A click on it neither takes the keyboard's focus nor selects the text nearby. */
export const FOCUS_SPARING_PROPS = {
  onMouseDown: (event: MouseEvent): void => event.preventDefault()
} as ViewProps;

/** Lets Space press a choice. react-native-web does so only for a button. */
export const CHOICE_PROPS = {
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) (event.target as HTMLElement).click();
  }
} as ViewProps;

/** A CSS length that follows the browser's text size. React Native's types know only numbers. */
export const getTextLength = (points: number, maxScale: number): number =>
  maxScale === 1 ? points : (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number);

/** `onKey` says whether it used the key. Returns the function that stops watching. */
export const watchKeys = (onKey: (key: string) => boolean): (() => void) => {
  const handleKey = (event: KeyboardEvent): void => {
    // Shortcuts are the browser's, and an input method or an open dialog has the keys to itself.
    const isModified = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (isModified || event.isComposing || document.querySelector('[aria-modal]')) return;
    if (onKey(event.key)) event.preventDefault();
  };
  // Captured, because a text field lets no key bubble.
  document.addEventListener('keydown', handleKey, true);
  return () => document.removeEventListener('keydown', handleKey, true);
};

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

/** A browser draws on the thread that does the work, so a task queued in a frame follows its paint. */
export const runAfterPaint = (work: () => void): void =>
  void requestAnimationFrame(() => setTimeout(work));

/** A page cannot tell, and a browser's screen reader reaches transparent controls anyway. */
export const watchScreenReader =
  (_onChange: (isOn: boolean) => void): (() => void) =>
  () =>
    undefined;
