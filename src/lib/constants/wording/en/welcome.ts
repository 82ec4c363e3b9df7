const countDays = (days: number): string =>
  days === 1 ? 'one day' : `${days.toLocaleString('en-US')} days`;

export const welcome = {
  title: 'Lucky Diary',
  tagline: 'Write a day, get a ball. Seven days make a Lotto 6/45 line.',
  week: {
    photo: 'Each day takes a few words and a photo from that day.',
    locks: 'Missed days can be filled in until Friday ends. Then they lock.',
    envelope: 'Write all seven, and your envelope comes on Saturday at 21:00.'
  },
  disclaimer: {
    tickets:
      'This app sells no tickets and brokers no purchases. Tickets are bought in person, at a retailer.',
    prediction: 'Its numbers predict nothing and guarantee no winnings.',
    age: 'Only people aged 19 and over may buy lottery tickets.',
    help: 'If gambling is becoming a problem, call the help line: 1336.'
  },
  leftBehind: (days: number): string =>
    `Your diary of ${countDays(days)} did not come over from your old iPhone. Do not erase that phone yet.`,
  howToBring:
    'Open Lucky Diary there, choose Export in Settings, and send the file to this phone. Then restore it here.',
  setAside: 'The damaged diary has been set aside.',
  howToGoOn: 'Restore an export, or go on with an empty diary.',
  daysHere: (days: number): string => `Your diary is on this device: ${countDays(days)}.`,
  accept: 'I understand',
  reminderTitle: 'A reminder at 9 pm?',
  reminderNote:
    'At most one a day, and only if that day is unwritten. You can change this in Settings.',
  reminderEnable: 'Turn on the reminder',
  reminderSkip: 'Not now',
  carryOn: 'Continue'
};
