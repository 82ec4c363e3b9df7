import type { ISize } from '@/utils/photoUtils';

/** The upright size, from the picture's header alone. Fails if the browser cannot draw it. */
export const measurePicture = (uri: string): Promise<ISize> =>
  new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new Error('The picture cannot be decoded'));
    image.src = uri;
  });
