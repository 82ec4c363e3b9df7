import { StyleSheet, type TextStyle } from 'react-native';

import { getTextLength } from '@/device/views/views';
import { getFontFamily } from '@/lib/constants/fonts';
import { getTypeRole, MAX_TEXT_SCALE, type TTypeRole } from '@/lib/constants/typeScale';
import type { ITheme, TThemeColor } from '@/lib/types/ITheme';
import { useTheme } from '@/providers/ThemeContext';

interface ITextLook {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

// There are few looks and many texts, so each look is built and registered once.
const looksByTheme = new WeakMap<ITheme, Map<string, ITextLook>>();

const getLook = (
  theme: ITheme,
  variant: TTypeRole,
  color?: TThemeColor,
  maxScale?: number
): ITextLook => {
  const looks = looksByTheme.get(theme) ?? new Map<string, ITextLook>();
  const key = `${variant} ${color} ${maxScale}`;
  const known = looks.get(key);
  if (known) return known;

  const role = getTypeRole(variant);
  const limit = maxScale ?? role.maxScale ?? MAX_TEXT_SCALE;
  const size = role.size * (role.font === 'display' ? theme.displayScale : 1);
  const { style } = StyleSheet.create({
    style: {
      color: theme.colors[color ?? role.color],
      fontFamily: getFontFamily(theme.fonts[role.font]),
      fontSize: getTextLength(size, limit),
      lineHeight: getTextLength(Math.max(role.leading, size), limit)
    }
  });
  const look = { style, maxFontSizeMultiplier: limit };
  looksByTheme.set(theme, looks.set(key, look));
  return look;
};

/** The props that set a `Text` or `TextInput` in a role of the type scale. */
const useTextStyle = (variant: TTypeRole, color?: TThemeColor, maxScale?: number): ITextLook =>
  getLook(useTheme(), variant, color, maxScale);

export default useTextStyle;
