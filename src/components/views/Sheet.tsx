import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/lib/constants/layout';

import EscapeKey from './parts/EscapeKey';
import SheetScrim, { ScrimContext } from './parts/SheetScrim';

export interface ISheetProps {
  /** What a screen reader calls it, unless it is in a dialog that has a name already. */
  label?: string;
  /** Called once it has been pulled down or tapped away. If it stays mounted, it rises again. */
  onClose: () => void;
  /** One that fits its content scrolls it. A full one is pulled by its top alone. */
  size?: 'fit' | 'full';
  /** Neither a pull nor a tap outside closes it. */
  isPinned?: boolean;
  /** Leaves the screen behind it bright, for settings that take effect there. */
  isUndimmed?: boolean;
  /** Keeps it phone-wide in a wider frame, all of which is dimmed and closes it. */
  sideMargin?: number;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
// The library leaves the slide out when the system asks for reduced motion.
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const PULL_SLOP: [number, number] = [-8, 8];
// Past its foot, so that no gap opens beneath while a sheet slides down to shorter content.
const SKIRT = { bottom: -1000 };

const Grabber = (): ReactElement => (
  <View aria-hidden testID="sheet-grabber" className="h-5 items-center justify-center">
    <View className="h-1 w-10 rounded-full bg-line" />
  </View>
);

const Backing = (): ReactElement => (
  <View
    pointerEvents="none"
    className="absolute inset-x-0 top-0 rounded-t-[20px] border border-line bg-surface"
    style={SKIRT}
  />
);

/** A sheet that slides up over its parent and can be pulled down. */
const Sheet = ({
  label,
  onClose,
  size = 'fit',
  isPinned = false,
  isUndimmed = false,
  sideMargin = 0,
  children
}: ISheetProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const [closings, setClosings] = useState(0);

  const isFull = size === 'full';

  // Still here, so the owner has kept it, as a form does to ask about unsaved text.
  useEffect(() => {
    if (closings > 0) sheet.current?.snapToIndex(0);
  }, [closings]);

  const handleClose = (): void => {
    onClose();
    setClosings((count) => count + 1);
  };

  return (
    <View
      role={label === undefined ? undefined : 'dialog'}
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      className="sheet-frame absolute inset-0"
    >
      {label !== undefined && <EscapeKey onPress={onClose} />}
      <ScrimContext value={{ isPinned, isUndimmed }}>
        <BottomSheet
          ref={sheet}
          style={{ marginHorizontal: sideMargin }}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={isFull ? top + GUTTER : top}
          // Short of its frame's very top, where the library will not move it as a phone rotates.
          maxDynamicContentSize={height - top - GUTTER}
          snapPoints={isFull ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFull}
          enableContentPanningGesture={!isFull}
          enablePanDownToClose={!isPinned}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          activeOffsetY={PULL_SLOP}
          animationConfigs={SLIDE}
          handleComponent={Grabber}
          backgroundComponent={Backing}
          backdropComponent={SheetScrim}
          onClose={handleClose}
        >
          {isFull ? (
            <View className="flex-1" style={{ paddingBottom: bottom }}>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={{ paddingBottom: bottom }}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </ScrimContext>
    </View>
  );
};

export default Sheet;
