/** What is wrong with an archive's records: a subject, and the rest of its sentence. */
export const damage = {
  sentence: (subject: string, fault: string): string =>
    `Part of the diary is damaged. ${subject} ${fault}.`,
  advice: 'Choose the file just as Export made it, or another export.',

  named: {
    entries: (day: string): string => `The entry of ${day}`,
    photos: (time: string): string => `The photo of ${time}`,
    drafts: (day: string): string => `The draft of ${day}`,
    removed: (day: string): string => `Writing that was set aside from ${day}`,
    weeks: (day: string): string => `The week of ${day}`,
    drawResults: (day: string): string => `The result for the week of ${day}`,
    purchases: (day: string): string => `The purchase for the week of ${day}`
  },
  unnamed: {
    entries: 'An entry',
    photos: 'A photo',
    drafts: 'A draft',
    removed: 'Writing that was set aside',
    weeks: 'A week',
    drawResults: 'A result',
    purchases: 'A purchase',
    settings: 'A setting',
    files: 'The list of photo files',
    exportedAt: 'The export’s date',
    schemaVersion: 'The export’s version'
  },

  fields: {
    date: 'a date',
    time: 'a time',
    writing: 'writing',
    ball: 'a ball',
    photo: 'a photo',
    caption: 'a caption',
    place: 'a place',
    numbers: 'numbers',
    amount: 'an amount'
  },
  faults: {
    unreadable: 'cannot be read',
    unreadableField: (field: string): string => `has ${field} that cannot be read`,
    notSunday: 'does not begin on a Sunday',
    tooLong: (limit: number): string => `has over ${limit.toLocaleString('en-US')} characters`,
    blank: 'has no writing',
    repeatedNumber: 'has the same number twice',
    repeated: 'is there twice',
    repeatedPhoto: 'has the same photo twice',
    repeatedBall: (ball: number): string => `has ball ${ball} twice`,
    wrongWeek: 'is filed under the wrong week or weekday',
    covers: 'has no cover photo, or more than one',
    tooManyPhotos: (limit: number): string => `has over ${limit} photos`,
    orphanPhoto: 'belongs to no entry',
    wrongFile: 'points to another photo’s file',
    orphanOfWeek: 'belongs to no week in the diary',
    wrongLine: 'has a line that does not match its balls'
  }
};
