import { Image } from 'expo-image';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import useCropGestures from '@/hooks/editor/useCropGestures';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import { getCropLayout, getOversize, type ICrop } from '@/utils/cropUtils';
import { getFittedSize, type ISize } from '@/utils/photoUtils';

import CropFrame from './CropFrame';

export interface ICropArea {
  getCrop: () => ICrop;
}

interface ICropAreaProps {
  ref: Ref<ICropArea>;
  uri: string;
  shape: ISize;
  start: ICrop;
  room: ISize;
}

const AREA = {
  position: 'absolute',
  inset: 0,
  alignItems: 'center',
  justifyContent: 'center'
} as const;

const scaleSize = ({ width, height }: ISize, factor: number): ISize => ({
  width: width * factor,
  height: height * factor
});

const words = WORDING.photos;

// For a mouse, and for anyone who cannot pinch.
const ZOOM_STEPS = [
  { sign: '−', label: words.zoomOut, factor: 1 / 1.4 },
  { sign: '+', label: words.zoomIn, factor: 1.4 }
];

/** The photo, which is dragged and pinched under a fixed frame. */
const CropArea = ({ ref, uri, shape, start, room }: ICropAreaProps): ReactElement => {
  const zoom = useSharedValue(start.zoom);

  const layout = getCropLayout(shape, start.frameShape);
  const frame = getFittedSize(layout.frame, {
    width: Math.max(1, room.width - 2 * GUTTER),
    height: Math.max(1, room.height - 2 * GUTTER)
  });
  const picture = scaleSize(layout.picture, frame.width);
  const oversize = getOversize(picture, PixelRatio.get());
  const scene = { layout, frameWidth: frame.width, room, oversize };
  const { gesture, pictureStyle, handleZoom } = useCropGestures(zoom, scene);

  useImperativeHandle(ref, () => ({ getCrop: () => ({ ...start, zoom: zoom.get() }) }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={AREA}>
          <Animated.View style={[scaleSize(picture, oversize), pictureStyle]}>
            <Image
              source={{ uri }}
              accessibilityLabel={words.cropArea}
              cachePolicy="memory"
              enforceEarlyResizing
              draggable={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <CropFrame size={frame} />
      <View className="absolute bottom-2 right-2 flex-row gap-2">
        {ZOOM_STEPS.map(({ sign, label, factor }) => (
          <Tappable
            key={sign}
            isRepeatable
            aria-label={label}
            className="h-11 w-11 items-center justify-center rounded-full bg-surface"
            onPress={() => handleZoom(factor)}
          >
            <AppText variant="barTitle">{sign}</AppText>
          </Tappable>
        ))}
      </View>
    </>
  );
};

export default CropArea;
