import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ITheme } from '@/lib/types/ITheme';
import { ThemeContext } from '@/providers/ThemeContext';

interface IThemeScopeProps extends ViewProps {
  theme: ITheme;
}

/** A view inside which classes such as `bg-surface`, and `useTheme`, follow the given theme. */
const ThemeScope = ({ theme, style, ...rest }: IThemeScopeProps): ReactElement => {
  const { onAccent, ...colors } = theme.colors;
  return (
    <ThemeContext value={theme}>
      <View style={[vars({ ...colors, 'on-accent': onAccent }), style]} {...rest} />
    </ThemeContext>
  );
};

export default ThemeScope;
