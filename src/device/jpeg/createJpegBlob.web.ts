import { getPixelRect } from '@/utils/cropUtils';
import { getReducedSize, type ISize } from '@/utils/photoUtils';

import type { IJpegRecipe } from './IJpegRecipe';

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
  { rect, edge, quality }: IJpegRecipe
): Promise<ISize & { blob: Blob }> => {
  const decoded = await createImageBitmap(picture);
  try {
    const area = getPixelRect(rect, decoded);
    const { width, height } = getReducedSize(area, edge);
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
