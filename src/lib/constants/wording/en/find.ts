const countDays = (count: number): string => (count === 1 ? '1 day' : `${count} days`);

export const find = {
  title: 'Find',
  field: 'Search your writing and captions',
  hint: 'Search your diary',
  clear: 'Clear the search',
  searching: 'Searching…',
  found: countDays,
  foundOver: (count: number): string => `Over ${count} days`,
  similar: (found: string): string => `${found} with a similar word`,
  nothingFound: 'No day found',
  tryOtherWords: 'Try fewer words, or part of a word.',
  inCaption: 'Caption:',
  yearsAgo: (years: number): string =>
    years === 1 ? 'A year ago today' : `${years} years ago today`,
  daysWritten: (count: number): string => `${countDays(count)} written`,
  emptyDiary: 'The days that you write can be found here.'
};
