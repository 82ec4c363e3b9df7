import type { ITheme, TThemeName } from '@/lib/types/ITheme';

export const THEME_NAMES = ['retail', 'night', 'grid'] as const;

export const THEMES: Record<TThemeName, ITheme> = {
  retail: {
    name: 'retail',
    colors: {
      ground: '#D9BF97',
      surface: '#F7EFDD',
      ink: '#2B2118',
      soft: '#564433',
      accent: '#8F2318',
      onAccent: '#F7EFDD',
      line: '#CDB98F',
      danger: '#8F2318'
    },
    fonts: {
      regular: 'Pretendard',
      bold: 'PretendardBold',
      display: 'DoHyeon',
      writing: 'GowunBatang',
      receipt: 'NanumGothicCoding',
      receiptBold: 'NanumGothicCodingBold'
    },
    displayScale: 1.1,
    isDark: false,
    paper: 'grain'
  },
  night: {
    name: 'night',
    colors: {
      ground: '#12161F',
      surface: '#1C2230',
      ink: '#ECE6D8',
      soft: '#A9B0C0',
      accent: '#E8B65A',
      onAccent: '#12161F',
      line: '#343C50',
      danger: '#FF9C8F'
    },
    fonts: {
      regular: 'GowunBatang',
      bold: 'GowunBatangBold',
      display: 'GowunBatangBold',
      writing: 'GowunBatang',
      receipt: 'GowunBatang',
      receiptBold: 'GowunBatangBold'
    },
    displayScale: 1,
    isDark: true,
    paper: 'plain'
  },
  grid: {
    name: 'grid',
    colors: {
      ground: '#FBFCFD',
      surface: '#FFFFFF',
      ink: '#1B2A41',
      soft: '#51627A',
      accent: '#1F5FBF',
      onAccent: '#FFFFFF',
      line: '#C9D8E8',
      danger: '#B3261E'
    },
    fonts: {
      regular: 'Pretendard',
      bold: 'PretendardBold',
      display: 'NanumPenScript',
      writing: 'Pretendard',
      receipt: 'Pretendard',
      receiptBold: 'PretendardBold'
    },
    displayScale: 1.3,
    isDark: false,
    paper: 'squares'
  }
};
