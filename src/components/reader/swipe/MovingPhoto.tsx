import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { IPagerState } from '@/hooks/reader/pager/pagerState';
import { type IPhotoLayout, UNZOOMED } from '@/utils/reader/photoLayout';
import { mixZooms } from '@/utils/reader/zoomUtils';

interface IMovingPhotoProps extends ViewProps {
  pager: IPagerState;
  index: number;
  layout: IPhotoLayout;
}

const PULL_SHRINK = 1 / 1500;
const CENTERED = { position: 'absolute', left: '50%', top: '50%' } as const;

/** A photo's frame: it makes room for the controls, zooms, is pulled down, and grows from its thumbnail. */
const MovingPhoto = ({ pager, index, layout, ...rest }: IMovingPhotoProps): ReactElement => {
  const { width, height, tuck } = layout;
  // Taken apart, because a style that held the whole pager would run again at every change in it.
  const { zoomedIndex, zoomShare, scale, x, y } = pager;
  const { presence } = pager.chrome;
  const { pull, growth, origin } = pager.transition;

  const motion = useAnimatedStyle(() => {
    const zoom = mixZooms(
      mixZooms(UNZOOMED, tuck, presence.get()),
      { scale: scale.get(), x: x.get(), y: y.get() },
      zoomedIndex.get() === index ? zoomShare.get() : 0
    );
    const open = {
      ...zoom,
      y: zoom.y + pull.get(),
      scale: zoom.scale * (1 - pull.get() * PULL_SHRINK)
    };
    const from = origin.get();
    const small = from && { x: from.x, y: from.y, scale: from.side / Math.sqrt(width * height) };
    const shown = mixZooms(small ?? open, open, growth.get());
    return {
      opacity: from ? Math.ceil(growth.get()) : growth.get(),
      transform: [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }]
    };
  });

  return (
    <Animated.View
      style={[CENTERED, { width, height, marginLeft: -width / 2, marginTop: -height / 2 }, motion]}
      {...rest}
    />
  );
};

export default MovingPhoto;
