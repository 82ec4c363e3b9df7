const count = (amount: number, one: string, many: string): string =>
  `${amount.toLocaleString('en-US')} ${amount === 1 ? one : many}`;

export const archive = {
  onlyBackup:
    'Your diary is only on this device. An export is its only backup, so keep one somewhere else.',
  exportLabel: 'Export',
  exportNote: 'Every entry and photo, in one zip file',
  importLabel: 'Import',
  importNote: 'Replace this diary with an export',
  done: 'Done',

  stages: {
    opening: 'Opening the archive',
    unpacking: 'Unpacking',
    checking: 'Checking photos',
    replacing: 'Replacing the diary',
    reading: 'Reading the diary',
    copying: 'Adding photos',
    packing: 'Packing',
    stopping: 'Stopping'
  },
  keepOpen: 'Keep the app open until this is done.',

  summary: (entries: number, latest: string | null): string =>
    latest ? `${count(entries, 'entry', 'entries')}, the latest on ${latest}` : 'No entries',
  missingPhotos: (amount: number, named: string[]): string =>
    `${count(amount, 'photo has', 'photos have')} no file, and will come back as a placeholder: ` +
    `${named.join('; ')}${amount > named.length ? `; and ${amount - named.length} more` : ''}.`,
  photoOfDay: (day: string, time: string): string => `${day} at ${time}`,

  readyTitle: 'Your export is ready',
  notSavedYet: 'It is not a backup until you keep it somewhere else.',
  destinations: { share: 'Share or save…', folder: 'Save to a folder', download: 'Download' },
  delivered: {
    share: 'The app cannot tell whether it was kept. Check that it arrived where you sent it.',
    folder: 'Saved to the folder that you chose. Keep a copy off this device too.',
    download: 'The download has started. Check that it finishes.'
  },
  exportFailed: 'Export failed',
  incomplete: 'The file could not be written in full. Free some space and try again.',

  confirmTitle: 'Replace this diary?',
  inArchive: 'In the archive',
  onDevice: 'On this device',
  confirmNote:
    'Every entry, photo, draft, result and setting here will be replaced. This cannot be undone.',
  confirm: 'Replace with the archive',
  importedTitle: 'Diary imported',
  importFailed: 'Import failed, nothing changed',

  causes: {
    notZip: 'This is not a zip file. Choose the file that Export made.',
    cutShort: 'The file is cut short or damaged. Copy or download it again.',
    otherApp: 'This zip is not a Lucky Diary export.',
    severalDiaries: 'This zip holds more than one diary. Zip just one of them.',
    encrypted: 'This zip has a password. Unzip it, and zip it again without one.',
    newerVersion: 'It was made by a newer version. Update the app, then import it again.',
    unsafeName: (name: string): string => `The name “${name}” leads outside the archive.`,
    tooManyFiles: (limit: number): string =>
      `The archive is past the limit of ${count(limit, 'file', 'files')}.`,
    tooLarge: (name: string, limit: string): string => `${name} is past the limit of ${limit}.`,
    noSpace: (needed: string, free: string): string =>
      `There is not enough space: this needs ${needed}, and ${free} is free.`,
    missingPhoto: (photo: string): string => `A photo is missing from the archive: ${photo}.`,
    damagedPhoto: (photo: string): string => `A photo is damaged: ${photo}.`,
    damagedFile: 'A photo or another file in the archive is damaged.',
    brokenRecords: (detail: string): string => `The records in diary.json are broken: ${detail}.`
  },

  faults: {
    notJson: 'it is not valid JSON in UTF-8',
    field: (path: string, problem: string): string => `${path} (${problem})`,
    notSunday: 'not a Sunday',
    tooLong: (limit: number): string => `over ${count(limit, 'character', 'characters')}`,
    blank: 'blank',
    repeatedNumber: 'a number is repeated',
    repeated: (what: string, key: string): string => `${what} ${key} appears twice`,
    repeatedBall: (ball: number, weekId: string): string =>
      `ball ${ball} appears twice in the week of ${weekId}`,
    wrongWeek: (date: string): string => `the entry of ${date} names the wrong week or weekday`,
    covers: (date: string): string => `the entry of ${date} needs exactly one cover photo`,
    tooManyPhotos: (date: string, limit: number): string =>
      `the entry of ${date} has over ${limit} photos`,
    orphanPhoto: (id: string): string => `photo ${id} belongs to no entry`,
    wrongFile: (id: string): string => `photo ${id} names another photo’s file`,
    orphanOfWeek: (weekId: string): string =>
      `a result or purchase names the unknown week ${weekId}`,
    wrongLine: (weekId: string): string => `the line of week ${weekId} is not its entries’ balls`
  }
};
