import { Dimensions, Platform } from 'react-native';

import { createSetter, getLook } from './text';

// A native field, as React Native's sources describe it (BaseTextInputShadowNode.h):
// - It holds its own text, and the text prop is written over that only when the prop, its style or
//   the system's text size changes. No change event tells of it. An empty prop has no style.
// - On iOS a field whose prop has always been empty is measured by its placeholder.
const fields = new WeakMap();

export const getField = (host) => {
  const text = host.props.value ?? host.props.defaultValue ?? '';
  const { fontFamily, fontSize, lineHeight, color } = getLook(host).style;
  const { fontScale } = Dimensions.get('window');
  const given = text && JSON.stringify([fontFamily, fontSize, lineHeight, color, fontScale]) + text;
  const field = fields.get(host) ?? { given: '', text: '', wasGiven: false };
  // React Native's own JavaScript puts a controlled text back after every key.
  if (given !== field.given || host.props.value !== undefined)
    Object.assign(field, { given, text, wasGiven: true });
  fields.set(host, field);
  return field;
};

export const createFieldSetter = (host, text) => {
  const look = getLook(host);
  return createSetter([{ text, look }], look, host.props.multiline ? undefined : 1);
};

export const createFieldMeasure = (host) => {
  const { text, wasGiven } = getField(host);
  const measured = Platform.OS === 'ios' && !wasGiven ? '' : text;
  return createFieldSetter(host, measured || (host.props.placeholder ?? ' '));
};
