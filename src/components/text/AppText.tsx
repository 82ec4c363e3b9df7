import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import useTextStyle from '@/hooks/useTextStyle';
import type { TTypeRole } from '@/lib/constants/typeScale';
import type { TThemeColor } from '@/lib/types/ITheme';
import { useTheme } from '@/providers/ThemeContext';

interface IAppTextProps extends TextProps {
  variant?: TTypeRole;
  color?: TThemeColor;
  /** Limits the system's text size, where the space is fixed. 1 ignores it. */
  maxScale?: number;
}

const WIDE_MARKS = /([‘’“”°]+)/;

const setMarks = (text: ReactNode, fontFamily: string | undefined): ReactNode => {
  if (!fontFamily || typeof text !== 'string' || !WIDE_MARKS.test(text)) return text;
  return text.split(WIDE_MARKS).map((piece, index) =>
    index % 2 === 0 ? (
      piece
    ) : (
      <Text key={index} style={{ fontFamily }}>
        {piece}
      </Text>
    )
  );
};

const AppText = ({
  variant = 'body',
  color,
  maxScale,
  style,
  children,
  ...rest
}: IAppTextProps): ReactElement => {
  const look = useTextStyle(variant, color, maxScale);
  const { markFont } = useTheme();
  return (
    <Text
      allowFontScaling={maxScale !== 1}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={look.maxFontSizeMultiplier}
      style={[look.style, style]}
      {...rest}
    >
      {setMarks(children, markFont)}
    </Text>
  );
};

export default AppText;
