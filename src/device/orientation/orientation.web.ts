/** A browser turns every page with the phone, and lets none say otherwise. */
export const allowTurning = async (_isAllowed: boolean): Promise<void> => undefined;
