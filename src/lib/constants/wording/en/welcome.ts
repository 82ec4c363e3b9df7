export const welcome = {
  title: 'Lucky Diary',
  tagline: 'Write a day, get a ball. Seven days make a Lotto 6/45 line.',
  disclaimer: {
    tickets:
      'This app sells no tickets and brokers no purchases. Tickets are bought in person, at a retailer.',
    prediction: 'Its numbers predict nothing and guarantee no winnings.',
    age: 'Only people aged 19 and over may buy lottery tickets.',
    help: 'If gambling is becoming a problem, call the help line: 1336.'
  },
  accept: 'I understand',
  reminderTitle: 'A nudge at 9 pm?',
  reminderNote:
    'One reminder, only on days that you have not written. You can change this in Settings.',
  reminderEnable: 'Turn on the reminder',
  reminderSkip: 'Not now',
  carryOn: 'Continue'
};
