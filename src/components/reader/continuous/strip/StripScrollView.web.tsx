import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import type { IStripScrollViewProps } from './IStripScrollViewProps';

const styles = StyleSheet.create({
  // The browser's own anchoring would add to ours, and rows may lie past the content's end.
  content: { overflowAnchor: 'none', overflow: 'clip' } as object as ViewStyle
});

/** When the origin moves, a browser is scrolled by as much before it paints. */
const StripScrollView = ({
  ref,
  origin,
  contentHeight,
  ...rest
}: IStripScrollViewProps): ReactElement => {
  const followed = useRef(0);

  useLayoutEffect(() => {
    const element: HTMLElement | undefined = ref.current?.getScrollableNode();
    element?.scrollBy(0, followed.current - origin);
    followed.current = origin;
  }, [ref, origin]);

  // A taller view pulls its offset back at once. The browser would say so a frame later, with the
  // content as it is by then, and that reads as a scroll.
  useLayoutEffect(() => {
    const element: HTMLElement | undefined = ref.current?.getScrollableNode();
    const observer = new ResizeObserver(() => element?.dispatchEvent(new Event('scroll')));
    if (element) observer.observe(element);
    return () => observer.disconnect();
  }, [ref]);

  return (
    <ScrollView
      {...rest}
      ref={ref}
      // A busy page's events can come under a frame apart, and none may be dropped.
      scrollEventThrottle={1}
      contentContainerStyle={[styles.content, { height: contentHeight }]}
    />
  );
};

export default StripScrollView;
