import type { ITheme } from '@/lib/types/ITheme';

export const fonts = {
  /** Resolves once the first screen's text can be drawn. A phone's fonts are part of the app. */
  prepare: async (_theme: ITheme): Promise<void> => undefined
};
