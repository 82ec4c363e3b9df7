import type { z } from 'zod';

import type { photoSchema } from '@/lib/photoSchema';

export type IPhoto = z.infer<typeof photoSchema>;

export type ICropRect = IPhoto['cropRect'];

export interface IEntryPhoto extends IPhoto {
  entryId: string;
}
