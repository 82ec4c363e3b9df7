export interface IPictureLayerProps {
  uri: string;
  fit: 'contain' | 'cover';
  testID?: string;
  /** Decodes every pixel, for zooming, rather than as many as the view shows. */
  hasAllPixels?: boolean;
  /** Decodes it at once, even while it is out of sight. A phone always does. */
  isUrgent?: boolean;
  onError?: () => void;
}
