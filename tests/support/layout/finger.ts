import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle } from './display';
import { getName } from './faults';
import { createFieldSetter, getField } from './fields';
import { findTouched, getAncestors, getAxis, getFrame, getScroller } from './frames';
import { getHost } from './hosts';
import { getKeyboardTop, keyboard, moveFocus } from './keyboard';
import { isScroller, layOut } from './layOut';

const PATIENCE_MS = 60_000;

const getCentre = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** What keeps a finger from a point of a box, if anything. */
const findObstacle = (box, point = getCentre(getFrame(box))) => {
  const [root] = layOut().boxes;
  if (point.x < 0 || point.x > root.layout.width || point.y < 0 || point.y > root.layout.height)
    return 'is off the screen';
  if (point.y > getKeyboardTop()) return 'is under the keyboard';
  const touched = findTouched(root, point);
  return [touched, ...getAncestors(touched)].includes(box)
    ? undefined
    : `is covered by ${getName(touched)}`;
};

const scrollIntoView = (box) => {
  for (const scroller of getAncestors(box).filter(isScroller)) {
    if (scroller.host.props.scrollEnabled === false) continue;
    const [place] = getAxis(scroller);
    const view = getFrame(scroller);
    const clear = { ...view, height: Math.min(view.height, getKeyboardTop() - view.y) };
    getScroller(scroller.host).scrollBy(getCentre(getFrame(box))[place] - getCentre(clear)[place]);
  }
};

/** Settles the screen until `find` returns no excuse, as someone would wait for it. */
const waitOut = async (name, find) => {
  for (const end = performance.now() + PATIENCE_MS; ;) {
    await settle();
    const excuse = find();
    if (!excuse) return;
    if (performance.now() > end) throw new Error(`"${name}" ${excuse}`);
  }
};

const query = (target, index) =>
  (typeof target === 'string'
    ? screen.queryAllByTestId(target)
    : screen.queryAllByRole('button', { name: target })
  ).at(index);

export const getBox = (target, index = 0) => {
  const element = query(target, index);
  return element && layOut().byHost.get(getHost(element));
};

/** Waits until the screen is still, with this test id on it. */
export const see = (testID) => waitOut(testID, () => !getBox(testID) && 'is not there');

export const seeGone = (testID) => waitOut(testID, () => getBox(testID) && 'is still there');

/** Taps a test id, or a button whose name matches, if a finger could: after scrolling, and not covered. */
export const tap = async (target, index = 0) => {
  await waitOut(target, () => {
    const box = getBox(target, index);
    if (!box) return 'is not there';
    if (box.host.props.accessibilityState?.disabled) return 'is disabled';
    const obstacle = findObstacle(box);
    if (obstacle) scrollIntoView(box);
    const isTapEaten = (outer) => isScroller(outer) && !outer.host.props.keyboardShouldPersistTaps;
    const isForKeyboard =
      keyboard.field && box.host.type !== 'TextInput' && getAncestors(box).some(isTapEaten);
    return obstacle ?? (isForKeyboard && 'only puts the keyboard away');
  });
  const element = query(target, index);
  const host = getHost(element);
  await act(async () => {
    if (host.type !== 'TextInput') fireEvent.press(element);
    else if (!host.props.readOnly) moveFocus(host);
  });
  await settle();
};

/** What keeps the line being typed out of sight, if anything. A field that scrolls follows its caret. */
export const findCaretObstacle = () => {
  const box = layOut().byHost.get(keyboard.field);
  if (!box) return undefined;
  const { host, inner } = box;
  const { height, look } = createFieldSetter(host, getField(host).text)(inner.width);
  const isFollowed = host.props.scrollEnabled !== false;
  if (inner.height + 1 < (isFollowed ? look.leading : height))
    return 'is below the end of its field';
  const { x, y } = getFrame(box);
  const foot = y + inner.y + Math.min(height, inner.height);
  return [foot - look.leading + 1, foot - 1]
    .map((edge) => findObstacle(box, { x: x + inner.x + 1, y: edge }))
    .find(Boolean);
};

/** What keeps a finger from a test id without scrolling, if anything. */
export const findTapObstacle = (testID, index = 0) => findObstacle(getBox(testID, index));

/** Types at the end of the focused field's own text, and fails if the caret cannot be seen then. */
export const typeOn = async (text) => {
  const host = keyboard.field;
  await act(async () => {
    const field = getField(host);
    field.text += text;
    host.props.onChangeText(field.text);
  });
  await settle();
  const obstacle = findCaretObstacle();
  if (obstacle) throw new Error(`The caret in ${getName({ host })} ${obstacle}`);
};
