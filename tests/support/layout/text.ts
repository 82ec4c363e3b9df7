import { memoize, sumBy } from 'es-toolkit';
import * as ReactNative from 'react-native';

import { getFontFamily } from '@/lib/constants/fonts';

import { getStyle } from './hosts';

// Taken once: each read of React Native's index goes through Jest's resolver.
const { Dimensions, Platform } = ReactNative;

// Widths are the bundled fonts' own, without kerning, so they are near a phone's and not exact.
const SYSTEM_FONT = getFontFamily('Pretendard');
const WORDS = /\n|[^\s\-–—/]*[-–—/]+ *|[^ \n\-–—/]+ *| +/g;
// Android also breaks between any two syllables. iOS, asked for `hangul-word`, does not.
const SYLLABLES = /(?<=[가-힣])(?=[가-힣])/;

const getAdvances = memoize((family) => {
  const font = globalThis.layoutTools.openFont(family);
  return memoize((letter) => {
    const point = letter.codePointAt(0);
    if (/[\p{Default_Ignorable_Code_Point}\n]/u.test(letter)) return 0;
    if (!font.hasGlyphForCodePoint(point)) return 1.2;
    // `advanceWidth` throws for a font's last glyph if that is blank.
    const { metrics } = font.hmtx;
    const id = Math.min(font.glyphForCodePoint(point).id, metrics.length - 1);
    return metrics.get(id).advance / font.unitsPerEm;
  });
});

/** The type of a text or a field, at the system's text size. */
export const getLook = (host, outer = {}) => {
  const { allowFontScaling = true, maxFontSizeMultiplier } = host.props;
  const style = { fontSize: 14, fontFamily: SYSTEM_FONT, ...outer.style, ...getStyle(host) };
  const limit = allowFontScaling ? maxFontSizeMultiplier || Infinity : 1;
  const scale = outer.scale ?? Math.min(Dimensions.get('window').fontScale, limit);
  const size = style.fontSize * scale;
  return { style, scale, size, leading: style.lineHeight ? style.lineHeight * scale : size * 1.2 };
};

const getLetters = ({ text, look }) => {
  const getAdvance = getAdvances(look.style.fontFamily);
  const spacing = (look.style.letterSpacing ?? 0) * look.scale;
  // One for each UTF-16 unit, so that an index into the text is one into these.
  return [...text].flatMap((letter) => [
    { letter, look, width: getAdvance(letter) * look.size + spacing },
    ...(letter.length > 1 ? [{ letter: '', look, width: 0 }] : [])
  ]);
};

/** The strings of a `Text` and of those nested in it, each with its look. */
export const getRuns = (host, outer = undefined) => {
  if (host.text !== undefined) return [{ text: host.text, look: outer }];
  const look = getLook(host, outer);
  return host.children.flatMap((child) => getRuns(child, look));
};

const getText = (letters) => letters.map(({ letter }) => letter).join('');

const getInkWidth = (letters) =>
  sumBy(
    letters.slice(0, letters.findLastIndex(({ letter }) => letter !== ' ') + 1),
    (one) => one.width
  );

/** Breaks letters into lines. `broken` has the words that were too wide for any line. */
const breakLines = (letters, room) => {
  const lines = [[]];
  const broken = [];
  let [start, used, isWrapped] = [0, 0, false];
  const place = (piece) => {
    if (used > 0 && used + getInkWidth(piece) > room + 0.01) {
      lines.push([]);
      [used, isWrapped] = [0, true];
    }
    lines.at(-1).push(...piece);
    used += sumBy(piece, ({ width }) => width);
  };
  for (const word of getText(letters).match(WORDS) ?? []) {
    const isTooWide = getInkWidth(letters.slice(start, start + word.length)) > room + 0.01;
    if (isTooWide && word.trim().length > 1) broken.push(word.trim());
    const pieces = isTooWide
      ? [...word]
      : Platform.OS === 'android'
        ? word.split(SYLLABLES)
        : [word];
    for (const piece of pieces) place(letters.slice(start, (start += piece.length)));
    if (word !== '\n') continue;
    lines.push([]);
    used = 0;
  }
  return {
    lines: lines.map((line) => ({ letters: line, text: getText(line), width: getInkWidth(line) })),
    broken,
    isWrapped
  };
};

/** Text that wraps takes all of the width, on both platforms. */
const setText = ({ runs, look, numberOfLines, scale }, room) => {
  const { lines, broken, isWrapped } = breakLines(runs.flatMap(getLetters), room);
  const shown = lines.slice(0, numberOfLines || undefined);
  const toPixels = (points) => Math.ceil(points * scale) / scale;
  return {
    look,
    lines: shown,
    // A single line is cut short or shrunk, and never broken.
    broken:
      numberOfLines === 1
        ? []
        : broken.filter((word) => getText(shown.flatMap((line) => line.letters)).includes(word)),
    isCut: shown.length < lines.length,
    width: isWrapped ? room : toPixels(Math.max(...shown.map(({ width }) => width))),
    height: toPixels(shown.length * look.leading)
  };
};

const getSetter = memoize((text) => memoize((room) => setText(text, room)), {
  getCacheKey: JSON.stringify
});

/** A function that sets runs in a width. It remembers, since every layout asks again. */
export const createSetter = (runs, look, numberOfLines) =>
  getSetter({ runs, look, numberOfLines, scale: Dimensions.get('window').scale });
