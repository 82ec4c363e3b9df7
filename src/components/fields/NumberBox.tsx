import { type ReactElement, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { TextInput } from 'react-native';

import type { IBoxFocus } from '@/hooks/results/useBoxFocus';
import useTextStyle from '@/hooks/useTextStyle';
import { useTheme } from '@/providers/ThemeContext';

export interface INumberBoxProps<TTexts extends FieldValues, TValues> extends Pick<
  UseControllerProps<TTexts, UseControllerProps<TTexts>['name'], TValues>,
  'control' | 'name'
> {
  focus: IBoxFocus;
  label: string;
  testID: string;
  /** Takes the place of storing the text as it was typed. */
  onType?: (text: string) => void;
  /** Called by the keyboard's return key. */
  onReturn: () => void;
  isLast?: boolean;
  /** It is then dimmed and looks empty, but keeps its text for later and can be typed in. */
  isOff?: boolean;
  className?: string;
}

/** One input of a form, with the number pad. */
const NumberBox = <TTexts extends FieldValues, TValues>({
  control,
  name,
  focus,
  label,
  testID,
  onType,
  onReturn,
  isLast = false,
  isOff = false,
  className = ''
}: INumberBoxProps<TTexts, TValues>): ReactElement => {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid }
  } = useController({ control, name });
  const { colors, isDark } = useTheme();
  const look = useTextStyle('strong', 'ink', 1.6);
  const [isFocused, setIsFocused] = useState(false);

  const text = isOff ? '' : value;
  const frame = invalid
    ? 'border-2 border-danger'
    : isFocused
      ? 'border-2 border-ink'
      : 'border border-soft';

  return (
    <TextInput
      ref={(input) => {
        ref(input);
        focus.register(name, input);
      }}
      testID={testID}
      aria-label={label}
      aria-invalid={invalid}
      value={text}
      inputMode="numeric"
      enterKeyHint={isLast ? 'done' : 'next'}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoComplete="off"
      autoCorrect={false}
      // A browser selects a tick later, and Android at its next layout. In an empty or focused box
      // that would catch the first digit typed.
      selectTextOnFocus={text !== '' && !isFocused}
      cursorColor={colors.accent}
      submitBehavior="submit"
      blurOnSubmit={false}
      maxFontSizeMultiplier={look.maxFontSizeMultiplier}
      className={`min-h-11 rounded-lg px-2 py-0 ${frame} ${isOff && !isFocused ? 'opacity-60' : ''} ${className}`}
      // A line height would push the text off centre on iOS.
      style={{ ...look.style, lineHeight: undefined, textAlign: 'center' }}
      onChangeText={onType ?? onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={onReturn}
    />
  );
};

export default NumberBox;
