import { DAYS_KEPT } from '../../removal';

export const deletion = {
  title: (day: string): string => `Delete ${day}?`,
  loses: (photos: number, ball: number): string =>
    `Its writing, its ${photos === 1 ? 'photo' : `${photos} photos`} and ball ${ball} will go. Without this day, its week has no line.`,
  canRefill: 'The day can still be written again, and would get a new ball.',
  cannotRefill: 'The day is locked, so it cannot be written again.',
  stays: `For ${DAYS_KEPT} days you can bring it back from Recently removed, in Settings.`,
  editInstead: 'To change the entry and keep its ball, use Edit.',
  confirm: 'Delete',
  keep: 'Keep it',

  deleted: (day: string): string => `Deleted ${day}`,
  undo: 'Undo',
  undoLabel: (day: string): string => `Undo deleting ${day}`,
  restored: {
    entry: (day: string): string => `${day} is back.`,
    otherwise: (day: string): string =>
      `Its place or its ball has been taken, so what you deleted was added to the draft of ${day}.`
  }
};
