export const week = {
  title: 'This Week',
  line: {
    label: (days: string[]): string =>
      days.length > 0 ? `The week’s balls: ${days.join(', ')}` : 'No balls yet'
  },
  countdown: (days: number, hours: number, minutes: number): string => {
    if (days > 0) return `Envelope in ${days}\u00A0d ${hours}\u00A0h`;
    return hours > 0
      ? `Envelope in ${hours}\u00A0h ${minutes}\u00A0min`
      : `Envelope in ${minutes}\u00A0min`;
  },
  written: (count: number): string => `${count} of 7 days written`,
  noLine: 'No line this week',
  noLineNote: 'An earlier day is missing. Saturday can still be written.',
  awaitingSaturday: 'Write today to get your envelope',
  arrived: 'Your envelope has arrived',
  arrivedNote: 'Tap to open it',
  lastEnvelope: 'Last week’s envelope',
  sixNumbers: 'Your six numbers',
  salesClose: (when: string): string => `Sales close ${when}, your time`,
  salesClosed: (when: string): string => `Sales closed ${when}, your time`,
  draft: 'Draft',
  slot: {
    empty: 'Write today',
    backfillable: 'Fill in before Saturday',
    future: 'Not yet',
    bonus: 'Bonus ball',
    closed: 'Missed'
  },
  slotState: { empty: 'empty', backfillable: 'backfillable', future: 'locked', closed: 'locked' },
  whyLocked: {
    future: (day: string): string => `${day} has not come yet. It opens at midnight on that day.`,
    beforeDiary: (day: string): string => `${day} is locked. It came before your diary began.`,
    closed: (day: string): string =>
      `${day} is locked. A missed day can be filled in only before its week’s Saturday.`
  }
};
