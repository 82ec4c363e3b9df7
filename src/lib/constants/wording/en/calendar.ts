export const calendar = {
  viewChoice: 'Calendar view',
  views: { week: 'Week', month: 'Month' },
  previous: { week: 'Previous week', month: 'Previous month' },
  next: { week: 'Next week', month: 'Next month' },
  today: 'Today',
  isToday: 'today',
  weeks: 'Envelopes, results and purchases',
  envelope: 'Envelope',
  envelopeStates: {
    open: 'Not here yet',
    complete: 'Arrives on Saturday at 21:00',
    incomplete: 'No line this week',
    delivered: 'Delivered'
  },
  notChecked: 'Not checked',
  notLogged: 'Not logged',
  notBought: 'Not bought',
  bought: (tickets: number, spent: string): string =>
    `${tickets === 1 ? '1 ticket' : `${tickets} tickets`} · ${spent}`,
  notStarted: 'This week has not started'
};
