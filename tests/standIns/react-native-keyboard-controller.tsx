import { useState, useSyncExternalStore } from 'react';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { getKeyboardTop, keyboard } from '../support/layout/keyboard';

// The library's layout at the end of each slide of the keyboard.

const FILL = { flex: 1 };

const subscribe = (onChange) => {
  const listeners = ['keyboardWillShow', 'keyboardDidHide'].map((event) =>
    DeviceEventEmitter.addListener(event, onChange)
  );
  return () => listeners.forEach((listener) => listener.remove());
};

export const useKeyboardState = (select) => {
  const height = useSyncExternalStore(subscribe, () => keyboard.height);
  return select({ height, isVisible: height > 0 });
};

export const KeyboardProvider = ({ children }) => <View style={FILL}>{children}</View>;

/** Like the real one, it takes its place in its parent for its place in the window. */
export const KeyboardAvoidingView = ({ behavior, keyboardVerticalOffset = 0, style, ...props }) => {
  if (behavior !== 'padding') throw new Error(`The stand-in lacks the behavior ${behavior}`);
  const isVisible = useKeyboardState((state) => state.isVisible);
  const [foot, setFoot] = useState(0);
  const covered = isVisible ? Math.max(foot + keyboardVerticalOffset - getKeyboardTop(), 0) : 0;
  return (
    <View
      {...props}
      // The real one is a Reanimated view, which ignores classes.
      className={undefined}
      style={[style, { paddingBottom: covered }]}
      onLayout={({ nativeEvent: { layout } }) => setFoot(layout.y + layout.height)}
    />
  );
};

export const KeyboardStickyView = ({ offset, ...props }) => {
  const height = useKeyboardState((state) => state.height);
  return (
    <View {...props} style={{ transform: [{ translateY: height && offset.opened - height }] }} />
  );
};

/** The layout reads `bottomOffset`, and scrolls the focused field clear of the keyboard. */
export const KeyboardAwareScrollView = (props) => <ScrollView bottomOffset={0} {...props} />;
