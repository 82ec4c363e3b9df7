import { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, use } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useTapShield from '@/hooks/useTapShield';

import { SheetPinContext } from './SheetPinContext';

/** Dims the screen as its sheet rises, and sends the sheet down when tapped. */
const SheetScrim = ({ animatedIndex }: BottomSheetBackdropProps): ReactElement => {
  const { close } = useBottomSheet();
  const isPinned = use(SheetPinContext);
  const raiseShield = useTapShield();
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const handlePress = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    if (!isPinned && raiseShield(pageX, pageY)) close();
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-scrim"
        className="flex-1 bg-black/50"
        onPress={handlePress}
      />
    </Animated.View>
  );
};

export default SheetScrim;
