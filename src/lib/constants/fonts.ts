import GowunBatang from '@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf';
import GowunBatangBold from '@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf';
import MaterialSymbols from '@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf';
import NanumGothicCoding from '@expo-google-fonts/nanum-gothic-coding/400Regular/NanumGothicCoding_400Regular.ttf';
import NanumGothicCodingBold from '@expo-google-fonts/nanum-gothic-coding/700Bold/NanumGothicCoding_700Bold.ttf';
import NanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import PretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import Pretendard from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export const FONT_FILES = {
  GowunBatang,
  GowunBatangBold,
  MaterialSymbols,
  NanumGothicCoding,
  NanumGothicCodingBold,
  NanumPenScript,
  Pretendard,
  PretendardBold
};

export type TFontName = keyof typeof FONT_FILES;

export const BALL_FONT: TFontName = 'PretendardBold';
export const ICON_FONT: TFontName = 'MaterialSymbols';
