import type { ReactElement } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import TapShield from '@/components/buttons/TapShield';
import useColumnWidth from '@/hooks/useColumnWidth';
import { useTheme } from '@/providers/ThemeContext';

import Sheet, { type ISheetProps } from './Sheet';
import ThemeScope from './ThemeScope';

/**
 * A `Sheet` over the whole app, shown while it is mounted. Android's Back and Escape close it too.
 * iOS cannot open one as another closes, so a flow of several steps changes the content of one.
 */
const Overlay = ({ label, ...sheet }: ISheetProps & { label: string }): ReactElement => {
  const sideMargin = (useWindowDimensions().width - useColumnWidth()) / 2;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={sheet.onClose}
    >
      {/* A modal is a window of its own, outside the app's gesture root and theme variables. */}
      <GestureHandlerRootView>
        <ThemeScope theme={useTheme()} className="flex-1">
          <Sheet key={label} sideMargin={sideMargin} {...sheet} />
        </ThemeScope>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
};

export default Overlay;
