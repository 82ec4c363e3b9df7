import type { IDiaryLock } from './IDiaryLock';

// A phone runs one copy of an app.
export const diaryLock: IDiaryLock = { acquire: () => Promise.resolve() };
