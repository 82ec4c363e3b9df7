import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { ICropRect } from '@/lib/types/diary/IPhoto';
import { AT_REST, getCropRect, moveView, zoomView } from '@/utils/cropUtils';
import type { ISize } from '@/utils/photoUtils';

interface ICropGestures {
  gesture: ComposedGesture;
  pictureStyle: AnimatedStyle<ViewStyle>;
  getRect: () => ICropRect;
  handleZoom: (factor: number) => void;
}

/** Drag and pinch for a picture under a frame. Both lie in the middle of `room`. */
const useCropGestures = (picture: ISize, frame: ISize, room: ISize): ICropGestures => {
  const view = useSharedValue(AT_REST);
  const focus = useSharedValue({ x: 0, y: 0 });

  const pictureStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = view.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  const drag = Gesture.Pan()
    .withTestId('crop-drag')
    .averageTouches(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      view.set(moveView(view.get(), { x: changeX, y: changeY }, picture, frame));
    });

  const pinch = Gesture.Pinch()
    // The pinch's own focal point is measured from the view on a phone, but from the page in a browser.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      focus.set({
        x: (first.x + second.x - room.width) / 2,
        y: (first.y + second.y - room.height) / 2
      });
    })
    .onChange(({ scaleChange }) => {
      view.set(zoomView(view.get(), scaleChange, focus.get(), picture, frame));
    });

  return {
    gesture: Gesture.Simultaneous(drag, pinch),
    pictureStyle,
    getRect: () => getCropRect(view.get(), picture, frame),
    handleZoom: (factor) => view.set(zoomView(view.get(), factor, { x: 0, y: 0 }, picture, frame))
  };
};

export default useCropGestures;
