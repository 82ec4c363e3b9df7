/** A CSS length that follows the browser's text size. React Native's types know only numbers. */
export const getTextLength = (points: number, maxScale: number): number =>
  maxScale === 1 ? points : (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number);
