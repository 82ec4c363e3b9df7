import { Platform } from 'react-native';

export const IPHONE = {
  window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  keyboardHeight: 336
};

const SMALL_ANDROID = {
  window: { width: 320, height: 568, scale: 2.625, fontScale: 1.6 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
  keyboardHeight: 250
};

export const PRESETS_PHONE = Platform.OS === 'ios' ? IPHONE : SMALL_ANDROID;

/** The phone that the stand-ins describe. Nothing is laid out until a test calls `holdPhone`. */
export const held = { phone: IPHONE, isLaidOut: false };
