export const purchase = {
  title: 'Purchase log',
  log: 'Log purchase',
  logWinnings: 'Log winnings',
  reviewWinnings: 'Review winnings',
  edit: 'Edit purchase',
  bought: 'I bought tickets',
  tickets: 'Tickets',
  spent: 'Spent',
  won: 'Won',
  fixedPrize: (rank: string, amount: string): string => `${rank} pays ${amount} a game.`,
  fillIn: (amount: string): string => `Fill in ${amount}`,
  afterDraw: 'Winnings can be logged after the draw.',
  notStarted: 'This week has not started, so it has no purchase to log yet.',

  money: (digits: string): string => `₩${digits}`,
  notLogged: 'Not logged',
  notBought: 'Not bought',
  ticketCount: (count: number): string => (count === 1 ? '1 ticket' : `${count} tickets`),
  wonAmount: (amount: string): string => `Won ${amount}`,
  noWinningsLogged: 'Winnings not logged',

  eraseTitle: 'Erase what you logged?',
  eraseNote: (logged: string): string =>
    `Saving this week as “not bought” erases its log: ${logged}.`,
  keep: 'Keep it',
  erase: 'Erase and save',

  howMany: 'How many tickets did you buy?',
  notTickets: 'Type a whole number of tickets, from 0 to 100.',
  wonWithoutTickets: 'There are winnings but no tickets. Type how many you bought.',
  spentWithoutTickets: 'There is money spent but no tickets. Type how many you bought.',
  notAnAmount: 'Type an amount in digits, such as 5000 or 5,000.',
  negative: 'An amount cannot be negative.',
  fraction: 'Type whole won, with no decimal point.',
  tooLarge: (most: string): string => `An amount can be at most ${most}.`
};
