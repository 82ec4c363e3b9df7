import { getAppIcon, setAppIcon } from '@howincodes/expo-dynamic-app-icon';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { TThemeName } from '@/lib/types/ITheme';

export interface IAppIcon {
  /** When a change can be seen, or that there is only a browser tab's icon to change. */
  changes: 'now' | 'onLeaving' | 'tabOnly';
  /** Shows a theme's icon. Asking for the one that is showing is harmless. */
  show: (theme: TThemeName) => Promise<void>;
}

// iOS refuses a change while another is under way.
const enqueue = pLimit(1);

const change = async (theme: TThemeName): Promise<void> => {
  const name = theme === 'retail' ? null : theme;
  // iOS announces every call with an alert. Android needs every call, to drop a change that waits.
  if (Platform.OS === 'ios' && (await getAppIcon()) === (name ?? 'DEFAULT')) return;
  // With the default second argument, the library would call a private iOS method.
  if ((await setAppIcon(name, false)) === false) throw new Error('The icon was not changed');
};

export const appIcon: IAppIcon = {
  changes: Platform.OS === 'ios' ? 'now' : 'onLeaving',
  show: (theme) => enqueue(change, theme)
};
