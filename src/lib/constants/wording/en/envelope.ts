export const envelope = {
  title: 'Your envelope',
  open: 'Open the envelope',
  tapToOpen: 'Tap to open',
  notYet: 'This envelope arrives from 21:00 on Saturday, once all seven days are written.',
  noLine: 'This week has fewer than seven entries, so it has no line.',
  checkResult: 'Check result',
  seeResult: 'See result',
  share: 'Share',
  brand: 'LUCKY DIARY',
  weekday: (name: string): string => name.toUpperCase(),
  bonus: 'BONUS · SAT',
  salesOpen: (when: string): string => `Sales close ${when}, your time.`,
  salesClosed:
    'Sales for this draw have closed. A ticket bought now enters the next draw, which the app does not check.',
  smallPrint: 'Not a ticket. Numbers predict nothing.\nNo sales to anyone under 19.',

  numbers: {
    title: 'Your six numbers',
    slip: (numbers: string): string => `A play slip, with ${numbers} marked`,
    notYet: 'The six numbers appear once Sunday to Friday are all written.',
    none: 'A day from Sunday to Friday has no entry, so this week has no six numbers.',
    saturday: {
      open: 'Saturday’s entry is still needed, to get the envelope and check the result.',
      incomplete:
        'Saturday has no entry, so this week has no line for the app to rank. A ticket with these numbers still counts: compare it with the official results.',
      complete: 'All seven days are written. The envelope arrives on Saturday at 21:00.',
      delivered: 'All seven days are written, and the envelope has arrived.'
    }
  }
};
