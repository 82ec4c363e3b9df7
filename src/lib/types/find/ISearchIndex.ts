/** What a day says, and what its row in Find shows. */
export interface IDayWriting {
  date: string;
  updatedAt: string;
  ball: number;
  coverFileUri: string | null;
  body: string;
  /** In the order of their photos. */
  captions: { photoId: string; fileUri: string; text: string }[];
}

export interface IIndexedDay extends IDayWriting {
  /** The body and the captions, folded, a line break apart. */
  folded: string;
  /** The same without its spaces and commas. */
  letters: string;
}

/** It lives in memory only, and is filled a batch at a time, newest days first. */
export interface ISearchIndex {
  /** Newest first. */
  days: IIndexedDay[];
  unreadDates: string[];
  /** What was being sought at the last batch. */
  sought?: string;
  /** The connection's count of changed rows when the index was last held against the diary. */
  changeCount: number;
}
