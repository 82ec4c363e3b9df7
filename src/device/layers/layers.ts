import type { ViewProps, ViewStyle } from 'react-native';

/** For a view that slides every frame. A phone composites every view already. */
export const SLIDING_STYLE: ViewStyle = {};

/** For a screen or page that is out of sight. On a phone its navigator or pager shuts it off. */
export const COVERED_PROPS: ViewProps = {};
