export const photos = {
  title: 'Photos',
  add: (count: number): string => (count > 0 ? `Add ${count}` : 'Add'),
  browse: 'Choose from library',
  take: 'Take a photo',
  sample: 'Sample',
  added: 'Added',
  addedAlready: (photo: string): string => `${photo}, already in the entry`,
  photoAt: (time: string): string => `Photo taken at ${time}`,
  sampleAt: (time: string): string => `Sample picture, ${time}`,
  none: 'Your library has no photo from this day.',
  noneShared: 'None of the photos that you have shared with this app is from this day.',
  limited: 'The app sees only the photos that you have shared with it.',
  shareMore: 'Share more photos',
  denied:
    'An entry needs a photo from its day, and the app is not allowed to see your photos. Allow access in the system settings. Your draft is kept.',
  cameraDenied: 'The app is not allowed to use the camera. Allow it in the system settings.',
  noCamera: 'The camera could not be opened.',
  shotNotSaved: 'The photo could not be saved to your library. You can still add it to this entry.',

  otherDay: (name: string, taken: string, wanted: string): string =>
    `${name} is from ${taken}. Only photos from ${wanted} can be added.`,
  undated: (name: string): string =>
    `${name} holds no date. Choose it from the list of the day on which it was saved.`,
  notPicture: (name: string): string => `${name} is not a picture that can be opened.`,
  noHeic: (name: string): string =>
    `This browser cannot open HEIC pictures such as ${name}. Convert it to JPEG first.`,
  twice: (name: string): string => `${name} is in this entry already.`,
  moreRefused: (count: number): string => `${count} more could not be added.`,
  unnamed: 'That photo',
  cannotLoad:
    'This photo could not be loaded. It may be damaged, or in the cloud while you are offline.',

  cropTitle: 'Crop',
  progress: (position: number, count: number): string => `${position} of ${count}`,
  next: 'Next',
  done: 'Done',
  previous: 'Previous photo',
  backToSheet: 'Back to choosing photos',
  keepWhole: 'Don’t crop',
  addAll: (count: number): string => (count === 2 ? 'Add both now' : `Add all ${count} now`),
  addRest: (count: number): string => `Add the last ${count} now`,
  leaveOut: 'Leave this photo out',
  shape: 'Shape',
  original: 'Original',
  cropArea: 'The photo. Drag to move it and pinch to zoom.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out'
};
