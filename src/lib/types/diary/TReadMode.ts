export type TReadMode = 'swipe' | 'scroll';
