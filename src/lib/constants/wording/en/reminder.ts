export const reminder = {
  label: 'Remind me at 9 pm',
  note: 'Only on days that you have not written',
  browserNote: 'A browser cannot remind you. Your choice goes into an export, for a phone.',
  browserEnable: 'Remind me on a phone',
  faults: {
    denied: 'Notifications are off for Lucky Diary. The reminder starts once you allow them.',
    failed: 'The phone could not schedule the reminder. Turn it on to try again.'
  },
  turnOff: 'Turn the reminder off',
  channel: 'Reminder and envelope',
  // These show on a locked screen, so they hold nothing from the diary.
  notices: {
    reminder: {
      title: 'Today’s page is still blank',
      body: 'A few words and a photo get today’s ball.'
    },
    friday: {
      title: 'Today locks at midnight',
      body: 'So does any earlier day that is empty. This week’s line needs them all.'
    },
    saturday: {
      title: 'Your envelope needs today’s entry',
      body: 'Write it by midnight, or this week has no envelope and no result.'
    },
    saturdayWithoutLine: {
      title: 'Today locks at midnight',
      body: 'There is still time to write it. A new line begins tomorrow.'
    },
    envelope: { title: 'Your envelope has arrived', body: 'Open it to see the week’s line.' }
  }
};
