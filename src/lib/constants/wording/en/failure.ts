export const failure = {
  kinds: {
    denied: 'The device did not give the app access. Check its permissions, then try again.',
    fileGone: 'A file that this needs is no longer there.',
    damagedDiary: 'The diary’s file on this device is damaged.',
    storage: 'The device could not read or write its storage. Try again.',
    memory: 'The device ran out of memory. Close other apps and try again.'
  },
  unknown: 'That did not work. Try again, and restart the app if it happens again.',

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
