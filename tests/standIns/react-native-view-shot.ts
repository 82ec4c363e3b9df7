// Writes a plain image of the size that each platform makes from the options.
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';

import { onPhoneReset, phone } from '../support/phone';

const isIos = Platform.OS === 'ios';

export const captureRef = jest.fn(async (view, { width, height, format }) => {
  if (!view) throw new Error('findNodeHandle failed to resolve view');
  if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
  // iOS draws that many points at the screen's scale. Android takes whole pixels.
  const toPixels = (length) => (isIos ? Math.round(length * PixelRatio.get()) : Math.trunc(length));
  // Outside the app's cache: iOS's temporary folder, or Android's external cache.
  mkdirSync(join(phone.root, 'captures'), { recursive: true });
  const path = join(phone.root, 'captures', `${randomUUID()}.${format}`);
  await sharp({
    create: { width: toPixels(width), height: toPixels(height), channels: 3, background: 'white' }
  }).toFile(path);
  return isIos ? path : pathToFileURL(path).href;
});
onPhoneReset(() => captureRef.mockClear());
