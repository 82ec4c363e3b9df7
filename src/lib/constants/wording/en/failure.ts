export const failure = {
  kinds: {
    denied: 'The device did not give the app access. Check its permissions, then try again.',
    fileGone: 'A file that this needs is no longer there.',
    damagedDiary: 'The diary’s file on this device is damaged.',
    storage: 'The device could not read or write its storage. Try again.',
    memory: 'The device ran out of memory. Close other apps and try again.'
  },
  unknown: 'That did not work. Try again, and restart the app if it happens again.',
  needsRoom: (megabytes: number): string =>
    `The device could not write to its storage, which is probably full. Free ${megabytes} MB, then try again. Do not delete this app or clear its data: the diary would go too.`,

  damage: {
    note: 'Save its files first: someone who knows SQLite may get the writing back from them. Then restore your last export, or start again.',
    save: { current: 'Save the diary’s files', setAside: 'Save the damaged diary’s files' },
    saveFailed: 'The files were not saved',
    saved:
      'Check that the zip arrived where you sent it. It is not an export, so Import cannot read it.',
    restore: 'Restore or start again',
    question: 'Set the damaged diary aside?',
    questionNote:
      'Its files and photos stay on this device, and Settings can still save them. The app starts empty, and offers to restore an export.',
    setAside: 'Set it aside'
  }
};
