import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface IFindListProps<TRow> extends FlashListProps<TRow> {
  ref?: Ref<FlashListRef<TRow>>;
}

const STAY_AT_OFFSET = { disabled: true };

/** A FlashList, which is as long as all its rows from the start, so that a fling runs on. */
const FindList = <TRow,>(props: IFindListProps<TRow>): ReactElement => {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <View className="flex-1">
      <FlashList
        // A sheet has no height at first, and a list in its flow would grow to draw every row.
        style={StyleSheet.absoluteFill}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: keyboardHeight }}
        onScrollBeginDrag={Keyboard.dismiss}
        {...props}
      />
    </View>
  );
};

export default FindList;
