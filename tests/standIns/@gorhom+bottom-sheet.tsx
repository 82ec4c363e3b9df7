import { createContext, use, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

// Jest lays nothing out, so the sheet is up at once and down at once.
const SheetContext = createContext(null);
const OPEN = { get: () => 0 };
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

const BottomSheet = ({ ref, backdropComponent: Backdrop, onClose, children }) => {
  const sheet = { close: onClose, snapToIndex: ignore };
  useImperativeHandle(ref, () => sheet);
  return (
    <SheetContext value={sheet}>
      <Backdrop animatedIndex={OPEN} />
      {children}
    </SheetContext>
  );
};

export default BottomSheet;
