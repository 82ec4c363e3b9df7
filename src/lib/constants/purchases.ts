export const MAX_TICKETS = 100;
/** In won. */
export const TICKET_PRICE = 1000;
/** Far above the record prize, and low enough that 9,000 such weeks still add up exactly. */
export const MAX_AMOUNT = 999_999_999_999;
