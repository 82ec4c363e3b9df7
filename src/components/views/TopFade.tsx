import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { useTheme } from '@/providers/ThemeContext';

/** Fades what scrolls under a header. Put it after the scroller, in the same parent. */
const TopFade = (): ReactElement => {
  const { ground } = useTheme().colors;
  return (
    <LinearGradient
      pointerEvents="none"
      colors={[ground, `${ground}00`]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: 12 }}
    />
  );
};

export default TopFade;
