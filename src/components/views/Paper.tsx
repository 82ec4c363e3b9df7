import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

const SQUARE = 22;

/** The theme's ground, filling its parent. */
const Paper = (): ReactElement => {
  const { colors, hasGrid } = useTheme();
  const id = `grid${useId().replace(/\W/g, '')}`;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
    >
      {hasGrid && (
        <Svg width="100%" height="100%">
          <Pattern id={id} width={SQUARE} height={SQUARE} patternUnits="userSpaceOnUse">
            <Path d={`M0 .5H${SQUARE}M.5 0V${SQUARE}`} stroke={colors.line} strokeOpacity={0.45} />
          </Pattern>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      )}
    </View>
  );
};

export default Paper;
