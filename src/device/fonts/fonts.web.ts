import { Asset } from 'expo-asset';

import { FONT_FILES } from '@/lib/constants/fonts';

import type { IFonts } from './IFonts';

// Rules in a style sheet: the browser fetches a font only when it is used.
const sheet = document.head.appendChild(document.createElement('style'));
sheet.textContent = Object.entries(FONT_FILES)
  .map(([name, file]) => `@font-face{font-family:${name};src:url("${Asset.fromModule(file).uri}")}`)
  .join('');

export const fonts: IFonts = {
  load: async (needed) => {
    await Promise.all(needed.map((name) => document.fonts.load(`16px ${name}`)));
  }
};
