import { pascalCase } from 'es-toolkit';

const { yoga } = globalThis.layoutTools;

const EDGES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical'];
const LENGTHS =
  'width height minWidth minHeight maxWidth maxHeight aspectRatio flex flexGrow flexShrink flexBasis';
const KEYWORDS = {
  alignContent: yoga.Align,
  alignItems: yoga.Align,
  alignSelf: yoga.Align,
  display: yoga.Display,
  flexDirection: yoga.FlexDirection,
  flexWrap: { ...yoga.Wrap, Nowrap: yoga.Wrap.NoWrap },
  justifyContent: yoga.Justify,
  overflow: yoga.Overflow
};

const SETTERS = {
  position: (node, value) => node.setPositionType(yoga.PositionType[pascalCase(value)]),
  gap: (node, value) => node.setGap(yoga.Gutter.All, value),
  rowGap: (node, value) => node.setGap(yoga.Gutter.Row, value),
  columnGap: (node, value) => node.setGap(yoga.Gutter.Column, value)
};
for (const name of LENGTHS.split(' '))
  SETTERS[name] = (node, value) => node[`set${pascalCase(name)}`](value);
for (const [name, keywords] of Object.entries(KEYWORDS))
  SETTERS[name] = (node, value) => node[`set${pascalCase(name)}`](keywords[pascalCase(value)]);
for (const side of ['', ...EDGES]) {
  const edge = yoga.Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}

export const applyStyle = (node, style) => {
  for (const name in style) if ((style[name] ?? null) !== null) SETTERS[name]?.(node, style[name]);
};
