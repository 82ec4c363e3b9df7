import DoHyeon from '@expo-google-fonts/do-hyeon/400Regular/DoHyeon_400Regular.ttf';
import GowunBatang from '@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf';
import GowunBatangBold from '@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf';
import MaterialSymbols from '@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf';
import NanumGothicCoding from '@expo-google-fonts/nanum-gothic-coding/400Regular/NanumGothicCoding_400Regular.ttf';
import NanumGothicCodingBold from '@expo-google-fonts/nanum-gothic-coding/700Bold/NanumGothicCoding_700Bold.ttf';
import NanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import { Asset } from 'expo-asset';
import PretendardBold from 'pretendard/dist/public/static/alternative/Pretendard-Bold.ttf';
import Pretendard from 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf';

import { getFontFamily, type TFontName } from '@/lib/constants/fonts';
import { LANGUAGE } from '@/lib/constants/language';

import type { fonts as phoneFonts } from './fonts';

// Pretendard is in TrueType here, which a browser checks in under half the time of its OpenType.
const FILES: Record<TFontName, number> = {
  DoHyeon,
  GowunBatang,
  GowunBatangBold,
  MaterialSymbols,
  NanumGothicCoding,
  NanumGothicCodingBold,
  NanumPenScript,
  Pretendard,
  PretendardBold
};

// Rules in a style sheet: the browser fetches a font only when it is used.
document.head.appendChild(document.createElement('style')).textContent = Object.entries(FILES)
  .map(([name, file]) => {
    const family = getFontFamily(name as TFontName);
    return `@font-face{font-family:${family};src:url("${Asset.fromModule(file).uri}")}`;
  })
  .join('');

// The page's language chooses the fallback fonts, and a screen reader's voice.
document.documentElement.lang = LANGUAGE;

const load = (name: TFontName): Promise<unknown> =>
  document.fonts.load(`16px ${getFontFamily(name)}`);

export const fonts: typeof phoneFonts = {
  prepare: async ({ fonts: { regular, bold, display, writing } }) => {
    const needed: TFontName[] = [regular, bold, display, 'PretendardBold', 'MaterialSymbols'];
    // This Week sets no writing, whose font is the largest. The reader measures it as it opens.
    if (location.pathname !== '/') needed.push(writing);
    await Promise.all(needed.map(load));
  },
  // Should this fail, the browser falls back to a font of its own.
  preloadWriting: (theme) => void load(theme.fonts.writing).catch(() => undefined)
};
