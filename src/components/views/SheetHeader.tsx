import { useBottomSheet, useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import BarHeader from '@/components/headers/BarHeader';

interface ISheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, Close slides the sheet down, which then calls the sheet's own `onClose`. */
  onClose?: () => void;
  /** Controls at the right, such as a confirm. */
  children?: ReactNode;
}

/** The bar at the top of a `Sheet`, by which it can also be pulled down. */
const SheetHeader = ({ onClose, ...bar }: ISheetHeaderProps): ReactElement => {
  const { close } = useBottomSheet();
  const { handlePanGestureHandler: pull } = useBottomSheetGestureHandlers();
  const gesture = Gesture.Pan()
    .withTestId('sheet-pull')
    .activeOffsetY(8)
    .onStart(pull.handleOnStart)
    .onChange(pull.handleOnChange)
    .onEnd(pull.handleOnEnd)
    .onFinalize(pull.handleOnFinalize);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <BarHeader leave="close" onLeave={onClose ?? (() => close())} {...bar} />
      </View>
    </GestureDetector>
  );
};

export default SheetHeader;
