import type { ITheme } from '@/lib/types/ITheme';

/** A phone's build embeds every font, so there is nothing to load. */
export const fonts = {
  /** Resolves once the screen in view can be drawn in the theme. */
  prepare: async (_theme: ITheme): Promise<void> => undefined,
  preloadWriting: (_theme: ITheme): void => undefined
};
