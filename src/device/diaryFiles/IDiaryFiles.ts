/** Holds one folder for each diary that was set aside. Nothing in it is ever deleted. */
export const SET_ASIDE_FOLDER = 'damaged';
export const DATABASE_FOLDER = 'SQLite';

export type TDatabaseFile = Pick<File, 'name' | 'size' | 'arrayBuffer'>;

/** The diary as files, for when SQLite cannot read it. */
export interface IDiaryFiles {
  /** The database, and SQLite's own journal if it left one. */
  getDatabaseFiles: () => Promise<TDatabaseFile[]>;
  /**
   * Moves the photos, and then the closed database, into this folder. In the other order a kill
   * would leave the photos to be swept as a new diary's leftovers.
   */
  setAside: (folder: string) => Promise<void>;
  /** Every file that was set aside, by a path that a zip can take as it takes a photo's. */
  listSetAside: () => Promise<string[]>;
}
