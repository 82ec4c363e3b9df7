export const envelope = {
  title: 'Your envelope',
  open: 'Open the envelope',
  tapToOpen: 'Tap to open',
  notYet: 'This envelope arrives on Saturday at 21:00, once all seven days are written.',
  noLine: 'This week has fewer than seven entries, so it has no line.',
  checkResult: 'Check result',
  share: 'Share',
  brand: 'LUCKY DIARY',
  bonus: 'BONUS · SAT',
  salesOpen: 'Sales close 20:00 KST that day',
  salesClosed:
    'Sales for this draw have closed. A ticket bought now enters the next draw, and the app checks only this week’s.',
  smallPrint: 'Not a ticket. Numbers predict nothing.\nNo sales to anyone under 19.'
};
