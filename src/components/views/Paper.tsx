import grain from '@assets/grain.png';
import { type ReactElement, useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Path, Pattern, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeContext';

const SQUARE = 22;

const styles = StyleSheet.create({ grain: { width: '100%', height: '100%' } });

/** The theme's ground, filling its parent. */
const Paper = (): ReactElement => {
  const { colors, paper } = useTheme();
  const id = `grid${useId().replace(/\W/g, '')}`;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
    >
      {/* One small opaque picture, decoded once for every screen. A repeated tile costs Android a screen-sized bitmap each time. */}
      {paper === 'grain' && <Image source={grain} fadeDuration={0} style={styles.grain} />}
      {paper === 'squares' && (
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
