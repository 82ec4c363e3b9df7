import type { ICropRect } from '@/lib/types/diary/IPhoto';
import type { ISize } from '@/utils/photoUtils';

export interface IPhotoCropper {
  /** The proportions of the upright picture. Fails if it cannot be decoded. */
  getShape: (uri: string) => Promise<ISize>;
  /** A temporary upright JPEG of that part, at the size that the diary keeps. */
  crop: (uri: string, shape: ISize, rect: ICropRect) => Promise<ISize & { uri: string }>;
}
