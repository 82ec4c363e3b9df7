import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import TapShield from '@/components/buttons/TapShield';
import { useTheme } from '@/providers/ThemeContext';

import Column from './Column';
import Sheet, { type ISheetProps } from './Sheet';
import ThemeScope from './ThemeScope';

/**
 * A `Sheet` over the whole app, shown while it is mounted. Android's Back and Escape close it too.
 * iOS cannot open one as another closes, so a flow of several steps changes the content of one.
 */
const Overlay = ({ label, ...sheet }: ISheetProps & { label: string }): ReactElement => (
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
        <Column>
          <Sheet key={label} {...sheet} />
        </Column>
      </ThemeScope>
      <TapShield />
    </GestureHandlerRootView>
  </Modal>
);

export default Overlay;
