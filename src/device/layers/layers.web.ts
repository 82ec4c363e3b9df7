import type { ViewProps, ViewStyle } from 'react-native';

/** A layer of its own, so that sliding it repaints nothing. */
export const SLIDING_STYLE = { willChange: 'transform' } as ViewStyle;

/** Keeps the keyboard's focus out of it. */
export const COVERED_PROPS = { inert: true } as ViewProps;
