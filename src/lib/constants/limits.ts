export const MAX_BODY_LENGTH = 50_000;
export const MAX_CAPTION_LENGTH = 2_000;
export const MAX_PHOTOS = 100;

/** How large a picture is kept, in pixels. */
export interface ISizeRule {
  /** It is reduced to this, */
  longEdge: number;
  /** but never so far that its short edge falls under this, */
  shortEdge: number;
  /** unless it would then pass one of these. */
  maxEdge: number;
  maxPixels: number;
}

/** A phone's textures end at 16,384 pixels, and Android draws no bitmap of more than 100 MB. */
export const PHOTO_SIZE: ISizeRule = {
  longEdge: 2560,
  shortEdge: 1440,
  maxEdge: 16_000,
  maxPixels: 20_000_000
};

/** The same rule, to scale. */
export const THUMBNAIL_SIZE: ISizeRule = {
  longEdge: 400,
  shortEdge: 225,
  maxEdge: 2500,
  maxPixels: 500_000
};

/** A phone decodes no more than this for a crop: about 100 MB. */
export const MAX_DECODED_PIXELS = 25_000_000;
