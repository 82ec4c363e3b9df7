import { createContext, use } from 'react';

import { THEMES } from '@/lib/constants/themes';
import type { ITheme } from '@/lib/types/ITheme';

export const ThemeContext = createContext<ITheme>(THEMES.retail);

export const useTheme = (): ITheme => use(ThemeContext);
