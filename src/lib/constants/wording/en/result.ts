const RANKS = ['1st', '2nd', '3rd', '4th', '5th'];

export const result = {
  title: 'Result check',
  intro:
    'Type the officially announced numbers in any order, or paste the announcement into any box.',
  drawNumber: 'Draw number',
  winningNumbers: 'Winning numbers',
  winningNumber: (position: number): string => `Winning number ${position}`,
  typingHint: 'After two digits the next box opens, so type 7 as 07.',
  bonusNumber: 'Bonus number',
  returnKey: { next: 'Next', done: 'Done' },
  save: 'Check and save',
  correct: 'Edit numbers',

  wrongDraw: (drawNo: number, day: string): string =>
    `This week’s line belongs to draw ${drawNo}, on ${day}.`,
  otherDraw: (drawNo: number): string => `That text is about draw ${drawNo}, so it was not used.`,
  unclearText:
    'That text does not hold one clear line of winning numbers, so nothing was changed. Copy just the six numbers and the bonus.',
  missingNumber: 'Type all six winning numbers.',
  missingBonus: 'Type the bonus number.',
  notABall: 'Each number must be a whole number from 1 to 45.',
  repeated: (ball: number): string => `${ball} is there twice. All seven numbers must differ.`,

  whyNot: {
    open: 'A result can be checked once all seven days are written and the envelope has arrived.',
    complete: 'A result can be checked once the envelope has arrived, on Saturday at 21:00.',
    incomplete: 'This week has fewer than seven entries, so it has no line to check.'
  },
  withdrawn:
    'An entry of this week was deleted, so its line is withdrawn. This is the result as it was checked.',

  rank: (rank: number | null): string => (rank === null ? 'No prize' : `${RANKS[rank - 1]} prize`),
  matches: (count: number): string => (count === 1 ? '1 match' : `${count} matches`),
  andBonus: (matches: string): string => `${matches} and the bonus`,
  fixedPrize: (amount: string): string => `${amount} a game`,
  yourLine: 'Your line',
  winningLine: 'Winning line',
  deletedDay: 'Deleted',
  matched: 'matched',
  matchedDays: 'The days that matched',
  winningBonus: 'winning bonus',
  bonusCounts: (ball: number): string =>
    `Your ${ball} is the winning bonus. With five matches, that makes 2nd prize.`,
  bonusIdle: (ball: number): string =>
    `Your ${ball} is the winning bonus, which counts only with five matches.`,
  otherWinnings:
    'The winnings that you logged do not follow from this result. Review them, unless another game won.',
  saturdayNote: 'A real ticket has six numbers, so Saturday’s ball never affects the rank.'
};
