export const purchase = {
  title: 'Purchase log',
  bought: 'I bought tickets',
  tickets: 'Tickets',
  spent: 'Spent',
  won: 'Won',
  notStarted: 'This week has not started, so it has no purchase to log yet.',

  notTickets: 'Type a whole number of tickets, from 0 to 100.',
  notAnAmount: 'Type an amount in digits, such as 5000 or 5,000.',
  negative: 'An amount cannot be negative.',
  fraction: 'Type whole won, with no decimal point.',
  tooLarge: (most: string): string => `An amount can be at most ${most}.`
};
