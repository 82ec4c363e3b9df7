export const HIGHEST_BALL = 45;
export const MAIN_COUNT = 6;
export const SATURDAY = 6;
export const DAYS_IN_WEEK = 7;
/** Local time of the envelope on Saturday, and of the daily reminder. */
export const EVENING_HOUR = 21;
export const FIRST_DRAW_DATE = '2002-12-07';
/** Sales close on Saturday at 20:00 in Korea, which has no summer time. */
export const SALES_CLOSE_TIME = 'T20:00:00+09:00';

/** One colour for each ten numbers, as on the real balls. */
export const BALL_COLORS = ['#FBC400', '#69C8F2', '#FF7272', '#AAAAAA', '#B0D840'] as const;
export const BALL_DIGIT_COLOR = '#1A1A1A';
