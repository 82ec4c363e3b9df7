import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_FONT } from '@/lib/constants/fonts';
import { ICONS } from '@/lib/constants/icons';
import { useTheme } from '@/providers/ThemeContext';

import type { IGlyphProps } from './IGlyphProps';

// Off iOS, expo-symbols starts blank and outgrows its box at large text, so its font is drawn here.
const Glyph = ({ name, color = 'ink', size = 22 }: IGlyphProps): ReactElement => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={{
      color: useTheme().colors[color],
      fontFamily: ICON_FONT,
      fontSize: size,
      lineHeight: size,
      width: size
    }}
  >
    {ICONS[name].glyph}
  </Text>
);

export default Glyph;
