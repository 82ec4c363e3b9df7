import FONTS from '@assets/fonts.json';

export type TFontName = keyof typeof FONTS;

/** The `fontFamily` of an embedded font: iOS knows it by its inner name, and Android by its file's. */
export const getFontFamily = (font: TFontName): string =>
  process.env.EXPO_OS === 'ios'
    ? FONTS[font].postScriptName
    : FONTS[font].file.replace(/^.*\/|\.\w+$/g, '');

export const BALL_FONT = getFontFamily('PretendardBold');
export const ICON_FONT = getFontFamily('MaterialSymbols');
