export interface IDiaryLock {
  /** Makes this the only running copy of the app, or fails with a message saying why not. */
  acquire: () => Promise<void>;
}
