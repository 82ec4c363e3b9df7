import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import useTextStyle from '@/hooks/useTextStyle';
import type { TTypeRole } from '@/lib/constants/typeScale';
import type { TThemeColor } from '@/lib/types/ITheme';

interface IAppTextProps extends TextProps {
  variant?: TTypeRole;
  color?: TThemeColor;
  /** Limits the system's text size, where the space is fixed. 1 ignores it. */
  maxScale?: number;
}

const AppText = ({
  variant = 'body',
  color,
  maxScale,
  style,
  ...rest
}: IAppTextProps): ReactElement => {
  const look = useTextStyle(variant, color, maxScale);
  return (
    <Text
      allowFontScaling={maxScale !== 1}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={look.maxFontSizeMultiplier}
      style={[look.style, style]}
      {...rest}
    />
  );
};

export default AppText;
