import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { openSync } from 'fontkit';

import { ICONS } from '../../src/lib/constants/icons';
import { THEMES } from '../../src/lib/constants/themes';
import { readJson, readText, ROOT } from './tools';

const FONTS = readJson(ROOT, 'assets/fonts.json');
const KOREAN = join(ROOT, 'src/lib/constants/wording/ko');
const EVERY_SYLLABLE = Array.from({ length: 11_172 }, (_, index) =>
  String.fromCharCode(0xac00 + index)
);

const open = (name) => openSync(join(ROOT, 'node_modules', FONTS[name].file));

const getMissing = (name, characters) => {
  const font = open(name);
  return [...new Set(characters)].filter((one) => !font.hasGlyphForCodePoint(one.codePointAt(0)));
};

test('iOS asks for each font by its true PostScript name', () => {
  for (const name of Object.keys(FONTS))
    assert.equal(FONTS[name].postScriptName, open(name).postscriptName);
});

test("every font that may set the diarist's words has every Hangul syllable", () => {
  const { DoHyeon, MaterialSymbols, ...fonts } = FONTS;
  for (const name of Object.keys(fonts)) assert.deepEqual(getMissing(name, EVERY_SYLLABLE), []);
  for (const { fonts: roles } of Object.values(THEMES)) {
    const { display, ...others } = roles;
    assert.ok(!Object.values(others).includes('DoHyeon'));
  }
});

test("Do Hyeon has every syllable of the app's own wording, and of its dates", () => {
  const wording = readdirSync(KOREAN).map((file) => readText(KOREAN, file));
  const syllables = `${wording}년월화수목금토일요`.match(/[가-힣]/g);

  assert.deepEqual(getMissing('DoHyeon', syllables), []);
});

test('the icon font has every icon', () => {
  const glyphs = Object.values(ICONS).map(({ glyph }) => glyph);

  assert.deepEqual(getMissing('MaterialSymbols', glyphs), []);
});
