import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { CARD_COLORS } from '@/lib/constants/cards';
import { getFontFamily, type TFontName } from '@/lib/constants/fonts';

export interface ILetteringProps {
  font: TFontName;
  size: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Line height, as a multiple of the size. */
  leading?: number;
  tracking?: number;
  lines?: number;
  children: string | number;
}

/** Text that ignores the system's text size, and ends in an ellipsis if it outruns its lines. */
const Lettering = ({
  font,
  size,
  color = CARD_COLORS.ink,
  align = 'left',
  leading = 1.3,
  tracking,
  lines = 1,
  children
}: ILetteringProps): ReactElement => (
  <Text
    allowFontScaling={false}
    selectable={false}
    lineBreakStrategyIOS="hangul-word"
    numberOfLines={lines}
    style={{
      color,
      fontFamily: getFontFamily(font),
      fontSize: size,
      lineHeight: Math.round(size * leading),
      letterSpacing: tracking,
      textAlign: align,
      // Room for letters that overhang, such as a serif J.
      ...(align === 'left' && { paddingLeft: size / 10, marginLeft: -size / 10 })
    }}
  >
    {children}
  </Text>
);

export default Lettering;
