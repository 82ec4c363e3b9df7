import { type ReactElement, useState } from 'react';
import {
  TextInput,
  type TextInputProps,
  type TextStyle,
  useWindowDimensions,
  View,
  type ViewStyle
} from 'react-native';

import ErrorNote from '@/components/text/ErrorNote';
import { GROWING_FIELD } from '@/device/views/views';
import useFieldLook from '@/hooks/useFieldLook';
import useFieldShield from '@/hooks/useFieldShield';
import useTextStyle from '@/hooks/useTextStyle';
import type { TTypeRole } from '@/lib/constants/typeScale';
import { getLengthProblem } from '@/utils/draftUtils';

interface IWritingFieldProps {
  label: string;
  hint: string;
  /** The text as it was last typed. */
  getText: () => string;
  limit: number;
  variant: TTypeRole;
  /** The room that it takes. It fills that, and scrolls within it. */
  frame: ViewStyle;
  padding: TextStyle;
  autoFocus?: boolean;
  readOnly: boolean;
  testID: string;
  onFocus: () => void;
  onChange: (text: string) => void;
}

// On iOS a field that began empty never grows, and any other lays out all its text at each key.
const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Uncontrolled, and without `maxLength`: either would break Korean composition on iOS. */
const OwnTextInput = ({
  getText,
  ...rest
}: TextInputProps & Pick<IWritingFieldProps, 'getText'>): ReactElement => {
  // A phone would write a changed default into the field, in the middle of a syllable.
  const [firstText] = useState(getText);
  return (
    <TextInput
      multiline
      defaultValue={firstText}
      lineBreakStrategyIOS="hangul-word"
      onPress={useFieldShield()}
      {...useFieldLook()}
      {...rest}
    />
  );
};

const WritingField = ({
  label,
  hint,
  limit,
  variant,
  frame,
  padding,
  autoFocus = false,
  onFocus,
  onChange,
  ...rest
}: IWritingFieldProps): ReactElement => {
  const { getText, readOnly } = rest;
  const { fontScale } = useWindowDimensions();
  const look = useTextStyle(variant);

  const [isFocused, setIsFocused] = useState(autoFocus);
  const [lengthProblem, setLengthProblem] = useState(() => getLengthProblem(getText(), limit));

  const handleFocus = (): void => {
    setIsFocused(true);
    onFocus();
  };

  const handleChange = (typed: string): void => {
    onChange(typed);
    setLengthProblem(getLengthProblem(typed, limit));
  };

  return (
    <>
      <View style={frame}>
        <OwnTextInput
          // At a new text size a phone writes the first text back, unannounced. So it starts anew.
          key={`${fontScale} ${readOnly}`}
          autoFocus={isFocused && !readOnly}
          aria-label={label}
          placeholder={readOnly ? undefined : hint}
          maxFontSizeMultiplier={look.maxFontSizeMultiplier}
          // Android cannot scroll a read-only field, so that one is as tall as its text.
          scrollEnabled={!readOnly}
          style={[look.style, GROWING_FIELD, padding, !readOnly && FILL]}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          onChangeText={handleChange}
          {...rest}
        />
      </View>
      <ErrorNote className="px-3 pb-3" message={lengthProblem} />
    </>
  );
};

export default WritingField;
