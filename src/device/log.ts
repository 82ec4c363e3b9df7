/** Logs what failed and the kind of error. Never the message, which could quote the diary. */
export const logFailure = (action: string, error: unknown): void => {
  console.warn(`${action} failed (${error instanceof Error ? error.name : typeof error})`);
};
