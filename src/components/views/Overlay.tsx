import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/providers/ThemeContext';

import Column from './Column';
import ThemeScope from './ThemeScope';

interface IOverlayProps {
  /** What a screen reader calls it. */
  label: string;
  /** Called by Android's back button, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer over the whole app, shown while it is mounted. iOS cannot open one as another closes,
 * so a flow of several steps changes the content of a single overlay.
 */
const Overlay = ({ label, onClose, children }: IOverlayProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    {/* A modal is a window of its own, outside the app's gesture root and theme variables. */}
    <GestureHandlerRootView>
      <ThemeScope theme={useTheme()} className="flex-1 bg-black/50">
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Column>{children}</Column>
      </ThemeScope>
    </GestureHandlerRootView>
  </Modal>
);

export default Overlay;
