import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';
import sharp from 'sharp';

import { getReadableAssets } from './gallery';
import { onPhoneReset, phone } from './phone';

/** Native objects that the app has been handed and has not released. */
export const heldReferences = new Set();
onPhoneReset(() => heldReferences.clear());

export class SharedObject {
  hold() {
    heldReferences.add(this);
    return this;
  }
  release() {
    heldReferences.delete(this);
  }
}

/** A decoded, upright image, as expo-image and the manipulator pass them. */
export class NativeImage extends SharedObject {
  scale = 1;

  static async from(pipeline) {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const open = () => sharp(data, { raw: { width, height, channels } });
    return Object.assign(new NativeImage(), { open, width, height });
  }
  /** The first frame, as the manipulator reads an address. */
  static async read(uri, width, height) {
    const path = uri.startsWith('content:')
      ? getReadableAssets().find((asset) => asset.id === uri)?.path
      : fileURLToPath(uri);
    const pipeline = sharp(path ?? 'unreachable').autoOrient();
    const isAnimated = (await pipeline.metadata()).format === 'gif';
    const fitted = pipeline.resize(width, height, { fit: 'inside', withoutEnlargement: true });
    return Object.assign(await NativeImage.from(fitted), { isAnimated });
  }
  static async load(uri, width, height) {
    return (await NativeImage.read(uri, width, height)).hold();
  }
  change(step) {
    return NativeImage.from(step(this.open()));
  }
  async saveAsync({ format = 'jpeg' } = {}) {
    if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    const folder = join(phone.root, 'cache/ImageManipulator');
    const path = join(folder, `${randomUUID()}.${format}`);
    mkdirSync(folder, { recursive: true });
    // What each platform's JPEG encoder makes of transparency.
    const background = Platform.OS === 'ios' ? 'white' : 'black';
    await this.open().flatten({ background }).toFormat(format).toFile(path);
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height };
  }
}
