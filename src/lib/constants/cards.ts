/** Every card is laid out on this many points, whatever the phone, and then scaled. */
export const CARD = { width: 540, height: 960 };
/** The saved image, in pixels. */
export const CARD_IMAGE = { width: 1080, height: 1920 };

/** The most that any template shows, so a day of 100 photos costs no more than a day of six. */
export const MAX_CARD_PHOTOS = 6;
/** More than any template has room for. */
export const MAX_CARD_CHARACTERS = 1200;

/** A story is a picture with its own colours. These are the ones that several share. */
export const CARD_COLORS = {
  white: '#FFFFFF',
  paper: '#FAF6EC',
  ink: '#1D1B19',
  faded: '#6B645A',
  red: '#C8372D',
  navy: '#22355E'
};
