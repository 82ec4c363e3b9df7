const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const week = {
  title: 'This Week',
  line: {
    label: (days: string[]): string =>
      days.length > 0 ? `The week’s balls: ${days.join(', ')}` : 'No balls yet',
    openNumbers: (numbers: string): string => `Your six numbers: ${numbers}`
  },
  toGo: (count: number): string =>
    `${count} more ${count === 1 ? 'ball' : 'balls'} for your six numbers`,
  status: {
    days: (count: number): string => `${count}\u00A0d`,
    hours: (count: number): string => `${count}\u00A0h`,
    minutes: (count: number): string => `${count}\u00A0min`,
    left: (time: string): string => `${time} left`,
    today: 'today',
    tomorrow: 'tomorrow',
    at: (day: string, time: string): string => `${day} at ${time}`,
    earlierDays: (count: number): string => `${count} earlier days`,
    missedDays: (count: number): string => `${count} missed days`,
    countAndToday: (count: string): string => `${count} and today`,
    andToday: (days: string[]): string => `${days.join(', ')} and today`,

    yesterday: (weekday: string): string => `${weekday} is still unwritten`,
    yesterdayNote: 'It is past midnight. Tap to fill in yesterday.',
    locking: (days: string, count: number): string =>
      `${capitalize(days)} ${count === 1 ? 'locks' : 'lock'} at midnight`,
    lockingNote: (time: string): string => `${time} left to save this week’s line`,
    sales: (when: string): string => `Sales close ${when}`,
    saturdayNeeded: 'The envelope and result need Saturday too',
    saturdayToday: 'The envelope and result need today’s entry by midnight',
    saturday: 'Write today by midnight',
    saturdayNote: (time: string): string => `${time} left to get the envelope and result`,
    countdown: (time: string): string => `Envelope in ${time}`,
    nextCountdown: (time: string): string => `Next envelope in ${time}`,
    writeToday: 'Write today to get its ball',
    owed: (days: string): string => `Write ${days} before Saturday`,
    invitation: 'You can add this week’s earlier days too, until Friday',
    allWritten: 'All seven days are written',
    noLine: {
      label: 'No line this week',
      why: 'An earlier day is missing.',
      next: 'A new line begins tomorrow.'
    },
    firstLine: {
      label: 'Your first line can begin tomorrow',
      why: 'No line this week.',
      next: 'A line runs from Sunday.'
    },
    arrived: 'Your envelope has arrived',
    lastArrived: 'Last week’s envelope has arrived',
    arrivedNote: 'Tap to open it',
    awaitingDraw: (when: string): string => `The draw is ${when}`,
    awaitingDrawNote: 'Your result can be checked after it',
    unchecked: 'Check your result',
    lastUnchecked: 'Check last week’s result',
    uncheckedNote: (draw: string): string => `${draw} · Type in the winning numbers`,
    lastResult: (outcome: string): string => `Last week: ${outcome}`
  },
  lastWeek: {
    envelope: 'Last week’s envelope',
    sealed: 'Not opened yet',
    numbers: 'Last week’s six numbers',
    draft: (weekday: string): string => `Last ${weekday}’s draft`,
    draftNote: 'The day has locked, but your writing is kept'
  },
  noRank: 'No rank without Saturday’s entry',
  drafts: (count: number): string => (count === 1 ? '1 draft' : `${count} drafts`),
  draft: 'Draft',
  unsavedEdit: 'Unsaved edit',
  slot: {
    empty: 'Write today',
    backfillable: 'Fill in before Saturday',
    lastChance: 'Fill in by midnight',
    bonus: 'Bonus ball',
    closed: 'Missed',
    beforeDiary: 'Before your diary began'
  },
  slotState: { empty: 'empty', backfillable: 'backfillable', future: 'locked', closed: 'locked' },
  whyLocked: {
    future: (day: string): string => `${day} has not come yet. It can be written on the day.`,
    beforeDiary: (day: string): string => `${day} is locked. It came before your diary began.`,
    saturday: (day: string): string =>
      `${day} is locked. A week’s last day can be written only until its own midnight.`,
    closed: (day: string): string =>
      `${day} is locked. A missed day can be filled in only before its week’s Saturday.`
  }
};
