/** A month with an entry, by its first written day. */
export interface IWrittenMonth {
  date: string;
  dayCount: number;
  coverFileUri: string | null;
}
