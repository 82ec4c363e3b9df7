import sharp from 'sharp';

import { createRandom } from './random';

// Sky top, sky bottom, sun, far hills, near hills.
const PALETTES = [
  ['#2B4C8C', '#F6B98A', '#FFF1C9', '#8A6F94', '#23203F'],
  ['#4F9DDE', '#DDF0F7', '#FFFFFF', '#8DB8A2', '#24513B'],
  ['#D9576B', '#FFD79A', '#FFF6DC', '#C4766B', '#4A2438'],
  ['#0E1734', '#41578F', '#F3EFD8', '#33436F', '#0B1024'],
  ['#8FB8C9', '#F4EEDC', '#FFFBEA', '#D3A55F', '#7A4320'],
  ['#A9C4E4', '#F7F9FC', '#FFF8E1', '#D5DFEC', '#50688A']
] as const;
const RIDGES = 5;

/** How many different pictures there are of each size. */
const PICTURE_COUNT = 12;

const drawLandscape = (variant: number, width: number, height: number): string => {
  const random = createRandom(variant);
  const [top, bottom, sun, far, near] = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const ridges = Array.from({ length: RIDGES }, (_, ridge) => {
    let y = 46 + ridge * 10;
    const points = Array.from({ length: 41 }, (_, step) => {
      y += random.between(-22, 22) / (10 + ridge * 3);
      return `${(step * width) / 40},${(y * height) / 100}`;
    });
    const shape = `points="0,${height} ${points.join(' ')} ${width},${height}"`;
    return `<polygon ${shape} fill="${far}"/><polygon ${shape} fill="${near}" opacity="${ridge / (RIDGES - 1)}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${random.between(20, 80)}%" cy="${random.between(16, 36)}%" r="${Math.min(width, height) / 12}" fill="${sun}"/>
    ${ridges.join('')}</svg>`;
};

const drawn = new Map<string, Promise<Buffer>>();

/** A generated landscape as a JPEG. Grain gives it a real photo's weight and decoding cost. */
export const createPicture = (seed: number, width: number, height: number): Promise<Buffer> => {
  const variant = seed % PICTURE_COUNT;
  const key = `${variant} ${width} ${height}`;
  const random = createRandom(variant);
  const side = Math.min(128, width, height);
  const picture =
    drawn.get(key) ??
    sharp(Buffer.from(drawLandscape(variant, width, height)))
      .composite([
        {
          input: Buffer.from(Array.from({ length: side * side }, () => random.between(116, 140))),
          raw: { width: side, height: side, channels: 1 },
          blend: 'overlay',
          tile: true
        }
      ])
      .jpeg({ quality: 85 })
      .toBuffer();
  drawn.set(key, picture);
  return picture;
};

/** The picture of a day's Nth photo. */
export const createDayPicture = (
  date: string,
  index: number,
  width: number,
  height: number
): Promise<Buffer> => createPicture((Date.parse(date) / 86_400_000) * 5 + index, width, height);
