import { z } from 'zod';

import { MAX_AMOUNT, TICKET_PRICE } from '@/lib/constants/purchases';
import { WORDING } from '@/lib/constants/wording';
import type { IPurchase } from '@/lib/types/diary/IPurchase';

import { formatWon, getHalfWidthText, parseWholeNumber, parseWon } from './numberUtils';
import { amountSchema, ticketsSchema } from './recordSchemas';
import { isBlank } from './textUtils';

export type TPurchaseValues = Omit<IPurchase, 'weekId'>;
export type TPurchaseTexts = z.input<typeof purchaseFormSchema>;

const words = WORDING.purchase;

const NOT_BOUGHT = { bought: false, tickets: '0', spent: '0', won: '0' };

const getAmountFault = (text: string): string => {
  if (parseWon(text) > MAX_AMOUNT) return words.tooLarge(formatWon(MAX_AMOUNT));
  if (/^\D*[-−–]\D*\d/.test(getHalfWidthText(text))) return words.negative;
  return /\.\d/.test(getHalfWidthText(text)) ? words.fraction : words.notAnAmount;
};

const typedAmount = z
  .string()
  .refine((text) => amountSchema.safeParse(parseWon(text)).success, {
    error: ({ input }) => getAmountFault(String(input))
  })
  .transform(parseWon);

const typedTickets = z
  .string()
  .transform(parseWholeNumber)
  .refine((tickets) => ticketsSchema.safeParse(tickets).success, words.notTickets);

/** Turns what was typed into a purchase. With "not bought" the other fields are ignored. */
export const purchaseFormSchema = z
  .object({ bought: z.boolean(), tickets: z.string(), spent: z.string(), won: z.string() })
  .transform((texts) =>
    texts.bought ? { ...texts, won: isBlank(texts.won) ? '0' : texts.won } : NOT_BOUGHT
  )
  .pipe(
    z
      .object({ bought: z.boolean(), tickets: typedTickets, spent: typedAmount, won: typedAmount })
      .superRefine(({ tickets, spent, won }, context) => {
        if (tickets !== 0 || spent + won === 0) return;
        const message = won > 0 ? words.wonWithoutTickets : words.spentWithoutTickets;
        context.addIssue({ code: 'custom', path: ['tickets'], message });
      })
  );

/** Plain digits, because a phone's number pad could not put a comma back. */
export const getPurchaseTexts = (stored: IPurchase | null): TPurchaseTexts => {
  const { tickets, spent, won } = stored?.bought
    ? stored
    : { tickets: 1, spent: TICKET_PRICE, won: 0 };
  return {
    bought: stored?.bought ?? false,
    tickets: `${tickets}`,
    spent: `${spent}`,
    won: won === 0 ? '' : `${won}`
  };
};

/** Whether saving "not bought" over a purchase would erase anything. */
export const hasFigures = (stored: IPurchase | null): boolean =>
  stored !== null && stored.tickets + stored.spent + stored.won > 0;

/** What a typed number of tickets costs, or null if it is not such a number. */
export const getTicketCost = (text: string): number | null => {
  const { success, data } = typedTickets.safeParse(text);
  return success ? data * TICKET_PRICE : null;
};
