import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import Paper from '@/components/views/Paper';
import ThemeScope from '@/components/views/ThemeScope';
import { WORDING } from '@/lib/constants/wording';
import type { ITheme } from '@/lib/types/ITheme';

/** A tiny screen in a theme's own paper, type and colours. */
const ThemePreview = ({ theme }: { theme: ITheme }): ReactElement => (
  <ThemeScope
    aria-hidden
    theme={theme}
    className="h-14 w-14 justify-between overflow-hidden rounded-lg border border-line px-1.5 pb-1.5 pt-0.5"
  >
    <Paper />
    <AppText variant="heading" maxScale={1}>
      {WORDING.settings.sample}
    </AppText>
    <View className="h-4 justify-center rounded border border-line bg-surface px-1">
      <View className="h-1.5 w-5 rounded-full bg-accent" />
    </View>
  </ThemeScope>
);

export default ThemePreview;
