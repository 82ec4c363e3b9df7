import type { TReadMode } from './diary/TReadMode';
import type { IReadingPosition } from './IReadingPosition';
import type { TThemeName } from './ITheme';

export interface ISettings {
  theme: TThemeName;
  reminderOn: boolean;
  disclaimerAccepted: boolean;
  lastReadMode: TReadMode;
  readingPosition: IReadingPosition | null;
}
