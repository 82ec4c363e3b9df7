import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/providers/ThemeContext';

/** The props that give a `TextInput` the theme's caret, selection, hint and keyboard. */
const useFieldLook = (): TextInputProps => {
  const { colors, isDark } = useTheme();
  return {
    // iOS takes its caret from this. Android paints it over the selected words, as opaque as it is.
    selectionColor: Platform.OS === 'ios' ? colors.accent : `${colors.accent}55`,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
    placeholderTextColor: colors.soft,
    keyboardAppearance: isDark ? 'dark' : 'light',
    autoComplete: 'off'
  };
};

export default useFieldLook;
