/** A browser rotates every page with the phone, and lets none say otherwise. */
export const allowRotation = async (_isAllowed: boolean): Promise<void> => undefined;
