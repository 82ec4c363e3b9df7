/** A phone applies its own text size to every `Text`, so points pass through. */
export const getTextLength = (points: number, _maxScale: number): number => points;
