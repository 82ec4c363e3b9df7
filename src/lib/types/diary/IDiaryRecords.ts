import type { IDraft } from './IDraft';
import type { IDrawResult } from './IDrawResult';
import type { IEntry } from './IEntry';
import type { IEntryPhoto } from './IPhoto';
import type { IPurchase } from './IPurchase';
import type { IRemoved } from './IRemoved';

/** The records that the database and an archive both hold in the same shape. */
export interface IDiaryRecords {
  entries: IEntry[];
  photos: IEntryPhoto[];
  drafts: IDraft[];
  removed: IRemoved[];
  drawResults: IDrawResult[];
  purchases: IPurchase[];
}

export interface IDiarySummary {
  entryCount: number;
  latestDate: string | null;
}
