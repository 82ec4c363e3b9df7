import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { DateTime } from 'luxon';
import sharp from 'sharp';

const FOLDER = process.env.SAMPLE_DATA_DIR && join(process.env.SAMPLE_DATA_DIR, 'photos');
const ZONES = {
  '+12:00': 'Pacific/Auckland',
  '+09:00': 'Asia/Tokyo',
  '+03:00': 'Europe/Helsinki',
  '-04:00': 'America/New_York'
};

/** The cameras' photos under SAMPLE_DATA_DIR, with what each must give. Empty if that is unset. */
export const REAL_PHOTOS = (
  FOLDER ? JSON.parse(readFileSync(join(FOLDER, 'manifest.json'), 'utf8')) : []
).map((row) => {
  const path = join(FOLDER, row.file);
  const zone = ZONES[row.offset] ?? 'Asia/Seoul';
  const time = row.takenAtLocal
    ? DateTime.fromISO(row.takenAtLocal, { zone })
    : DateTime.fromMillis(Math.floor(statSync(path).mtimeMs), { zone });
  const [short, long] = [row.width, row.height].sort((a, b) => a - b);
  const scale = Math.min(1, Math.max(2560 / long, 1440 / short));
  const size = { width: Math.round(row.width * scale), height: Math.round(row.height * scale) };
  return { ...row, path, zone, time, size, isHeic: row.file.endsWith('.heic') };
});

const getSketch = (picture) =>
  picture.resize(16, 16, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer();

/** How far a JPEG's pixels are from the upright original's, out of 255. Turned or mirrored is over 10. */
export const getDistanceFromUpright = async (jpeg, originalPath) => {
  const [kept, upright] = await Promise.all(
    [sharp(jpeg), sharp(originalPath).autoOrient()].map(getSketch)
  );
  return (
    kept.reduce((sum, value, index) => sum + Math.abs(value - upright[index]), 0) / kept.length
  );
};
