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
    `This device is out of space. Free ${megabytes} MB, then try again. Do not delete this app or clear its data: the diary would go too.`,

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
  },

  /** An archive's records, each by its day or week, or else by its place in the list. */
  records: {
    entries: (day: string): string => `The entry of ${day}`,
    photos: (time: string): string => `The photo of ${time}`,
    drafts: (day: string): string => `The draft of ${day}`,
    weeks: (day: string): string => `The week of ${day}`,
    drawResults: (day: string): string => `The result for the week of ${day}`,
    purchases: (day: string): string => `The purchase for the week of ${day}`
  },
  parts: {
    entries: 'The entries',
    photos: 'The photos',
    drafts: 'The drafts',
    weeks: 'The weeks',
    drawResults: 'The results',
    purchases: 'The purchases',
    settings: 'The settings',
    files: 'The list of photo files',
    exportedAt: 'The export’s date',
    schemaVersion: 'The export’s version'
  },
  nth: (part: string, place: number): string => `${part}, number ${place}`,

  fields: {
    date: 'date',
    time: 'time',
    writing: 'writing',
    ball: 'ball',
    photo: 'photo',
    caption: 'caption',
    place: 'place',
    numbers: 'numbers',
    amount: 'amount'
  },
  faults: {
    invalid: 'something is missing or not valid',
    invalidField: (field: string): string => `no valid ${field}`,
    notSunday: 'its week does not begin on a Sunday',
    tooLong: (limit: number): string => `over ${limit.toLocaleString('en-US')} characters`,
    blank: 'its writing is blank',
    repeatedNumber: 'a number is repeated',
    repeated: 'it appears twice',
    repeatedPhoto: 'a photo appears twice',
    repeatedBall: (ball: number): string => `ball ${ball} appears twice`,
    wrongWeek: 'it names the wrong week or weekday',
    covers: 'it needs exactly one cover photo',
    tooManyPhotos: (limit: number): string => `it has over ${limit} photos`,
    orphanPhoto: 'it belongs to no entry',
    wrongFile: 'it names another photo’s file',
    orphanOfWeek: 'the week is unknown',
    wrongLine: 'its line is not its entries’ balls'
  }
};
