import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { ICON_FONT } from '@/lib/constants/fonts';
import { ICONS } from '@/lib/constants/icons';

import { createFieldSetter, getField } from './fields';
import { getFrame, getLayers, isClipping } from './frames';
import { getKeyboardTop, keyboard } from './keyboard';
import { layOut } from './layOut';

// Boxes, words, icons and photos. Vector art, gradients, shadows and rotations are left out.

const drawLetter = (letter, family, { x, middle, size, color }) => {
  const font = globalThis.layoutTools.openFont(family);
  const scale = size / font.unitsPerEm;
  const baseline = middle + ((font.ascent + font.descent) / 2) * scale;
  const path = font.glyphForCodePoint(letter.codePointAt(0)).path.toSVG();
  return `<path d="${path}" fill="${color}" transform="translate(${x} ${baseline}) scale(${scale} ${-scale})"/>`;
};

const drawLines = ({ lines, look, isCut }, inner, color = undefined) =>
  lines.flatMap(({ letters, width }, row) => {
    const spare = inner.width - width;
    let x = inner.x + ({ center: spare / 2, right: spare }[look.style.textAlign] ?? 0);
    const middle = inner.y + (row + 0.5) * look.leading;
    const cut = isCut && row === lines.length - 1 ? [{ letter: '…', look, width: 0 }] : [];
    return [...letters, ...cut].map(({ letter, look: { style, size }, width: advance }) => {
      x += advance;
      const place = { x: x - advance, middle, size, color: color ?? style.color };
      return letter.trim() && drawLetter(letter, style.fontFamily, place);
    });
  });

const drawField = ({ host, inner }) => {
  const { text } = getField(host);
  const set = createFieldSetter(host, text || (host.props.placeholder ?? ''))(inner.width);
  const spare = inner.height - set.height;
  const atCaret = keyboard.field === host ? Math.min(spare, 0) : 0;
  const y = inner.y + (host.props.multiline ? atCaret : spare / 2);
  return drawLines(set, { ...inner, y }, text ? undefined : host.props.placeholderTextColor);
};

const drawContent = (box) => {
  const { type, props } = box.host;
  const { width, height } = box.layout;
  if (box.text) return drawLines(box.text, box.inner);
  if (type === 'TextInput') return drawField(box);
  if (/Switch$/.test(type))
    return [`<rect width="${width}" height="${height}" rx="14" fill="#999"/>`];
  if (/Symbol/.test(type)) {
    const { glyph } = Object.values(ICONS).find(({ symbol }) => symbol === props.name);
    const color = props.tintColor ?? '#777';
    return [drawLetter(glyph, ICON_FONT, { x: 0, middle: height / 2, size: width, color })];
  }
  if (!props.source?.uri?.startsWith('file:')) return [];
  const data = readFileSync(fileURLToPath(props.source.uri), 'base64');
  const fit = props.contentFit === 'contain' ? 'meet' : 'slice';
  return [
    `<image href="data:image/jpeg;base64,${data}" width="${width}" height="${height}" preserveAspectRatio="xMidYMid ${fit}"/>`
  ];
};

let clips = 0;

const drawBox = (box) => {
  const {
    backgroundColor = 'none',
    borderColor = '#888',
    borderWidth = 0,
    opacity = 1
  } = box.style;
  const { x, y, width, height, scale } = getFrame(box);
  const [upper, lower] = ['Top', 'Bottom'].map((side) => {
    const radius = box.style[`border${side}LeftRadius`] ?? box.style.borderRadius ?? 0;
    return Math.min(radius * scale, width / 2, height / 2);
  });
  const arc = (radius, right, down) =>
    `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`;
  const shape = `d="M${x} ${y + upper}${arc(upper, 1, -1)}H${x + width - upper}${arc(upper, 1, 1)}
    V${y + height - lower}${arc(lower, -1, 1)}H${x + lower}${arc(lower, -1, -1)}Z"`;
  const clip = (isClipping(box) || box.host.type === 'TextInput') && ++clips;
  return `${clip ? `<clipPath id="c${clip}"><path ${shape}/></clipPath>` : ''}
    <g opacity="${opacity}" ${clip ? `clip-path="url(#c${clip})"` : ''}>
    <path ${shape} fill="${backgroundColor}" stroke="${borderColor}" stroke-width="${borderWidth}"/>
    <g transform="translate(${x} ${y}) scale(${scale})">${drawContent(box).join('')}</g>
    ${getLayers(box).map(drawBox).join('')}</g>`;
};

/** Saves a picture of the screen as Yoga has laid it out. */
export const draw = async (path) => {
  const [root] = layOut().boxes;
  const { width, height } = root.layout;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawBox(root)}
    <rect y="${getKeyboardTop()}" width="${width}" height="${keyboard.height}" fill="#8a8f98"/></svg>`;
  mkdirSync(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg), { density: 144, unlimited: true }).toFile(path);
};
