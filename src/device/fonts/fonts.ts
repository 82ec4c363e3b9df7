import { loadAsync } from 'expo-font';

import { FONT_FILES } from '@/lib/constants/fonts';

import type { IFonts } from './IFonts';

// All at once: a phone does not lay text out again when a font arrives later.
export const fonts: IFonts = { load: () => loadAsync(FONT_FILES) };
