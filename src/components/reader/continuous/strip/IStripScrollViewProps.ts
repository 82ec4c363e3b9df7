import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export interface IStripScrollViewProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
  /** Where the content begins on the strip. The view opens at the strip's zero, and stays put. */
  origin: number;
  contentHeight: number;
}
