/** What a list of days needs, without the whole text. */
export interface IEntrySummary {
  date: string;
  ball: number;
  firstWords: string;
  coverFileUri: string | null;
}
