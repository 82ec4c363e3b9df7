import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import { getPixelRect } from '@/utils/cropUtils';
import { getReducedSize } from '@/utils/photoUtils';

import { decodePicture } from './decodePicture';
import type { IJpegRecipe } from './IJpegRecipe';

interface IReference {
  release: () => void;
}

/** Writes a temporary file in the cache. The picture is decoded no larger than `decodeEdge`. */
export const createJpeg = async (
  uri: string,
  { rect, edge, quality }: IJpegRecipe,
  decodeEdge: number = edge
): Promise<ImageResult> => {
  const held: IReference[] = [];
  const hold = <TReference extends IReference>(reference: TReference): TReference => {
    held.push(reference);
    return reference;
  };
  try {
    // The manipulator alone would decode the photo at full size.
    const decoded = hold(await decodePicture(uri, decodeEdge));
    const context = hold(ImageManipulator.manipulate(decoded));
    // Only a rendered image gives its size in pixels; the decoded one gives points.
    const area = getPixelRect(rect, hold(await context.renderAsync()));
    const image = hold(await context.crop(area).resize(getReducedSize(area, edge)).renderAsync());
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    held.forEach((reference) => reference.release());
  }
};
