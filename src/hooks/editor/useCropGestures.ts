import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';

import { type ICropLayout, moveCrop, zoomCrop } from '@/utils/cropUtils';
import type { IZoom } from '@/utils/motionUtils';
import type { ISize } from '@/utils/photoUtils';

interface ICropScene {
  layout: ICropLayout;
  /** In points, as is `room`, in whose middle the frame lies. */
  frameWidth: number;
  room: ISize;
  /** How many times its resting size the picture is laid out. */
  oversize: number;
}

interface ICropGestures {
  gesture: ComposedGesture;
  pictureStyle: AnimatedStyle<ViewStyle>;
  handleZoom: (factor: number) => void;
}

/** Drag and pinch for a picture under a frame. */
const useCropGestures = (
  zoom: SharedValue<IZoom>,
  { layout, frameWidth, room, oversize }: ICropScene
): ICropGestures => {
  const focus = useSharedValue({ x: 0, y: 0 });

  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return {
      transform: [
        { translateX: x * frameWidth },
        { translateY: y * frameWidth },
        { scale: scale / oversize }
      ]
    };
  });

  const drag = Gesture.Pan()
    .withTestId('crop-drag')
    .averageTouches(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      zoom.set(moveCrop(zoom.get(), changeX / frameWidth, changeY / frameWidth, layout));
    });

  const pinch = Gesture.Pinch()
    // The pinch's own focal point is measured from the view on a phone, but from the page in a browser.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      focus.set({
        x: (first.x + second.x - room.width) / 2 / frameWidth,
        y: (first.y + second.y - room.height) / 2 / frameWidth
      });
    })
    .onChange(({ scaleChange }) => {
      zoom.set(zoomCrop(zoom.get(), scaleChange, focus.get(), layout));
    });

  return {
    gesture: Gesture.Simultaneous(drag, pinch),
    pictureStyle,
    handleZoom: (factor) => zoom.set(zoomCrop(zoom.get(), factor, { x: 0, y: 0 }, layout))
  };
};

export default useCropGestures;
