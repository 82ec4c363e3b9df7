export const editor = {
  status: {
    fresh: 'New entry',
    drafted: 'Draft saved',
    editing: 'Editing. The ball stays',
    edited: 'Edit kept as a draft',
    unsaved: 'Not saved',
    locked: 'Locked'
  },
  body: 'Your day',
  bodyHint: 'How was the day?',
  photosHint: 'Add at least one photo taken on this day.',
  photos: 'Photos',
  addPhotos: 'Add photos',
  hideKeyboard: 'Hide the keyboard',
  complete: 'Complete',
  coverGroup: 'Photos, and which is the cover',
  cover: 'Cover',
  coverOf: (photo: string): string => `Cover: ${photo}`,
  photoName: (position: number, time: string): string => `photo ${position}, ${time}`,
  photoTitle: (position: number, count: number): string => `Photo ${position} of ${count}`,
  view: (photo: string): string => `See all of ${photo}`,
  captionOf: (photo: string): string => `Caption of ${photo}`,
  captionHint: 'Add a caption',
  remove: (photo: string): string => `Remove ${photo}`,
  removed: 'Photo removed',
  undo: 'Undo',

  noPhoto: {
    all: (day: string): string =>
      `Your library has no photo from ${day}. Without one, this day cannot be completed.`,
    limited: (day: string): string =>
      `No photo from ${day} is shared with the app. Without one, this day cannot be completed.`,
    none: (day: string): string =>
      `This entry needs a photo from ${day}, and the app is not allowed to see your photos.`,
    samples: (day: string): string =>
      `This entry needs a photo from ${day}, and there is none yet. In a browser, a sample picture will do.`
  },

  needsBoth: 'Write a few words and add a photo first.',
  needsText: 'Write a few words first.',
  needsPhoto: 'Add at least one photo first.',
  tooLong: (limit: string, excess: string): string =>
    `This is ${excess} over the limit of ${limit} characters. Nothing has been cut.`,
  bodyTooLong: (limit: string): string => `Shorten the writing to ${limit} characters first.`,
  captionTooLong: (position: number, limit: string): string =>
    `Shorten the caption of photo ${position} to ${limit} characters first.`,
  tooManyPhotos: (limit: number, excess: number): string =>
    `An entry holds ${limit} photos. That is ${excess} too many.`,
  fileMissing: (position: number): string =>
    `The file of photo ${position} is missing. Remove that photo and add it again.`,
  entryGone: 'This day has been deleted. Your writing is kept as its draft.',

  locksSoon: 'This day locks at midnight.',
  lockedDraft: 'Your draft stays here to read and copy until you discard it.',
  copy: 'Copy',
  copied: 'Copied',
  notCopied: 'That could not be copied.',

  move: {
    action: 'Move the writing to another day',
    question: 'Which day is it for?',
    photosStay: 'The photos stay here, since each belongs to the day it was taken.',
    today: (day: string): string => `${day} (today)`,
    hasDraft: 'Will be added to that day’s draft',
    filled: (day: string): string => `${day} has been written already.`
  },
  discardDraft: {
    action: 'Discard draft',
    question: 'Discard this draft?',
    note: 'It stays in Recently removed, in Settings, for 30 days.'
  },
  discardEdit: {
    action: 'Discard changes',
    question: 'Discard these changes?',
    note: 'The entry stays as it was last saved. The changes stay in Recently removed, in Settings, for 30 days.'
  },
  leaveUnsaved: {
    action: 'Leave anyway',
    question: 'This draft is not saved',
    note: 'If you leave now, your latest changes may be lost. Stay to copy them or try again.'
  },
  keep: 'Keep it',

  arrival: {
    ballOf: (day: string): string => `Your ${day} ball`,
    count: (count: number): string => (count === 1 ? '1 ball' : `${count} balls`),
    noLine: 'This week has no line, but the ball is yours. A new line begins on Sunday.',
    sixth: 'The sixth ball',
    sixNumbers: 'Your six numbers are all here. Write on Saturday too, to get the envelope.',
    seeNumbers: 'See the six numbers',
    seventh: 'The seventh ball',
    envelopeToday: 'The line is complete. Your envelope comes today at 21:00.',
    envelopeComing: 'The line is complete. Your envelope comes on Saturday at 21:00.',
    envelopeHere: 'The line is complete, and your envelope is here.',
    openEnvelope: 'Open the envelope',
    tapToContinue: 'Tap to continue'
  }
};
