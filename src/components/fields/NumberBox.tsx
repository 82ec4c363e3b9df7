import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { TextInput } from 'react-native';

import type { IBoxFocus } from '@/hooks/results/useBoxFocus';
import useFieldLook from '@/hooks/useFieldLook';
import useTextStyle from '@/hooks/useTextStyle';
import { WORDING } from '@/lib/constants/wording';

export interface INumberBoxProps<TTexts extends FieldValues, TValues> extends Pick<
  UseControllerProps<TTexts, UseControllerProps<TTexts>['name'], TValues>,
  'control' | 'name'
> {
  focus: IBoxFocus;
  label: string;
  testID: string;
  /** It stores the text in the form, or not. */
  onType: (text: string) => void;
  /** Called by the keyboard's return key. */
  onReturn: () => void;
  isLast?: boolean;
  /** It is focused when this turns true, with its text left unselected. */
  takesFocus?: boolean;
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
  takesFocus = false,
  isOff = false,
  className = ''
}: INumberBoxProps<TTexts, TValues>): ReactElement => {
  const {
    field: { ref, value },
    fieldState: { invalid }
  } = useController({ control, name });
  const fieldLook = useFieldLook();
  const look = useTextStyle('strong', 'ink', 1.6);
  const [isFocused, setIsFocused] = useState(false);

  const text = isOff ? '' : value;
  const frame = invalid
    ? 'border-2 border-danger'
    : isFocused
      ? 'border-2 border-ink'
      : 'border border-soft';
  const returnKey = isLast ? 'done' : 'next';

  // Only once it is drawn so, since a box that gains the focus selects by its earlier props.
  const onTakeFocus = useEffectEvent(() => focus.moveTo(name));
  useEffect(() => {
    if (takesFocus) onTakeFocus();
  }, [takesFocus]);

  return (
    <TextInput
      {...fieldLook}
      ref={(input) => {
        ref(input);
        focus.register(name, input);
      }}
      testID={testID}
      aria-label={label}
      aria-invalid={invalid}
      value={text}
      inputMode="numeric"
      enterKeyHint={returnKey}
      // iOS adds this button to its number pad, and would title it in English.
      inputAccessoryViewButtonLabel={WORDING.result.returnKey[returnKey]}
      autoCorrect={false}
      // A browser selects a tick later, and Android at its next layout. In an empty or focused box
      // that would catch the first digit typed.
      selectTextOnFocus={text !== '' && !isFocused && !takesFocus}
      submitBehavior="submit"
      blurOnSubmit={false}
      maxFontSizeMultiplier={look.maxFontSizeMultiplier}
      className={`min-h-11 rounded-lg px-2 py-0 ${frame} ${isOff && !isFocused ? 'opacity-60' : ''} ${className}`}
      // A line height would push the text off centre on iOS.
      style={{ ...look.style, lineHeight: undefined, textAlign: 'center' }}
      onChangeText={onType}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={onReturn}
    />
  );
};

export default NumberBox;
