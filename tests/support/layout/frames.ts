import { NativeScroller } from '../nativeScroller';
import { isScroller } from './layOut';

const scrollers = new WeakMap();

/** The native side of a scroll view. A horizontal one reads its "heights" as widths. */
export const getScroller = (host) => {
  if (!scrollers.has(host)) scrollers.set(host, new NativeScroller());
  return scrollers.get(host);
};

export const getAxis = ({ host }) => (host.props.horizontal ? ['x', 'width'] : ['y', 'height']);

export const getAncestors = (box) => (box.parent ? [box.parent, ...getAncestors(box.parent)] : []);

/** Where a box is in the window, after scrolling, translating and scaling. Rotations are left out. */
export const getFrame = ({ parent, layout, style }) => {
  const outer = parent ? getFrame(parent) : { x: 0, y: 0, scale: 1 };
  const place = { x: layout.x + layout.width / 2, y: layout.y + layout.height / 2 };
  if (parent && isScroller(parent)) place[getAxis(parent)[0]] -= getScroller(parent.host).offset;
  let own = 1;
  for (const { translateX = 0, translateY = 0, scale = 1 } of style.transform ?? []) {
    place.x += own * translateX;
    place.y += own * translateY;
    own *= scale;
  }
  const scale = outer.scale * own;
  const [width, height] = [layout.width * scale, layout.height * scale];
  const [x, y] = [
    outer.x + place.x * outer.scale - width / 2,
    outer.y + place.y * outer.scale - height / 2
  ];
  return { x, y, width, height, scale };
};

/** react-native-screens takes a screen whose state is 0 out of the window. */
export const isUnseen = ({ style, host }) => style.opacity < 0.01 || host.props.activityState === 0;

export const isClipping = ({ style }) => ['hidden', 'scroll'].includes(style.overflow);

/** From the back to the front. */
export const getLayers = ({ children }) =>
  children
    .filter((child) => !isUnseen(child))
    .sort((a, b) => (a.style.zIndex ?? 0) - (b.style.zIndex ?? 0));

/** The view that a touch at a point lands on. */
export const findTouched = (box, point) => {
  const events = box.host.props.pointerEvents ?? box.style.pointerEvents;
  const { x, y, width, height } = getFrame(box);
  const isInside = point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
  if (events === 'none' || (!isInside && isClipping(box))) return undefined;
  for (const child of events === 'box-only' ? [] : getLayers(box).reverse()) {
    const touched = findTouched(child, point);
    if (touched) return touched;
  }
  return isInside && events !== 'box-none' ? box : undefined;
};
