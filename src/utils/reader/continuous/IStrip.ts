import type { TRow } from './TRow';

/** What a strip holds. */
export interface IStripContent {
  rows: TRow[];
  /** Whether nothing will ever be loaded above the first row. */
  hasStart: boolean;
  /** How far below the view's top the line lies that is being read. It is also the room above the start. */
  head: number;
  /** The least room under the last row. */
  tail: number;
  /** Stands for a row's height until it has been laid out. */
  guessHeight: (row: TRow) => number;
}

/** A scroll offset that outlasts changes of layout: how much of a row has passed the line. */
export interface IPin {
  index: number;
  fraction: number;
}

/** Rows on an endless strip, whose zero is where the view's top was when it opened. */
export interface IStrip extends IStripContent {
  /** Each row's guessed height, and by key the heights that have been measured. */
  guesses: number[];
  heights: Record<string, number>;
  /** Each row's top, then the last one's bottom. */
  tops: number[];
  pin: IPin;
  viewTop: number;
  viewHeight: number;
  /** The point of the strip at which the scroll view's content begins. */
  origin: number;
  /** A move of the origin that the scroll view has yet to confirm, by reporting this height. */
  shift: { from: number; contentHeight: number } | null;
  /** Whether the first screenful has been laid out. */
  isReady: boolean;
  direction: 1 | -1;
  /** Whether the last scroll was downwards. False before any. */
  isOnwards: boolean;
  /** The furthest `viewTop` since the direction last changed. */
  furthest: number;
  /** `viewTop` when it last moved slowly enough for a photo to be made out. */
  focus: number;
  scrolledAt: number;
}

export interface IPlacedRow {
  row: TRow;
  top: number;
  isShown: boolean;
  isSharp: boolean;
}

/** A row alone, or a day's paragraphs, whose tops count from the box around all of them. */
export interface ISection {
  box?: { date: string; top: number; height: number };
  rows: IPlacedRow[];
}

/** All that is drawn of a strip. */
export interface IStripFrame {
  origin: number;
  contentHeight: number;
  isReady: boolean;
  sections: ISection[];
}

/** The row that is being read. */
export interface IReading {
  row: TRow;
  /** Negative if the row starts under the line. */
  fraction: number;
  /** Whether it is part of a day's writing, and the last of that is in view. */
  isEndInView: boolean;
  direction: 1 | -1;
  /** Whether the diarist is scrolling down, and has left the diary's start. */
  isOnwards: boolean;
}
