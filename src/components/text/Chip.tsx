import type { ReactElement } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/icons/Glyph';
import type { TIconName } from '@/lib/constants/icons';
import type { TThemeColor } from '@/lib/types/ITheme';
import { useTheme } from '@/providers/ThemeContext';

import AppText from './AppText';

interface IChipProps {
  label: string;
  icon?: TIconName;
  color?: TThemeColor;
  className?: string;
}

const Chip = ({ label, icon, color = 'soft', className = '' }: IChipProps): ReactElement => (
  <View
    className={`min-h-6 shrink flex-row items-center gap-1 rounded-xl border px-2 ${className}`}
    style={{ borderColor: `${useTheme().colors[color]}55` }}
  >
    {icon && <Glyph name={icon} color={color} size={14} />}
    <AppText variant="chip" color={color} className="shrink">
      {label}
    </AppText>
  </View>
);

export default Chip;
