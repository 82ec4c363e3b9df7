import type { TReadMode } from '@/lib/types/diary/TReadMode';

import type { IReaderPage } from './IReaderPage';

/** The part of the diary that is in memory: one week, and a few written days on each side. */
export interface IReaderWindow {
  weekId: string;
  pages: IReaderPage[];
  readModes: Record<string, TReadMode>;
}
