import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { IStripScrollViewProps } from './IStripScrollViewProps';

// The scroll view holds its first visible child still, or else its last, which is the marker.
const FOLLOW_MARKER = { minIndexForVisible: 1 };
// Above 16, Android drops events, the last one too.
const EVERY_FRAME = 16;

/**
 * When the origin moves, so does a marker at the strip's zero. The native view moves its offset by
 * as much in the same frame, without stopping a fling.
 */
const StripScrollView = ({
  origin,
  contentHeight,
  children,
  ...rest
}: IStripScrollViewProps): ReactElement => {
  // A prop is mounted with the content. A command to scroll could arrive before it.
  const [opening] = useState({ x: 0, y: -origin });
  return (
    <ScrollView
      {...rest}
      contentOffset={opening}
      maintainVisibleContentPosition={FOLLOW_MARKER}
      scrollEventThrottle={EVERY_FRAME}
      scrollsChildToFocus={false}
      scrollsToTop={false}
    >
      <View collapsable={false} style={{ height: contentHeight }}>
        {children}
      </View>
      <View collapsable={false} style={{ position: 'absolute', top: -origin }} />
    </ScrollView>
  );
};

export default StripScrollView;
