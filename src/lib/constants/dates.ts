/** The range that holds every date, for the storage functions that take one. */
export const ALL_DATES = ['0000-01-01', '9999-12-31'] as const;

/** Begins the name of the JavaScript engine's own zone, which needs no start of `Intl`. */
export const ENGINE_ZONE = 'engine';
