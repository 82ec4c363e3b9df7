import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { TThemeName } from '@/lib/types/ITheme';

export interface ISamplePhoto {
  width?: number;
  height?: number;
  caption?: string;
  lat?: number;
  lng?: number;
  /** A JPEG of that size, in place of a generated picture. */
  jpeg?: Buffer;
  /** Leaves its file out of the archive. */
  isMissing?: boolean;
}

/** Photo N of a day gets the id `<date>-<N>`, counted from 0. The first is the cover. */
export interface ISampleDay {
  date: string;
  body?: string;
  ball?: number;
  readMode?: TReadMode;
  photos?: ISamplePhoto[];
}

/** A diary in outline. What is left out is filled in when the archive is written. */
export interface ISampleDiary {
  days: ISampleDay[];
  draws?: { weekId: string; winning: number[]; winningBonus: number }[];
  purchases?: { weekId: string; tickets: number; spent: number; won: number }[];
  theme?: TThemeName;
}
