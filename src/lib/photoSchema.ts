import { z } from 'zod';

// A crop's arithmetic can end a hair outside the picture.
const fraction = z.number().min(-0.01).max(1.01);

/**
 * A photo, as an entry, a draft and an archive hold it. Its type and its columns follow from this.
 * Launch must not load it, since zod is slow to start.
 */
export const photoSchema = z.object({
  id: z.string(),
  /** Relative to the document directory, whose own path can change. */
  fileUri: z.string(),
  /** With the device's offset, so that the time shown stays put after travel. */
  takenAt: z.iso.datetime({ offset: true }),
  caption: z.string(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  isCover: z.boolean(),
  /** Fractions of the upright original. */
  cropRect: z.object({ x: fraction, y: fraction, w: fraction, h: fraction }),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The original's file name, which tells apart photos that were taken in the same second. */
  sourceName: z.string().max(1024).optional()
});
