import { BAR_HEIGHT } from './layout';

/** The header and the progress bar of swipe mode. */
export const SWIPE_HEADER_HEIGHT = BAR_HEIGHT + 24;
export const TEXT_MARGIN = 24;
/** A drag from this near the left edge is the system's back gesture. */
export const BACK_EDGE = 20;
export const CHROME_FADE_MS = 180;
/** The longest line of writing, in points, that is still comfortable to follow. */
export const MAX_MEASURE = 560;
