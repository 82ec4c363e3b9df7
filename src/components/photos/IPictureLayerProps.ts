export interface IPictureLayerProps {
  uri: string;
  fit: 'contain' | 'cover';
  testID?: string;
  /** Decodes every pixel, for zooming, rather than as many as the view shows. */
  hasAllPixels?: boolean;
  onDisplay?: () => void;
  onError?: () => void;
}
