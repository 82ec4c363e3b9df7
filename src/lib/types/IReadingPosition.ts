/** A place in the diary that means the same in both reading modes and at any size. */
export interface IReadingPosition {
  date: string;
  /** The entry's photos in time order, then the paragraphs of its writing. */
  block: number;
  /** How much of the block has passed the top of the view. Negative if it starts lower down. */
  fraction: number;
}
