import { act } from '@testing-library/react-native';

import { getAncestors, getAxis, getFrame, getScroller } from './frames';
import { getKeyboardTop, keyboard, moveFocus } from './keyboard';
import { isScroller, layOut } from './layOut';

const MOST_ROUNDS = 60;

const reported = new WeakMap();
const seenFields = new WeakSet();

/** keyboard-controller's scroller makes room for the keyboard at its end. */
const getKeyboardInset = (box) => (box.host.props.bottomOffset === undefined ? 0 : keyboard.height);

export const mountScroller = (box) => {
  const [place, length] = getAxis(box);
  const [content] = box.children;
  getScroller(box.host).mount({
    props: box.host.props,
    viewHeight: box.layout[length],
    contentHeight: content.layout[length] + getKeyboardInset(box),
    children: content.children.map(({ host, layout }) => ({
      id: host,
      top: layout[place],
      height: layout[length]
    }))
  });
};

/** Puts what React has committed on the screen. */
export const mount = () => layOut().boxes.filter(isScroller).forEach(mountScroller);

const takeLayoutEvents = (box) => {
  const { host, layout, parent } = box;
  const isContent = parent && isScroller(parent);
  const onLayout = isContent
    ? () => parent.host.props.onContentSizeChange?.(layout.width, layout.height)
    : host.props.onLayout;
  if (!onLayout || reported.get(host) === JSON.stringify(layout)) return [];
  reported.set(host, JSON.stringify(layout));
  return [() => onLayout({ nativeEvent: { layout }, persist: () => undefined })];
};

const takeScrollEvents = (box) => {
  const [place, length] = getAxis(box);
  return getScroller(box.host)
    .events.splice(0)
    .map(
      ({ offset, contentHeight, viewHeight, time }) =>
        () =>
          box.host.props.onScroll?.({
            timeStamp: time,
            nativeEvent: {
              contentOffset: { x: 0, y: 0, [place]: offset },
              contentSize: { ...box.children[0].layout, [length]: contentHeight },
              layoutMeasurement: { ...box.layout, [length]: viewHeight }
            }
          })
    );
};

const takeFocusEvents = ({ boxes, byHost }) => {
  const fields = boxes.filter(({ host }) => host.type === 'TextInput' && !seenFields.has(host));
  fields.forEach(({ host }) => seenFields.add(host));
  const eager = fields.find(({ host }) => host.props.autoFocus);
  if (eager) return [() => moveFocus(eager.host)];
  return keyboard.field && !byHost.has(keyboard.field) ? [() => moveFocus(null)] : [];
};

/** The events that JavaScript is due, as functions that send them. */
export const takeEvents = () => {
  const screen = layOut();
  return {
    layouts: screen.boxes.flatMap(takeLayoutEvents),
    scrolls: screen.boxes.filter(isScroller).flatMap(takeScrollEvents),
    focuses: takeFocusEvents(screen)
  };
};

/** keyboard-controller's scroller lifts the focused field `bottomOffset` clear of the keyboard. */
const liftFocusedField = () => {
  const field = layOut().byHost.get(keyboard.field);
  const scroller = field && getAncestors(field).find(getKeyboardInset);
  if (!scroller) return;
  const { y, height } = getFrame(field);
  const covered = y + height + scroller.host.props.bottomOffset - getKeyboardTop();
  if (covered > 0) getScroller(scroller.host).scrollBy(covered);
};

/** Lays out and answers until the screen is still. Throws if its layout never comes to rest. */
export const settle = async () => {
  let [shown, rounds, waits] = [undefined, 0, 0];
  for (let quiet = 0; quiet < 3;) {
    mount();
    const events = Object.values(takeEvents()).flat();
    if (events.length > 0 && ++rounds > MOST_ROUNDS) throw new Error('The layout never settles');
    quiet = events.length > 0 || shown !== layOut() ? 0 : quiet + 1;
    shown = layOut();
    const { field } = keyboard;
    await act(async () => {
      events.forEach((send) => send());
      // An animation would otherwise be laid out at every frame.
      await new Promise((resolve) => setTimeout(resolve, ++waits < 10 ? 5 : 50));
    });
    // The keyboard sets off a frame after the focus.
    if (field && field === keyboard.field) liftFocusedField();
  }
};
