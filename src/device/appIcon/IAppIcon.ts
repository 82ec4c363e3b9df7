import type { TThemeName } from '@/lib/types/ITheme';

export interface IAppIcon {
  /** When a change can be seen, or that there is only a browser tab's icon to change. */
  changes: 'now' | 'onLeaving' | 'tabOnly';
  /** Shows a theme's icon. Asking for the one that is showing is harmless. */
  show: (theme: TThemeName) => Promise<void>;
}
