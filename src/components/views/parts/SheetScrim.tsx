import { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, use } from 'react';
import { type GestureResponderEvent, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import useTapShield from '@/hooks/useTapShield';

/** The library draws the scrim itself, and hands it none of the sheet's props. */
export const ScrimContext = createContext({ isPinned: false, isUndimmed: false });

const DIM = { backgroundColor: '#00000080' };
const PULLED = -0.02;

const dismissKeyboard = (): void => Keyboard.dismiss();

/** Dims the screen as its sheet rises, and sends the sheet down when tapped. */
const SheetScrim = ({ animatedIndex }: BottomSheetBackdropProps): ReactElement => {
  const { close, snapToIndex } = useBottomSheet();
  const { isPinned, isUndimmed } = use(ScrimContext);
  const raiseShield = useTapShield();
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // The library puts the keyboard away only for its own kind of field.
  useAnimatedReaction(
    () => animatedIndex.get() < PULLED,
    (isLow, wasLow) => {
      if (isLow && wasLow === false) scheduleOnRN(dismissKeyboard);
    }
  );

  const handlePress = (event: GestureResponderEvent): void => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!raiseShield(pageX, pageY)) return;
    // The library can leave a sheet out of sight without closing it, as when it resizes in mid-slide.
    if (animatedIndex.get() === -1) snapToIndex(0);
    else if (!isPinned) close();
  };

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="sheet-scrim"
      className="absolute inset-0"
      onPress={handlePress}
    >
      {/* Only this fades, because iOS gives no touches to a view that has faded out. */}
      {!isUndimmed && (
        <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, DIM, fade]} />
      )}
    </Pressable>
  );
};

export default SheetScrim;
