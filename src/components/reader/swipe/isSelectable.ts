import { Platform } from 'react-native';

/** Android's text is not told when the pager takes a touch, so a swipe would select a word. */
export const IS_SELECTABLE = Platform.OS !== 'android';
