import type { ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';

import { BALL_FONT } from '@/lib/constants/fonts';
import { BALL_DIGIT_COLOR } from '@/lib/constants/lottery';
import { WORDING } from '@/lib/constants/wording';
import { getBallColor } from '@/utils/ballUtils';

interface IBallProps {
  number: number;
  size?: number;
  style?: ViewStyle;
}

const Ball = ({ number, size = 44, style }: IBallProps): ReactElement => (
  <View
    accessible
    role="img"
    aria-label={WORDING.common.ball(number)}
    testID="ball"
    style={{
      width: size,
      height: size,
      borderRadius: size / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: getBallColor(number),
      boxShadow:
        `inset ${size / 9}px ${size / 8}px ${size / 4}px rgba(255,255,255,0.55), ` +
        `inset ${-size / 16}px ${-size / 12}px ${size / 6}px rgba(0,0,0,0.18)`,
      ...style
    }}
  >
    <Text
      allowFontScaling={false}
      selectable={false}
      style={{
        color: BALL_DIGIT_COLOR,
        fontFamily: BALL_FONT,
        fontSize: Math.max(12, size * 0.42)
      }}
    >
      {number}
    </Text>
  </View>
);

export default Ball;
