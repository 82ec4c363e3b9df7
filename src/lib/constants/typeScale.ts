import type { ITheme, TThemeColor } from '@/lib/types/ITheme';

interface ITypeRole {
  size: number;
  leading: number;
  font: keyof ITheme['fonts'];
  color: TThemeColor;
  /** How far the system's text size may enlarge it, where that is less than the usual limit. */
  maxScale?: number;
}

export const MAX_TEXT_SCALE = 3;

export const TYPE_SCALE = {
  hero: { size: 44, leading: 54, font: 'display', color: 'accent', maxScale: 1.3 },
  title: { size: 28, leading: 34, font: 'display', color: 'ink', maxScale: 1.4 },
  heading: { size: 22, leading: 28, font: 'display', color: 'ink', maxScale: 1.5 },
  barTitle: { size: 17, leading: 22, font: 'bold', color: 'ink', maxScale: 1.3 },
  tightTitle: { size: 14, leading: 20, font: 'bold', color: 'ink', maxScale: 1 },
  subtitle: { size: 14, leading: 20, font: 'regular', color: 'soft' },
  body: { size: 16, leading: 23, font: 'regular', color: 'ink' },
  strong: { size: 16, leading: 22, font: 'bold', color: 'ink' },
  prose: { size: 18, leading: 31, font: 'writing', color: 'ink' },
  caption: { size: 16, leading: 25, font: 'writing', color: 'ink' },
  receiptTitle: { size: 20, leading: 28, font: 'receiptBold', color: 'ink', maxScale: 1.5 },
  receipt: { size: 14, leading: 20, font: 'receipt', color: 'ink' },
  receiptNote: { size: 12, leading: 18, font: 'receipt', color: 'soft', maxScale: 2 },
  note: { size: 13, leading: 18, font: 'regular', color: 'soft' },
  chip: { size: 12, leading: 16, font: 'regular', color: 'soft', maxScale: 2 },
  label: { size: 12, leading: 16, font: 'regular', color: 'soft', maxScale: 1.2 }
} satisfies Record<string, ITypeRole>;

export type TTypeRole = keyof typeof TYPE_SCALE;

export const getTypeRole = (role: TTypeRole): ITypeRole => TYPE_SCALE[role];
