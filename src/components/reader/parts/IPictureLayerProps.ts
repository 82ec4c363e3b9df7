export interface IPictureLayerProps {
  uri: string;
  testID: string;
  /** Decodes every pixel, for zooming, rather than as many as the view shows. */
  hasAllPixels?: boolean;
  onError?: () => void;
}
