import type { TextStyle } from 'react-native';

/** A phone's multiline field grows with its text by itself. */
export const GROWING_FIELD: TextStyle = { textAlignVertical: 'top' };
