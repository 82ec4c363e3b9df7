import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { IStripScrollViewProps } from './IStripScrollViewProps';

// As the last child, the marker is the anchor wherever it lies.
const FOLLOW_MARKER = { minIndexForVisible: 1 };
// Above 16, Android drops events, the last one too.
const EVERY_FRAME = 16;

/** It follows a marker at the strip's zero, in the frame that moves the rows, and keeps a fling. */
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
