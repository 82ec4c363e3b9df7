export const calendar = {
  viewChoice: 'Calendar view',
  views: { week: 'Week', month: 'Month' },
  previous: { week: 'Previous week', month: 'Previous month' },
  next: { week: 'Next week', month: 'Next month' },
  find: 'find a month or a word',
  today: 'Today',
  isToday: 'today',
  weeks: 'Week by week',
  line: (numbers: number[], bonus: number): string => `${numbers.join(', ')}, bonus ${bonus}`,
  written: (count: number): string => `${count} of 7 days written`,
  unwritten: 'No entries',
  noLine: 'No line',
  envelopeDue: 'The envelope arrives on Saturday at 21:00',
  envelope: 'Envelope',
  envelopeStates: {
    open: 'Needs all seven days',
    complete: 'Arrives on Saturday at 21:00',
    incomplete: 'No line this week',
    delivered: 'Delivered'
  },
  notChecked: 'Result not checked',
  nothingToCheck: 'No line to check',
  notStarted: 'This week has not started'
};
