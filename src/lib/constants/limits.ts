export const MAX_BODY_LENGTH = 50_000;
export const MAX_CAPTION_LENGTH = 2_000;
export const MAX_PHOTOS = 100;
/** Long edges, in pixels. */
export const MAX_PHOTO_EDGE = 2560;
export const THUMBNAIL_EDGE = 400;
export const THUMBNAIL_QUALITY = 0.75;
