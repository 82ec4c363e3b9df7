import sharp from 'sharp';

import { createPicture } from './pictures';

/** A generated JPEG with a camera's metadata. `taken` is as EXIF has it: 2027:01:06 14:02:00. */
export const createCapturedPicture = async (
  taken: string,
  width: number,
  height: number,
  offset?: string
): Promise<Buffer> =>
  sharp(await createPicture(0, width, height))
    .withExif({ IFD2: { DateTimeOriginal: taken, ...(offset && { OffsetTimeOriginal: offset }) } })
    .jpeg({ quality: 90 })
    .toBuffer();
