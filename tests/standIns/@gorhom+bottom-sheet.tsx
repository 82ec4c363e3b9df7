import { createContext, use, useImperativeHandle, useState } from 'react';
import { Dimensions, ScrollView, View } from 'react-native';

// Jest lays nothing out, so the sheet is up at once and down at once.
const SheetContext = createContext(null);
const ignore = () => undefined;

export const useBottomSheet = () => {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error("'useBottomSheet' cannot be used out of the BottomSheet!");
  return sheet;
};

export const useBottomSheetGestureHandlers = () => {
  useBottomSheet();
  return {
    handlePanGestureHandler: {
      handleOnStart: ignore,
      handleOnChange: ignore,
      handleOnEnd: ignore,
      handleOnFinalize: ignore
    }
  };
};

export const BottomSheetScrollView = ScrollView;

const BottomSheet = ({ ref, backdropComponent: Backdrop, onClose, children, ...props }) => {
  const { enableDynamicSizing, topInset, maxDynamicContentSize = Infinity } = props;
  // The library's `setToPosition` takes 0 for no position.
  if (enableDynamicSizing && topInset + maxDynamicContentSize >= Dimensions.get('window').height)
    throw new Error('A sheet that can grow to fill its frame is left behind as the phone rotates');
  const [index, setIndex] = useState(0);
  const animatedIndex = { get: () => index };
  const sheet = { close: index < 0 ? ignore : onClose, snapToIndex: setIndex, animatedIndex };
  useImperativeHandle(ref, () => sheet);
  return (
    <SheetContext value={sheet}>
      <Backdrop animatedIndex={animatedIndex} />
      {/* A test fires `stall` for a slide that ends out of sight without `onClose`. */}
      <View aria-hidden={index < 0} onStall={() => setIndex(-1)}>
        {children}
      </View>
    </SheetContext>
  );
};

export default BottomSheet;
