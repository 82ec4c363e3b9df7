import {
  AccessibilityInfo,
  type TextStyle,
  type View,
  type ViewProps,
  type ViewStyle
} from 'react-native';

/** A phone's multiline field grows with its text by itself. */
export const GROWING_FIELD: TextStyle = { textAlignVertical: 'top' };

/** For a view that slides every frame. A phone composites every view already. */
export const SLIDING_STYLE: ViewStyle = {};

/** For a screen or page that is out of sight. On a phone its navigator or pager shuts it off. */
export const COVERED_PROPS: ViewProps = {};

/** On a phone, a touch on a plain view leaves the focus where it is. */
export const FOCUS_SPARING_PROPS: ViewProps = {};

/** A phone's hardware keys press a choice as they do a button. */
export const CHOICE_PROPS: ViewProps = {};

/** A phone applies its own text size to every `Text`, so points pass through. */
export const getTextLength = (points: number, _maxScale: number): number => points;

/** React Native hands a phone's hardware keys to text fields only. */
export const watchKeys =
  (_onKey: (key: string) => boolean): (() => void) =>
  () =>
    undefined;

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

/** Runs work once the frame in hand is on the screen. A phone draws on a thread of its own. */
export const runAfterPaint = (work: () => void): void => work();

/** Says whether a screen reader is on, now and at each change. Returns the function that stops. */
export const watchScreenReader = (onChange: (isOn: boolean) => void): (() => void) => {
  void AccessibilityInfo.isScreenReaderEnabled().then(onChange);
  const listener = AccessibilityInfo.addEventListener('screenReaderChanged', onChange);
  return () => listener.remove();
};
