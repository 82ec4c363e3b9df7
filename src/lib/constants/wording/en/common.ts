export const common = {
  appName: 'Lucky Diary',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  loading: 'Loading',
  tryAgain: 'Try again',
  goHome: 'Go to This Week',
  openSettings: 'Open settings',
  ball: (ball: number): string => `ball ${ball}`,
  draw: (drawNo: number): string => `Draw ${drawNo}`,
  missingPhoto: 'This photo’s file is missing',
  tabs: { ThisWeek: 'This Week', Calendar: 'Calendar', Stats: 'Stats', Settings: 'Settings' },
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],

  leaveTitle: 'Leave without saving?',
  leaveNote: 'What you typed has not been saved.',
  stay: 'Keep editing',
  discard: 'Discard',

  diskFull: 'This device is out of space. Free some and try again. Nothing was lost.',
  crashTitle: 'This screen stopped working',
  crashNote: 'Your diary is safe.',
  cannotOpenTitle: 'The diary could not be opened',
  cannotOpenNote: 'It has been left exactly as it was.',
  newerDatabase: 'This diary was saved by a newer version of the app. Update the app to open it.',
  openElsewhere: 'The diary is open in another tab. Close that tab, then try again.'
};
