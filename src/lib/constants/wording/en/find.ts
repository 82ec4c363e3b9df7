const countDays = (count: number): string => (count === 1 ? '1 day' : `${count} days`);

export const find = {
  title: 'Find',
  field: 'Search your writing, captions and dates',
  hint: 'Words or a date',
  clear: 'Clear the search',
  searching: 'Searching…',
  found: {
    asTyped: countDays,
    withoutParticle: (count: number): string => `${countDays(count)}, found without the particle`,
    unfinished: (count: number): string => `${countDays(count)} with a similar word`
  },
  foundMonths: (count: number): string => (count === 1 ? '1 month' : `${count} months`),
  nothingFound: 'No day found',
  tryOtherWords: 'Try fewer words, or part of a word.',
  inCaption: 'Caption:',
  matchOf: (position: number, count: number): string => `Match ${position} of ${count}`,
  nextMatch: 'Next',
  yearsAgoOn: (years: number, day: string): string =>
    `${years === 1 ? 'A year' : `${years} years`} ago, ${day}`,
  yearsAgo: (years: number): string =>
    years === 1 ? 'A year ago today' : `${years} years ago today`,
  daysWritten: (count: number): string => `${countDays(count)} written`,
  emptyDiary: 'The days that you write can be found here.'
};
