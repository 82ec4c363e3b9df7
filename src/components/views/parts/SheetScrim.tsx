import { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, use } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useTapShield from '@/hooks/useTapShield';

/** The library draws the scrim itself, and hands it none of the sheet's props. */
export const ScrimContext = createContext({ isPinned: false, isUndimmed: false });

/** Dims the screen as its sheet rises, and sends the sheet down when tapped. */
const SheetScrim = ({ animatedIndex }: BottomSheetBackdropProps): ReactElement => {
  const { close } = useBottomSheet();
  const { isPinned, isUndimmed } = use(ScrimContext);
  const raiseShield = useTapShield();
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const handlePress = (event: GestureResponderEvent): void => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!isPinned && raiseShield(pageX, pageY)) close();
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-scrim"
        className={`flex-1 ${isUndimmed ? '' : 'bg-black/50'}`}
        onPress={handlePress}
      />
    </Animated.View>
  );
};

export default SheetScrim;
