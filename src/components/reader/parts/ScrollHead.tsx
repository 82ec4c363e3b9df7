import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import type { BlockScroller } from '@/hooks/reader/BlockScroller';
import useColumnWidth from '@/hooks/useColumnWidth';

interface IScrollHeadProps {
  scroller: BlockScroller;
  height: number;
}

/** The space at the top of a scroller. An unseen line of text in it notices any change of size. */
const ScrollHead = ({ scroller, height }: IScrollHeadProps): ReactElement => (
  <View
    ref={(node) => scroller.attachHead(node)}
    aria-hidden
    collapsable={false}
    pointerEvents="none"
    style={{ height }}
  >
    <View
      ref={(node) => scroller.attachGauge(node)}
      collapsable={false}
      style={{ position: 'absolute', width: useColumnWidth() }}
      onLayout={() => scroller.restore()}
    >
      <AppText variant="prose">{'\u00A0'}</AppText>
    </View>
  </View>
);

export default ScrollHead;
