export const stats = {
  empty: "Check a week's result to see stats",
  checked: (count: number): string => (count === 1 ? '1 week checked' : `${count} weeks checked`),
  spent: 'Spent',
  won: 'Won',
  net: 'Net',
  bestMatch: 'Best match count',
  matchCount: (count: number): string => `${count}`,
  highestRank: 'Highest rank',
  noRank: 'No prize',
  chart: 'Matches per week',
  earlier: 'Earlier weeks',
  later: 'Later weeks',
  topNumbers: 'Most matched numbers',
  times: (count: number): string => `×${count}`,
  timesMatched: (ball: number, count: number): string =>
    `${ball} matched ${count === 1 ? 'once' : `${count} times`}`,
  noMatches: 'No number has matched yet',
  winningWeeks: 'Winning weeks',
  noWins: 'No winning week yet',
  showAll: (count: number): string => `Show all ${count}`
};
