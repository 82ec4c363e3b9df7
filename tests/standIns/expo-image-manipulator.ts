import { Platform } from 'react-native';

import { NativeImage, SharedObject } from '../support/nativeImage';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

class Context extends SharedObject {
  constructor(source) {
    super();
    if (source.isAnimated && Platform.OS === 'android')
      throw new Error('The drawable cannot be converted to a bitmap');
    this.image = typeof source === 'string' ? NativeImage.read(source) : Promise.resolve(source);
  }
  queue(step) {
    this.image = this.image.then(step);
    return this;
  }
  /** Like Android, this throws unless the rectangle is whole pixels inside the image. */
  crop({ originX, originY, width, height }) {
    return this.queue((image) =>
      image.change((sharp) => sharp.extract({ left: originX, top: originY, width, height }))
    );
  }
  resize({ width, height }) {
    return this.queue((image) =>
      image.change((sharp) => sharp.resize(width, height, { fit: 'fill' }))
    );
  }
  async renderAsync() {
    return (await this.image).change((sharp) => sharp).then((image) => image.hold());
  }
}

export const ImageManipulator = { manipulate: (source) => new Context(source).hold() };

// The app's own modules/whiten, which changes the manipulator's bitmap in place.
if (Platform.OS === 'android') {
  globalThis.expo.modules.Whiten = {
    whitenAsync: async (image) => {
      image.open = (await image.change((sharp) => sharp.flatten({ background: 'white' }))).open;
    }
  };
}
