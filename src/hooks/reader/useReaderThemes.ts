import { mapValues } from 'es-toolkit/object';

import { SWIPE_COLORS } from '@/lib/constants/reader';
import { THEMES } from '@/lib/constants/themes';
import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { ITheme, TThemeName } from '@/lib/types/ITheme';

import useReaderSetting from './useReaderSetting';

const darken = (colors: ITheme['colors']): Record<TThemeName, ITheme> =>
  mapValues(THEMES, (theme): ITheme => ({ ...theme, colors, isDark: true, paper: 'plain' }));

const SWIPE_GROUNDS = darken(SWIPE_COLORS);
const DARK_PAGES = darken(THEMES.night.colors);

/** Each mode's ground, in the theme's own type. Writing is always on `paper`. */
const useReaderThemes = (): Record<TReadMode | 'paper', ITheme> => {
  const name = useReaderSetting('theme');
  const paper = (useReaderSetting('isReaderDark') ? DARK_PAGES : THEMES)[name];
  return { swipe: SWIPE_GROUNDS[name], scroll: paper, paper };
};

export default useReaderThemes;
