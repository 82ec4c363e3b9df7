export const MAX_TICKETS = 100;
/** In won. */
export const TICKET_PRICE = 1000;
/** In won a game, by rank. The higher ranks share a pool. */
export const FIXED_PRIZES: Record<number, number> = { 4: 50_000, 5: 5000 };
/** Far above the record prize, and low enough that 9,000 such weeks still add up exactly. */
export const MAX_AMOUNT = 999_999_999_999;
