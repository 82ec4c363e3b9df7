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
  addPhotos: 'Add photos',
  complete: 'Complete',
  coverGroup: 'Photos, and which is the cover',
  cover: 'Cover',
  makeCover: 'Set cover',
  coverOf: (photo: string): string => `Cover: ${photo}`,
  photoName: (position: number, time: string): string => `photo ${position}, ${time}`,
  captionOf: (photo: string): string => `Caption of ${photo}`,
  captionHint: 'Add a caption',
  remove: (photo: string): string => `Remove ${photo}`,
  removed: 'Photo removed',
  undo: 'Undo',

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

  locksSoon: 'This day locks at midnight. Complete it before then to get its ball.',
  lockedDraft: 'Your draft stays here to read and copy until you discard it.',

  discardDraft: {
    action: 'Discard draft',
    question: 'Discard this draft?',
    note: 'Its writing, photos and captions are removed from the diary for good.'
  },
  discardEdit: {
    action: 'Discard changes',
    question: 'Discard these changes?',
    note: 'The entry stays as it was last saved.'
  },
  leaveUnsaved: {
    action: 'Leave anyway',
    question: 'This draft is not saved',
    note: 'If you leave now, your latest changes may be lost. Stay to copy them or try again.'
  },
  keep: 'Keep it',
  copy: 'Copy',
  copied: 'Copied',
  notCopied: 'That could not be copied.',

  ballOf: (weekday: string): string => `Your ${weekday} ball`,
  bonusBall: 'The bonus ball',
  tapToContinue: 'Tap to continue'
};
