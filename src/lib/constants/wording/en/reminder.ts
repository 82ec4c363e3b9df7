export const reminder = {
  label: 'Remind me at 9 pm',
  note: 'Only on days that you have not written',
  browserNote: 'A browser cannot remind you. Your choice goes into an export, for a phone.',
  browserEnable: 'Remind me on a phone',
  faults: {
    denied: 'Notifications are off for Lucky Diary. The reminder starts once you allow them.',
    failed: 'The phone could not schedule the reminder. Turn it on to try again.'
  },
  channel: 'Reminder and envelope',
  // These show on a locked screen, so they hold nothing from the diary.
  notices: {
    reminder: { title: 'Today’s page is still blank', body: 'Write a line to get today’s ball.' },
    envelope: { title: 'Your envelope has arrived', body: 'Open it to see this week’s line.' }
  }
};
