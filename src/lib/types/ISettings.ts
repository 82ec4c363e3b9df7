import type { TReadMode } from './diary/TReadMode';
import type { INoticeLedger } from './IReminder';
import type { TThemeName } from './ITheme';
import type { IKeptPosition } from './reader/IPosition';

export interface ISettings {
  theme: TThemeName;
  /** What the diarist chose. The phone may still refuse. */
  reminderOn: boolean;
  noticeLedger: INoticeLedger;
  disclaimerAccepted: boolean;
  /** The note of the last import whose settings are in place. */
  appliedImport: string | null;
  /** How many days were not backed up when the export row was put off. */
  exportPutOffAt: number | null;
  lastReadMode: TReadMode;
  readingPosition: IKeptPosition | null;
  /** The mode that every day opens in, if the diarist chose one. */
  fixedReadMode: TReadMode | null;
  /** Multiplies the size of writing and captions in the reader. */
  readerTextScale: number;
  isReaderDark: boolean;
}
