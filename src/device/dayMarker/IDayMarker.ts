/**
 * The number of written days, and nothing else, kept where a new iPhone gets it from the old one.
 * The diary itself is left behind.
 */
export interface IDayMarker {
  get: () => number;
  set: (days: number) => void;
}
