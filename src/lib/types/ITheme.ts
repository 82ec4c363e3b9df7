import type { TFontName } from '@/lib/constants/fonts';

export type TThemeName = 'retail' | 'night' | 'grid';

export type TThemeColor =
  'ground' | 'surface' | 'ink' | 'soft' | 'accent' | 'onAccent' | 'line' | 'danger';

export interface ITheme {
  name: TThemeName;
  colors: Record<TThemeColor, string>;
  /** One family for each weight: Android does not find weights within a loaded family. */
  fonts: Record<'regular' | 'bold' | 'display', TFontName>;
  /** Draws curly quotes and degree signs, where the theme's font makes them double width. */
  markFont?: TFontName;
  /** Handwriting needs a larger size to look as big as print. */
  displayScale: number;
  isDark: boolean;
  hasGrid: boolean;
}
