import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import ErrorNote from '@/components/text/ErrorNote';
import { GROWING_FIELD } from '@/device/views/views';
import useTextStyle from '@/hooks/useTextStyle';
import { TOUCH_TARGET } from '@/lib/constants/layout';
import type { TTypeRole } from '@/lib/constants/typeScale';
import { useTheme } from '@/providers/ThemeContext';
import { getLengthProblem } from '@/utils/draftUtils';

interface IWritingFieldProps {
  label: string;
  hint: string;
  text: string;
  limit: number;
  variant: TTypeRole;
  minHeight?: number;
  autoFocus?: boolean;
  testID: string;
  onChange: (text: string) => void;
}

const PADDING = { paddingHorizontal: 12, paddingTop: 10, paddingBottom: 10 };

/** Uncontrolled, and without `maxLength`: either would break Korean composition on iOS. */
const WritingField = ({
  label,
  hint,
  text,
  limit,
  variant,
  minHeight = TOUCH_TARGET,
  onChange,
  ...rest
}: IWritingFieldProps): ReactElement => {
  const { colors, isDark } = useTheme();
  const look = useTextStyle(variant);

  // A phone would write a changed default into the field, in the middle of a syllable.
  const [firstText] = useState(text);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-2">
      <View
        className={`rounded-xl border bg-surface ${isFocused ? 'border-accent' : 'border-line'}`}
      >
        <TextInput
          multiline
          scrollEnabled={false}
          aria-label={label}
          defaultValue={firstText}
          placeholder={hint}
          placeholderTextColor={colors.soft}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="off"
          lineBreakStrategyIOS="hangul-word"
          maxFontSizeMultiplier={look.maxFontSizeMultiplier}
          style={[look.style, GROWING_FIELD, PADDING, { minHeight }]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...rest}
        />
      </View>
      <ErrorNote message={getLengthProblem(text, limit)} />
    </View>
  );
};

export default WritingField;
