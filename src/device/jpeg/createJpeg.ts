import { once } from 'es-toolkit/function';
import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import type { ISize } from '@/utils/photoUtils';
import { getDecodeEdge, getPixelRect, getReducedSize, isLongShape } from '@/utils/pictureSizeUtils';

import type { IJpegRecipe } from './recipes';

interface IReference {
  release: () => void;
}

/** modules/whiten, which only Android has. iOS's own encoder puts white behind a picture. */
interface IWhiten {
  whitenAsync: (image: IReference) => Promise<void>;
}

/** Decodes no larger than `edge`, and leaves a copy on disk. The caller releases the image. */
export const decodePicture = (uri: string, edge: number): Promise<ImageRef> =>
  Image.loadAsync(uri, { maxWidth: edge, maxHeight: edge });

/** Deletes the JPEGs that a kill stranded. Only once, before this run has any of its own. */
export const sweepEarlierJpegs = once((): void => {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  if (folder.exists) folder.delete();
});

/** Writes a temporary file in the cache. Give the picture's `shape` if only a part is wanted. */
export const createJpeg = async (
  uri: string,
  { rect, size, quality }: IJpegRecipe,
  shape?: ISize
): Promise<ImageResult> => {
  sweepEarlierJpegs();
  const held: IReference[] = [];
  const hold = <TReference extends IReference>(reference: TReference): TReference => {
    held.push(reference);
    return reference;
  };
  // The manipulator alone would decode the photo at full size.
  const decode = async (known?: ISize): Promise<ImageRef> => {
    const edge = known ? getDecodeEdge(known, rect, size) : size.longEdge;
    const image = hold(await decodePicture(uri, edge));
    return !known && isLongShape(image, size) ? decode(image) : image;
  };
  try {
    const decoded = await decode(shape);
    // It refuses a decoded animation, but takes the first frame from an address.
    const context = hold(ImageManipulator.manipulate(decoded.isAnimated ? uri : decoded));
    // Only a rendered image gives its size in pixels; the decoded one gives points.
    const area = getPixelRect(rect, hold(await context.renderAsync()));
    const image = hold(await context.crop(area).resize(getReducedSize(area, size)).renderAsync());
    await requireOptionalNativeModule<IWhiten>('Whiten')?.whitenAsync(image);
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    held.forEach((reference) => reference.release());
  }
};
