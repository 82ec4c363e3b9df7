import type { ISize } from '@/utils/photoUtils';
import { getPixelRect, getReducedSize } from '@/utils/pictureSizeUtils';

import type { IJpegRecipe } from './recipes';

/** A JPEG of whatever `draw` puts on a canvas. */
export const paintJpeg = (
  { width, height }: ISize,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void
): Promise<Blob> => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas');
  draw(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
};

export const createJpegBlob = async (
  picture: Blob,
  { rect, size, quality }: IJpegRecipe
): Promise<ISize & { blob: Blob }> => {
  const decoded = await createImageBitmap(picture);
  try {
    const area = getPixelRect(rect, decoded);
    const { width, height } = getReducedSize(area, size);
    const blob = await paintJpeg({ width, height }, quality, (context) => {
      // JPEG would turn what is transparent black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'medium';
      const { originX, originY } = area;
      context.drawImage(decoded, originX, originY, area.width, area.height, 0, 0, width, height);
    });
    return { blob, width, height };
  } finally {
    decoded.close();
  }
};
