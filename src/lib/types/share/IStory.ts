import type { IPhoto } from '@/lib/types/diary/IPhoto';

/** What a card may know of a photo. Its place is left out, so no card can show it. */
export type TCardPhoto = Pick<IPhoto, 'fileUri' | 'takenAt' | 'caption' | 'width' | 'height'>;

/** One day, as the cards tell it. */
export interface IStory {
  date: string;
  ball: number;
  /** The start of the writing, as one paragraph. */
  text: string;
  /** Its first sentence. */
  headline: string;
  /** What follows that sentence, which may be nothing. */
  rest: string;
  /** The cover, then others from across the day. Empty if every file is missing. */
  photos: TCardPhoto[];
}
