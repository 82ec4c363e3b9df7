// Writes a plain image of the size that each platform makes from the options.
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';

import { onPhoneReset, phone } from '../support/phone';

const isIos = Platform.OS === 'ios';

export const captureRef = jest.fn(async (view, { width, height, format }) => {
  if (!view) throw new Error('findNodeHandle failed to resolve view');
  if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
  // iOS draws that many points at the screen's scale. Android takes whole pixels.
  const toPixels = (length) => (isIos ? Math.round(length * PixelRatio.get()) : Math.trunc(length));
  const path = join(phone.root, 'cache', `${randomUUID()}.${format}`);
  await sharp({
    create: { width: toPixels(width), height: toPixels(height), channels: 3, background: 'white' }
  }).toFile(path);
  return isIos ? path : pathToFileURL(path).href;
});
onPhoneReset(() => captureRef.mockClear());

/** Each platform knows only the form of address that it gave out. */
export const releaseCapture = (address) =>
  rmSync(isIos ? address : fileURLToPath(address), { force: true });
