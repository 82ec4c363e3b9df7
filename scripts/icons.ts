// Renders the drawings in assets/icons/ as the PNGs that the builds take, and kraft paper's grain.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { THEME_NAMES, THEMES } from '../src/lib/constants/themes';

const RENDERED = 'assets/icons/rendered';
// An Android launcher shows only the middle two thirds.
const ADAPTIVE_VIEW = 'viewBox="-256 -256 1536 1536"';

const readDrawing = (name: string): string => readFileSync(`assets/icons/${name}.svg`, 'utf8');

const render = (drawing: string, size: number): Sharp =>
  sharp(Buffer.from(drawing)).resize(size, size);

const save = async (image: Sharp, path: string): Promise<void> => {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
};

/** Short level fibres, as light as they are dark, so that the whole keeps the ground's colour. */
const GRAIN = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="860">
  <filter id="grain" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".3 .75" numOctaves="3" seed="645" />
    <feColorMatrix values="1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 0 1" />
    <feComposite in2="SourceGraphic" operator="arithmetic" k2=".07" k3="1" k4="-.035" />
  </filter>
  <rect width="400" height="860" fill="${THEMES.retail.colors.ground}" filter="url(#grain)" />
</svg>`;

const renderAll = async (): Promise<void> => {
  for (const theme of THEME_NAMES) {
    const drawing = readDrawing(theme);
    const adaptive = drawing.replace(/viewBox="[^"]*"/, ADAPTIVE_VIEW);
    // The App Store refuses an icon with an alpha channel.
    await save(render(drawing, 1024).removeAlpha(), `${RENDERED}/${theme}.png`);
    await save(render(adaptive, 432), `${RENDERED}/${theme}-adaptive.png`);
    await save(render(drawing, 96), `public/icons/${theme}.png`);
  }
  await save(render(readDrawing('splash'), 512), `${RENDERED}/splash.png`);
  await save(render(readDrawing('notification'), 96), `${RENDERED}/notification.png`);
  await sharp(Buffer.from(GRAIN))
    .removeAlpha()
    .png({ colours: 16, dither: 0 })
    .toFile('assets/grain.png');
};

void renderAll();
