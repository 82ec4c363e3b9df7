import { BAR_HEIGHT, TOUCH_TARGET } from './layout';
import { THEMES } from './themes';

/** The progress bar begins where the header's buttons end. */
export const PROGRESS_TOP = (BAR_HEIGHT + TOUCH_TARGET) / 2;
export const TEXT_MARGIN = 24;
/** Around swipe mode's paper. */
export const SHEET_MARGIN = 10;
/** A drag from this near the left edge is the system's back gesture. */
export const BACK_EDGE = 20;
/** A tap on this much of the width, at either side, turns the page. */
export const EDGE_SHARE = 0.2;
export const CHROME_FADE_MS = 180;
/** The longest line of writing, in points, that is still comfortable to follow. */
export const MAX_MEASURE = 560;
/** These rotate with the phone. Every other screen stays upright. */
export const ROTATING_SCREENS = ['Reader', 'Photo'];
export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.45, 1.6];

/** What photos are shown on, in every theme. */
export const SWIPE_COLORS = {
  ...THEMES.night.colors,
  ground: '#14110E',
  surface: '#26221E',
  ink: '#F5EFE3',
  soft: '#CFC7B9',
  accent: '#F5EFE3',
  onAccent: '#14110E',
  line: '#4A443D'
};
/** Under controls that lie over a photo. Soft text keeps a contrast of 4.5 even over white. */
export const SWIPE_VEIL = `${SWIPE_COLORS.ground}CC`;
