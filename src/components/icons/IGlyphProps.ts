import type { TIconName } from '@/lib/constants/icons';
import type { TThemeColor } from '@/lib/types/ITheme';

export interface IGlyphProps {
  name: TIconName;
  color?: TThemeColor;
  size?: number;
}
