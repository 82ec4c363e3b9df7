import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons at a screen's foot. Those that `grow` share a row, or stack when their text is large. */
const ButtonBar = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="flex-row flex-wrap gap-2 px-4 pb-4 pt-2">{children}</View>
);

export default ButtonBar;
