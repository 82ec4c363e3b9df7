import type { IEntryWithPhotos } from '@/lib/types/diary/IEntry';

/** The part of the diary that is in memory: a week, and whole weeks of written days on each side. */
export interface IWindow {
  weekId: string;
  days: IEntryWithPhotos[];
  hasEarlier: boolean;
  hasLater: boolean;
}
