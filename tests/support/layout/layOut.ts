import { Dimensions, Platform, StyleSheet } from 'react-native';

import { createFieldMeasure, getField } from './fields';
import { getAnimatedStyle, getRootHosts, getStyle } from './hosts';
import { createSetter, getLook, getRuns } from './text';
import { applyStyle } from './yogaStyle';

const { yoga } = globalThis.layoutTools;

const SWITCH = Platform.OS === 'ios' ? { width: 51, height: 31 } : { width: 47, height: 27 };

export const isScroller = ({ host }) => host.type === 'RCTScrollView';

/** Adds the styles that React Native's real components have and its mocks drop. */
const getFullStyle = (host, parent) => {
  const style = getStyle(host);
  const { horizontal, contentContainerStyle } = parent.host.props;
  if (host.isHidden) return { display: 'none' };
  if (isScroller(parent))
    return {
      ...(horizontal && { flexDirection: 'row' }),
      ...StyleSheet.flatten(contentContainerStyle)
    };
  if (isScroller({ host })) {
    const flexDirection = host.props.horizontal ? 'row' : 'column';
    return { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll', ...style };
  }
  return /Switch$/.test(host.type) ? { ...SWITCH, ...style } : style;
};

const MEASURES = {
  Text: (host) => createSetter(getRuns(host), getLook(host), host.props.numberOfLines),
  TextInput: createFieldMeasure
};

/** A box for each native view, parents first. A modal is a window of its own, over the app's. */
const createBoxes = () => {
  const { width, height } = Dimensions.get('window');
  const root = { host: { props: {} }, style: { width, height }, children: [] };
  const [boxes, windows] = [[root], []];
  const add = (host, parent) => {
    if (host.type === 'Modal' && parent !== root) return void windows.push(host);
    const style = host.type === 'Modal' ? StyleSheet.absoluteFill : getFullStyle(host, parent);
    if (style.display === 'none') return;
    const box = { host, parent, style, measure: MEASURES[host.type]?.(host), children: [] };
    boxes.push(box);
    parent.children.push(box);
    if (!box.measure) host.children.forEach((child) => add(child, box));
  };
  getRootHosts().forEach((host) => add(host, root));
  for (const host of windows) add(host, root);
  return boxes;
};

const calculate = (boxes) => {
  const config = yoga.default.Config.create();
  config.setErrata(yoga.Errata.All);
  config.setPointScaleFactor(Dimensions.get('window').scale);
  const nodes = new Map();
  for (const box of boxes) {
    const node = yoga.default.Node.create(config);
    applyStyle(node, box.style);
    if (box.measure)
      node.setMeasureFunc((room) => box.measure(Number.isNaN(room) ? Infinity : room));
    const parent = nodes.get(box.parent);
    parent?.insertChild(node, parent.getChildCount());
    nodes.set(box, node);
  }
  nodes.get(boxes[0]).calculateLayout();
  for (const [box, node] of nodes) {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    box.layout = { x, y, width, height };
    if (!box.measure) continue;
    const [left, top, right, bottom] = [0, 1, 2, 3].map(
      (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge)
    );
    box.inner = { x: left, y: top, width: width - left - right, height: height - top - bottom };
    if (box.host.type === 'Text') box.text = box.measure(box.inner.width);
  }
  nodes.get(boxes[0]).freeRecursive();
  config.free();
};

/** All that a layout depends on. This runs at every step, so it builds one list. */
const addInputs = (inputs, host) => {
  inputs.push(host.text ?? host.props, host.isHidden);
  if (host.type === 'TextInput') inputs.push(getField(host).text);
  if (host.props?.jestAnimatedStyle) inputs.push(JSON.stringify(getAnimatedStyle(host)));
  return host.children?.reduce(addInputs, inputs) ?? inputs;
};

let last = { inputs: [] };

/** Lays out what React has committed. While nothing has changed, the result is the same object. */
export const layOut = () => {
  const inputs = getRootHosts().reduce(addInputs, [Dimensions.get('window')]);
  const isSame =
    inputs.length === last.inputs.length && inputs.every((one, at) => one === last.inputs[at]);
  if (isSame) return last;
  const boxes = createBoxes();
  calculate(boxes);
  last = { inputs, boxes, byHost: new Map(boxes.map((box) => [box.host, box])) };
  return last;
};
