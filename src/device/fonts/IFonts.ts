import type { TFontName } from '@/lib/constants/fonts';

export interface IFonts {
  /** Makes every bundled font usable, and resolves once those named can be drawn. */
  load: (needed: TFontName[]) => Promise<void>;
}
