import type { TReadMode } from './diary/TReadMode';
import type { IReadingPosition } from './IReadingPosition';
import type { INoticeLedger } from './IReminder';
import type { TThemeName } from './ITheme';

export interface ISettings {
  theme: TThemeName;
  /** What the diarist chose. The phone may still refuse. */
  reminderOn: boolean;
  noticeLedger: INoticeLedger;
  disclaimerAccepted: boolean;
  lastReadMode: TReadMode;
  readingPosition: IReadingPosition | null;
}
