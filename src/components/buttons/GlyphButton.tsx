import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import type { TIconName } from '@/lib/constants/icons';
import type { TThemeColor } from '@/lib/types/ITheme';

import Tappable from './Tappable';

interface IGlyphButtonProps {
  icon: TIconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: TThemeColor;
  isRepeatable?: boolean;
  disabled?: boolean;
  testID?: string;
}

const GlyphButton = ({ icon, label, color, ...rest }: IGlyphButtonProps): ReactElement => (
  <Tappable aria-label={label} className="h-11 w-11 items-center justify-center" {...rest}>
    <Glyph name={icon} color={color} />
  </Tappable>
);

export default GlyphButton;
