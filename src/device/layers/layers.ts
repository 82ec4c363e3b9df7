import type { ViewProps, ViewStyle } from 'react-native';

/** For a view that slides every frame. A phone composites every view already. */
export const SLIDING_STYLE: ViewStyle = {};

/** For a screen that another covers. A phone's navigator shuts it off already. */
export const COVERED_PROPS: ViewProps = {};
