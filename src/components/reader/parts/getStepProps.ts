import type { ViewProps } from 'react-native';

/** Lets a screen reader's swipe up and swipe down step through something. */
export const getStepProps = (onStep: (step: number) => void): ViewProps => ({
  // VoiceOver takes `role="slider"` for nothing, and any `role` overrides this.
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
});
