export const share = {
  dayTitle: 'Share this day',
  weekTitle: 'Share this week',
  noEntry: 'This day has no entry, so it has no cards.',
  notDelivered: 'This week has no cards until its envelope arrives.',
  noLine: 'This week has fewer than seven entries, so it has no cards.',
  styles: 'Card style',
  quotedDay: 'Day to quote',
  preview: (style: string): string => `Preview of the card: ${style}`,
  save: 'Save image',
  send: 'Share',
  working: 'Making the image…',
  outcomes: { saved: 'Saved to your photos', downloaded: 'Image downloaded' },
  denied:
    'Lucky Diary is not allowed to add to your photos. Allow it in the phone’s settings, or use Share.',
  captureFailed: (cause: string): string => `The image could not be made. ${cause}`,
  photosLate: 'Its photos did not load in time. Try again.',

  lineNames: { receipt: 'Receipt', balls: 'Balls', collage: 'Collage', quote: 'Quote' },
  storyNames: {
    photo: 'Photo',
    instant: 'Instant',
    magazine: 'Magazine',
    lucky: 'Lucky',
    film: 'Film',
    postcard: 'Postcard',
    grid: 'Grid',
    ticket: 'Ticket',
    words: 'Words',
    booth: 'Booth',
    newspaper: 'News',
    record: 'Record',
    calendar: 'Calendar',
    gallery: 'Gallery',
    notebook: 'Notebook',
    timeline: 'Timeline'
  },

  /** What is printed on the cards. */
  print: {
    myLine: 'My week in numbers',
    myWeek: 'Seven days',
    myQuote: 'My week in one line',
    luckyNumber: 'My lucky number',
    capitals: (text: string): string => text.toUpperCase(),
    number: (ball: number): string => `No. ${ball}`,
    issue: (month: string): string => `The ${month} issue`,
    postcard: 'POST CARD',
    greetings: (weekday: string): string => `Greetings from ${weekday}`,
    admit: 'ADMIT ONE',
    date: 'DATE',
    day: 'DAY',
    seat: 'SEAT',
    masthead: (weekday: string): string => `The ${weekday} Post`,
    edition: 'Evening edition',
    sideA: 'SIDE A',
    medium: 'Light on an ordinary day'
  }
};
