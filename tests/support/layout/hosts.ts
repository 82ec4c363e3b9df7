import { screen } from '@testing-library/react-native';
import { isPlainObject, mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

// The test renderer's own tree of native views: `{ type, props, children }`, or `{ text }`.
// Its elements would serve too, but take a hundred times as long to walk.

/** The native view of a queried element, or of a ref. */
export const getHost = (elementOrRef) => {
  let fiber = elementOrRef._fiber ?? elementOrRef._reactInternals;
  while (typeof fiber.type !== 'string') fiber = fiber.child;
  return fiber.stateNode;
};

export const getRootHosts = () => screen.UNSAFE_root._fiber.return.stateNode.containerInfo.children;

const { flatten } = StyleSheet;
const flatStyles = new WeakMap();

// Under Jest, Reanimated hands over an animation in place of its value.
const getValue = (value) => {
  if (Array.isArray(value))
    return value.map((part) => (isPlainObject(part) ? mapValues(part, getValue) : part));
  return value?.onFrame ? value.current : value;
};

export const getAnimatedStyle = ({ props: { jestAnimatedStyle } }) =>
  jestAnimatedStyle && mapValues(jestAnimatedStyle.value, getValue);

export const getStyle = (host) => {
  const { props } = host;
  if (!flatStyles.has(props))
    flatStyles.set(props, mapValues(flatten(props.style) ?? {}, getValue));
  return { ...flatStyles.get(props), ...getAnimatedStyle(host) };
};

export const getWords = (host) => host.text ?? host.children.map(getWords).join('');
