/** The range that holds every date, for the storage functions that take one. */
export const ALL_DATES = ['0000-01-01', '9999-12-31'] as const;
