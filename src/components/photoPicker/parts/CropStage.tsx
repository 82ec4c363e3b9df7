import { Image } from 'expo-image';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';

import Tappable from '@/components/buttons/Tappable';
import AppText from '@/components/text/AppText';
import { MAX_CROP_ZOOM } from '@/lib/constants/cropping';
import { GUTTER } from '@/lib/constants/layout';
import { WORDING } from '@/lib/constants/wording';
import type { ICropRect } from '@/lib/types/diary/IPhoto';
import { getCropRect } from '@/utils/cropUtils';
import { getFittedSize, type ISize } from '@/utils/photoUtils';

import CropFrame from './CropFrame';

export interface ICropStage {
  getRect: () => ICropRect;
}

interface ICropStageProps {
  ref: Ref<ICropStage>;
  uri: string;
  shape: ISize;
  frameShape: ISize;
}

const AT_REST = { scale: 1, translateX: 0, translateY: 0 };

const words = WORDING.photos;

// For a mouse, and for anyone who cannot pinch.
const ZOOM_STEPS = [
  { sign: '−', label: words.zoomOut, factor: 1 / 1.4 },
  { sign: '+', label: words.zoomIn, factor: 1.4 }
];

/** The photo, which is dragged and pinched under a fixed frame. */
const CropStage = ({ ref, uri, shape, frameShape }: ICropStageProps): ReactElement => {
  const zoomer = useRef<CropZoomRefType>(null);
  const [room, setRoom] = useState<ISize>();

  const frame =
    room &&
    getFittedSize(frameShape, {
      width: Math.max(1, room.width - 2 * GUTTER),
      height: Math.max(1, room.height - 2 * GUTTER)
    });

  useImperativeHandle(ref, () => ({
    getRect: () => getCropRect(shape, frame ?? frameShape, zoomer.current?.getState() ?? AT_REST)
  }));

  const handleZoom = (factor: number): void => {
    const view = zoomer.current?.getState();
    if (view) zoomer.current?.setTransformState({ ...view, scale: view.scale * factor }, false);
  };

  return (
    <View
      testID="crop-stage"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {frame && (
        <CropZoom
          // Each frame starts with the photo centred in it.
          key={`${frame.width} ${frame.height}`}
          ref={zoomer}
          cropSize={frame}
          resolution={shape}
          maxScale={MAX_CROP_ZOOM}
          panMode="clamp"
        >
          <Image
            source={{ uri }}
            accessibilityLabel={words.cropArea}
            cachePolicy="memory"
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </CropZoom>
      )}
      {frame && <CropFrame size={frame} />}
      <View className="absolute bottom-2 right-2 flex-row gap-2">
        {ZOOM_STEPS.map(({ sign, label, factor }) => (
          <Tappable
            key={sign}
            aria-label={label}
            className="h-11 w-11 items-center justify-center rounded-full bg-surface"
            onPress={() => handleZoom(factor)}
          >
            <AppText variant="barTitle">{sign}</AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

export default CropStage;
