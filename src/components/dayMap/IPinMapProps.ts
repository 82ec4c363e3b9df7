import type { IPlacedPhoto } from '@/utils/mapUtils';
import type { ISize } from '@/utils/photoUtils';

export interface IPinMapProps {
  photos: IPlacedPhoto[];
  shown: IPlacedPhoto;
  size: ISize;
  onShow: (photo: IPlacedPhoto) => void;
}
