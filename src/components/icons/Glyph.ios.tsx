import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';

import { ICONS } from '@/lib/constants/icons';
import { useTheme } from '@/providers/ThemeContext';

import type { IGlyphProps } from './IGlyphProps';

const Glyph = ({ name, color = 'ink', size = 22 }: IGlyphProps): ReactElement => (
  <SymbolView
    aria-hidden
    name={ICONS[name].symbol}
    size={size}
    tintColor={useTheme().colors[color]}
  />
);

export default Glyph;
