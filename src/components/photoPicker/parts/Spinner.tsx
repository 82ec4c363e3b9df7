import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { WORDING } from '@/lib/constants/wording';
import { useTheme } from '@/providers/ThemeContext';

/** Turns in the middle of its parent, over whatever is there. */
const Spinner = (): ReactElement => (
  <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
    <View className="rounded-full bg-surface p-3">
      <ActivityIndicator aria-label={WORDING.common.loading} color={useTheme().colors.accent} />
    </View>
  </View>
);

export default Spinner;
