import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import GlyphButton from '@/components/buttons/GlyphButton';
import Glyph from '@/components/icons/Glyph';
import { GROWING_FIELD } from '@/device/views/views';
import useFieldLook from '@/hooks/useFieldLook';
import useTextStyle from '@/hooks/useTextStyle';
import { TOUCH_TARGET } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';

interface IFindBarProps {
  hasText: boolean;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

const words = WORDING.find;

// A line height would set the text of a one-line field too low on iOS.
const ONE_LINE = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  paddingVertical: 0,
  lineHeight: undefined,
  textAlignVertical: 'center'
} as const;

/** Close, and the field. That is uncontrolled, since a value would break Korean composition on iOS. */
const FindBar = ({
  hasText,
  isFocused,
  onFocusChange,
  onChange,
  onSubmit
}: IFindBarProps): ReactElement => {
  const sheet = useBottomSheet();
  const fieldLook = useFieldLook();
  const look = useTextStyle('body', 'ink', 1.5);
  const field = useRef<TextInput>(null);

  const handleClose = (): void => {
    Keyboard.dismiss();
    sheet.close();
  };

  const handleClear = (): void => {
    field.current?.clear();
    field.current?.focus();
    onChange('');
  };

  return (
    <View className="flex-row items-center gap-1 pb-2 pl-1 pr-4">
      <GlyphButton
        testID="find-close"
        icon="close"
        label={WORDING.common.close}
        onPress={handleClose}
      />
      <View
        className={`flex-1 flex-row items-center gap-2 rounded-xl border pl-3 ${isFocused ? 'border-accent' : 'border-soft'}`}
      >
        <Glyph name="search" color="soft" size={20} />
        <TextInput
          ref={field}
          testID="find-field"
          role="searchbox"
          aria-label={words.field}
          placeholder={words.hint}
          {...fieldLook}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          importantForAutofill="no"
          maxFontSizeMultiplier={look.maxFontSizeMultiplier}
          style={[look.style, GROWING_FIELD, ONE_LINE]}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
        {hasText && (
          <GlyphButton
            testID="find-clear"
            icon="clear"
            color="soft"
            label={words.clear}
            onPress={handleClear}
          />
        )}
      </View>
    </View>
  );
};

export default FindBar;
