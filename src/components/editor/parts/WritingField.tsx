import { type ReactElement, useState } from 'react';
import { TextInput, type TextStyle } from 'react-native';

import ErrorNote from '@/components/text/ErrorNote';
import { GROWING_FIELD } from '@/device/views/views';
import useTextStyle from '@/hooks/useTextStyle';
import type { TTypeRole } from '@/lib/constants/typeScale';
import { useTheme } from '@/providers/ThemeContext';
import { getLengthProblem } from '@/utils/draftUtils';

interface IWritingFieldProps {
  label: string;
  hint: string;
  /** What it starts with. */
  text: string;
  limit: number;
  variant: TTypeRole;
  /** Its least height and its padding. */
  frame: TextStyle;
  autoFocus?: boolean;
  readOnly: boolean;
  testID: string;
  onChange: (text: string) => void;
}

/** Uncontrolled, and without `maxLength`: either would break Korean composition on iOS. */
const WritingField = ({
  label,
  hint,
  text,
  limit,
  variant,
  frame,
  onChange,
  ...rest
}: IWritingFieldProps): ReactElement => {
  const { colors, isDark } = useTheme();
  const look = useTextStyle(variant);

  // A phone would write a changed default into the field, in the middle of a syllable.
  const [firstText] = useState(text);
  const [lengthProblem, setLengthProblem] = useState(() => getLengthProblem(text, limit));

  const handleChange = (typed: string): void => {
    onChange(typed);
    setLengthProblem(getLengthProblem(typed, limit));
  };

  return (
    <>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={label}
        defaultValue={firstText}
        placeholder={rest.readOnly ? undefined : hint}
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="off"
        lineBreakStrategyIOS="hangul-word"
        maxFontSizeMultiplier={look.maxFontSizeMultiplier}
        style={[look.style, GROWING_FIELD, frame]}
        onChangeText={handleChange}
        {...rest}
      />
      <ErrorNote className="px-3 pb-3" message={lengthProblem} />
    </>
  );
};

export default WritingField;
