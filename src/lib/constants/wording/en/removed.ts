import { DAYS_KEPT } from '../../removal';

export const removed = {
  title: 'Recently removed',
  note: 'Read, bring back or erase',
  rule: `What you remove stays here for up to ${DAYS_KEPT} days. What an import sets aside stays until you erase it.`,
  empty: 'Recently removed is empty.',
  gone: 'This is no longer in Recently removed.',
  textRemoved: 'Text removed',

  reasons: {
    deleted: 'Deleted',
    discarded: 'Discarded',
    wiped: 'Removed text',
    unplaced: 'Set aside by an import',
    replaced: 'Replaced by a newer edit'
  },
  untilFinished: 'until you finish the day',
  daysLeft: (days: number): string => `${days} ${days === 1 ? 'day' : 'days'} left`,

  returns: {
    entry: 'It comes back whole, with its ball.',
    edit: 'It comes back as an unsaved edit of that day.',
    draft: 'It comes back as that day’s draft.',
    addedToEntry: 'That day has an entry. This is added after it, as an unsaved edit.',
    addedToDraft: 'That day has a draft. This is added after it.',
    ballTaken: 'Another day of its week has its ball, so it comes back as a draft.',
    pastLimit:
      'With what that day has, this would be more than an entry can hold. It stays in Recently removed until you make room there.'
  },
  bringBack: 'Bring back',
  erase: 'Erase',
  eraseTitle: 'Erase this for good?',
  eraseNote: 'It is erased from this device at once, and cannot be brought back.',
  keep: 'Keep it'
};
