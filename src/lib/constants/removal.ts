/** How long Recently removed holds what the diarist removed. */
export const DAYS_KEPT = 30;

/** What an import sets aside stays until it is erased, and goes into exports. */
export const LASTING_REASONS = ['unplaced', 'replaced'] as const;
