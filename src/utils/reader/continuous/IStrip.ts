export interface IStripRow {
  key: string;
  /** Neighbours with the same group are drawn inside one view, which has this as its test id. */
  group?: string;
}

/** What a strip holds. */
export interface IStripContent<TRow> {
  rows: TRow[];
  /** Whether nothing will ever be loaded above the first row. */
  hasStart: boolean;
  /** The reading line, from the top of the view. It is also the room above the start. */
  head: number;
  /** The room under the last row. */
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
export interface IStrip<TRow> extends IStripContent<TRow> {
  heights: Record<string, number>;
  /** Each row's top, then the last one's bottom. */
  tops: number[];
  pin: IPin;
  viewTop: number;
  viewHeight: number;
  /** Where the scroll view's content begins. */
  origin: number;
  /** Set from a move of the origin until the scroll view reports content of this height. */
  shift: { from: number; contentHeight: number } | null;
  /** Whether the first screenful has been laid out. */
  isReady: boolean;
  direction: 1 | -1;
  /** The furthest `viewTop` since the direction last changed. */
  furthest: number;
  /** `viewTop` when it last moved slowly enough for a photo to be made out. */
  focus: number;
  scrolledAt: number;
}

export interface IPlacedRow<TRow> {
  row: TRow;
  top: number;
  isShown: boolean;
  isSharp: boolean;
}

/** A row, or a group of rows. Their tops count from the section's. */
export interface ISection<TRow> {
  group?: { testID: string; top: number; height: number };
  rows: IPlacedRow<TRow>[];
}

/** All that is drawn of a strip. */
export interface IStripFrame<TRow> {
  origin: number;
  contentHeight: number;
  isReady: boolean;
  sections: ISection<TRow>[];
}

/** The row that is being read. */
export interface IReading<TRow> {
  row: TRow;
  /** Negative if the row starts under the line. */
  fraction: number;
  /** It and the rows in view after it. */
  inView: TRow[];
  direction: 1 | -1;
  /** Whether the diarist is scrolling on, away from where it opened and from the start. */
  isOnwards: boolean;
}
