import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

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
  static async load(uri, width, height) {
    const path = uri.startsWith('content:')
      ? getReadableAssets().find((asset) => asset.id === uri)?.path
      : fileURLToPath(uri);
    const pipeline = sharp(path ?? 'unreachable').autoOrient();
    return (
      await NativeImage.from(
        pipeline.resize(width, height, { fit: 'inside', withoutEnlargement: true })
      )
    ).hold();
  }
  change(step) {
    return NativeImage.from(step(this.open()));
  }
  async saveAsync({ format = 'jpeg' } = {}) {
    if (phone.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    const path = join(phone.root, 'cache', `${randomUUID()}.${format}`);
    await this.open().toFormat(format).toFile(path);
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height };
  }
}
