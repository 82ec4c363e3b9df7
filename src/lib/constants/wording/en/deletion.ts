export const deletion = {
  title: (day: string): string => `Delete ${day}?`,
  loses: (photos: number, ball: number): string =>
    `Its writing, its ${photos === 1 ? 'photo' : `${photos} photos`} and ball ${ball} will go. Without this day, its week has no line.`,
  canRefill: 'The day can still be written again, and would get a new ball.',
  cannotRefill: 'The day is locked, so it cannot be written again.',
  undoNote: 'You can undo this for a few seconds. After that it is gone for good.',
  editInstead: 'To change the entry and keep its ball, use Edit.',
  confirm: 'Delete',
  keep: 'Keep it',

  deleted: (day: string): string => `Deleted ${day}`,
  undo: 'Undo',
  undoLabel: (day: string): string => `Undo deleting ${day}`,
  dismissLabel: (day: string): string => `Close, and delete ${day} for good`,
  restored: {
    entry: (day: string): string => `${day} is back.`,
    otherWriting: (day: string): string =>
      `${day} has been written again, so what you deleted is back as its draft.`,
    ballTaken: (day: string): string =>
      `Another day now has its ball, so ${day} is back as a draft.`
  }
};
