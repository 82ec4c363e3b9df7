export interface IHaptics {
  /** A ball landing. */
  tap: () => void;
  /** A scrubber passing a mark. */
  tick: () => void;
}
