const count = (amount: number, one: string, many: string): string =>
  `${amount.toLocaleString('en-US')} ${amount === 1 ? one : many}`;

const ZIP_AGAIN = 'Choose the file that Export made, or';

export const archive = {
  onlyBackup:
    'Your diary is only on this device. An export is its only backup, so keep one somewhere else. Export before changing phones.',
  exportLabel: 'Export',
  exportNote: 'Every entry and photo, in one zip file',
  importLabel: 'Import',
  importNote: 'Bring back a diary from an export',
  restoreLabel: 'Restore from an export',
  done: 'Done',

  neverExported: 'No export has been kept yet',
  lastExport: (day: string): string => `Last export: ${day}`,
  lastDownload: (day: string): string => `Last export: download started on ${day}`,
  daysSince: (days: number): string =>
    days === 0
      ? 'No day written or edited since'
      : `${count(days, 'day', 'days')} written or edited since`,
  daysAtRisk: (days: number): string => `${count(days, 'day is', 'days are')} not backed up`,
  exportNow: 'Export now',
  later: 'Later',

  activities: {
    opening: 'Opening the export',
    unpacking: 'Unpacking',
    checking: 'Checking photos',
    replacing: 'Importing the diary',
    reading: 'Reading the diary',
    copying: 'Adding photos',
    packing: 'Packing',
    stopping: 'Stopping'
  },
  keepOpen: 'Keep the app open until this is done.',

  summary: (entries: number, latest: string | null): string =>
    latest ? `${count(entries, 'entry', 'entries')}, the latest on ${latest}` : 'No entries',
  list: (named: string[], others: number): string =>
    [...named, ...(others > 0 ? [`and ${others.toLocaleString('en-US')} more`] : [])].join('; '),
  missingPhotos: (amount: number, list: string): string =>
    `${count(amount, 'photo has', 'photos have')} no file, and will come back as ${amount === 1 ? 'a placeholder' : 'placeholders'}: ${list}.`,
  photoOfDay: (day: string, time: string): string => `${day} at ${time}`,

  readyTitle: 'Your export is ready',
  notSavedYet: 'It is not a backup until you keep it somewhere else.',
  destinations: { share: 'Share or save…', folder: 'Save to a folder', download: 'Download' },
  unconfirmed: 'The app cannot tell whether it was kept. Check that it arrived where you sent it.',
  confirmArrival: 'It has arrived',
  delivered: {
    share: 'Noted as your last export.',
    folder: 'Saved to the folder that you chose. Keep a copy off this device too.',
    download: 'The download has started. Check that it finishes.'
  },
  pageDraft: 'draft',
  exportFailed: 'Export failed',
  incomplete: (needed: string): string =>
    `The file could not be written in full. Free space until the device has ${needed} to spare, and try again.`,

  restoreTitle: 'Restore this diary?',
  restoreNote: 'Its theme and reminder setting come with it.',
  restore: 'Restore',
  confirmTitle: 'This device has a diary already',
  inArchive: 'In the export',
  onDevice: 'On this device',
  keepNote: 'If you keep it, with its settings:',
  keep: 'Keep this diary and add to it',
  keeping: {
    added: 'Added',
    updated: 'Updated to the export’s newer edit',
    setAside: 'Set aside in Recently removed',
    logged: 'Weeks that gain a result or a purchase',
    lostLines: 'Weeks that lose the export’s line'
  },
  mended: (photos: number): string =>
    `${count(photos, 'missing photo', 'missing photos')} put back`,
  nothingToAdd: 'The export has nothing that this device lacks.',
  confirmNote:
    'Replacing puts the export in place of every entry, photo, draft, result and setting here, and empties Recently removed. It cannot be undone.',
  confirm: 'Replace everything',
  importedTitle: 'Diary imported',
  importFailed: 'Import failed, nothing changed',
  importCancelled: 'Import cancelled, nothing changed.',

  causes: {
    notZip: 'This is not a zip file. Choose the file that Export made.',
    cutShort: 'The file is cut short or damaged. Copy or download it again.',
    notFetched:
      'The file could not be read in full from where it is kept. Download it to this device, then choose it there.',
    otherApp: 'This zip is not a Lucky Diary export.',
    zipInside: (name: string): string =>
      `This zip holds another zip, “${name}”. Unzip it, and import the file that is inside.`,
    compression: `This zip is compressed in a way that the app cannot read. ${ZIP_AGAIN} unzip this one and zip it again with no compression.`,
    severalDiaries: 'This zip holds more than one diary. Zip just one of them.',
    encrypted: 'This zip has a password. Unzip it, and zip it again without one.',
    newerVersion: 'It was made by a newer version. Update the app, then import it again.',
    unsafeName: (name: string): string =>
      `The name “${name}” leads outside the zip, so it is not safe to open.`,
    tooManyFiles: (limit: number): string =>
      `The zip is past the limit of ${count(limit, 'file', 'files')}.`,
    recordsTooLarge: (limit: string): string => `Its records are past the limit of ${limit}.`,
    photoTooLarge: (photo: string, limit: string): string =>
      `A photo is past the limit of ${limit}: ${photo}.`,
    noSpace: (needed: string, lacking: string): string =>
      `There is not enough space: this needs ${needed}. Free ${lacking} more and try again.`,
    missingPhoto: (photo: string): string =>
      `A photo is missing from the zip: ${photo}. ${ZIP_AGAIN} another export.`,
    damagedPhoto: (photo: string): string =>
      `A photo is damaged: ${photo}. Copy or download the file again.`,
    unreadableRecords: `Its records cannot be read: they are cut short, or were saved again in another form. ${ZIP_AGAIN} another export.`
  }
};
