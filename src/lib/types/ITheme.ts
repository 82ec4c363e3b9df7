import type { TFontName } from '@/lib/constants/fonts';

export type TThemeName = 'retail' | 'night' | 'grid';

export type TThemeColor =
  'ground' | 'surface' | 'ink' | 'soft' | 'accent' | 'onAccent' | 'line' | 'danger';

export interface ITheme {
  name: TThemeName;
  colors: Record<TThemeColor, string>;
  /**
   * One font for each weight. `display` may lack rare syllables, so it sets only the app's own
   * wording, and never the diarist's.
   */
  fonts: Record<'regular' | 'bold' | 'display' | 'writing' | 'receipt' | 'receiptBold', TFontName>;
  /** Some display fonts need a larger size to look as big as the others. */
  displayScale: number;
  isDark: boolean;
  paper: 'plain' | 'grain' | 'squares';
}
