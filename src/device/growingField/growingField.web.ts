import type { TextStyle } from 'react-native';

/** Makes a text area as tall as its text. Its frame shows the focus in place of an outline. */
export const GROWING_FIELD = {
  fieldSizing: 'content',
  outlineStyle: 'none'
} as object as TextStyle;
