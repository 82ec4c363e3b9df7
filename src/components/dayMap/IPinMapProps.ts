import type { IPin, IPlacedPhoto, IRegion } from '@/utils/mapUtils';
import type { ISize } from '@/utils/photoUtils';

export interface IPinMapProps {
  region: IRegion;
  pins: IPin[];
  shown: IPlacedPhoto;
  size: ISize;
  onPressPin: (pin: IPin) => void;
}
