/** The smallest thing a thumb is asked to hit. */
export const TOUCH_TARGET = 44;
export const GUTTER = 16;
export const BAR_HEIGHT = 56;
/** A wider window shows the app as a column of this width. */
export const MAX_COLUMN_WIDTH = 480;
