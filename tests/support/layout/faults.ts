import { getAncestors, getAxis, getFrame, isUnseen } from './frames';
import { getWords } from './hosts';
import { isScroller, layOut } from './layOut';

const AXES = [
  ['x', 'width'],
  ['y', 'height']
];

export const getName = ({ host }) =>
  `"${host.props.testID ?? host.props.accessibilityLabel ?? host.props['aria-label'] ?? (getWords(host).slice(0, 40) || host.type)}"`;

const isControl = ({ host }) => !!host.props.onClick || /TextInput|Switch/.test(host.type);

const isSetAside = ({ host: { props } }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

const isWithin = (box, outer, [place, length]) => {
  const [inner, room] = [getFrame(box), getFrame(outer)];
  return (
    inner[place] > room[place] - 1 && inner[place] + inner[length] < room[place] + room[length] + 1
  );
};

/** Along a scroller's axis a control has only to be in its content, and the scroller on the screen. */
const isOnScreen = (box, axis) => {
  const ancestors = getAncestors(box);
  const scroller = ancestors.find((outer) => isScroller(outer) && getAxis(outer)[0] === axis[0]);
  return scroller
    ? isWithin(box, scroller.children[0], axis) && isOnScreen(scroller, axis)
    : isWithin(box, ancestors.at(-1), axis);
};

const getFaults = (box) => {
  const chain = [box, ...getAncestors(box)];
  if (chain.some(isUnseen)) return [];
  const isLive = isControl(box) && !chain.some(isSetAside);
  const hasWords = !!box.text && getWords(box.host).trim() !== '';
  return [
    (isLive || hasWords) && Math.min(box.layout.width, box.layout.height) < 1 && 'has no size',
    isLive && !AXES.every((axis) => isWithin(box, box.parent, axis)) && 'is outside its parent',
    isLive && !AXES.every((axis) => isOnScreen(box, axis)) && 'is outside the screen',
    ...(box.text?.broken ?? []).map((word) => `breaks the word ${word}`)
  ]
    .filter(Boolean)
    .map((fault) => `${getName(box)} ${fault}`);
};

/** What is wrong with the screen as it stands. General rules about overlap give only false alarms. */
export const findFaults = () =>
  layOut()
    .boxes.filter((box) => box.text || isControl(box))
    .flatMap(getFaults);
