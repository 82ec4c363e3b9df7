import type { TextStyle } from 'react-native';

import { getTextLength } from '@/device/textSize/textSize';
import { getTypeRole, MAX_TEXT_SCALE, type TTypeRole } from '@/lib/constants/typeScale';
import type { TThemeColor } from '@/lib/types/ITheme';
import { useTheme } from '@/providers/ThemeContext';

export interface ITextLook {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

/** The props that set a `Text` or `TextInput` in a role of the type scale. */
const useTextStyle = (variant: TTypeRole, color?: TThemeColor, maxScale?: number): ITextLook => {
  const theme = useTheme();
  const role = getTypeRole(variant);
  const limit = maxScale ?? role.maxScale ?? MAX_TEXT_SCALE;
  const size = role.size * (role.font === 'display' ? theme.displayScale : 1);
  return {
    style: {
      color: theme.colors[color ?? role.color],
      fontFamily: theme.fonts[role.font],
      fontSize: getTextLength(size, limit),
      lineHeight: getTextLength(Math.max(role.leading, size), limit)
    },
    maxFontSizeMultiplier: limit
  };
};

export default useTextStyle;
