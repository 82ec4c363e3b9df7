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

const NOTHING_BOUGHT = { tickets: '0', spent: '0', won: '0' };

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
  .refine(({ bought, tickets }) => !bought || !isBlank(tickets), {
    path: ['tickets'],
    error: words.howMany
  })
  .transform(({ bought, ...texts }) =>
    bought ? { ...texts, won: isBlank(texts.won) ? '0' : texts.won } : NOTHING_BOUGHT
  )
  .pipe(
    z
      .object({ tickets: typedTickets, spent: typedAmount, won: typedAmount })
      .superRefine(({ tickets, spent, won }, context) => {
        if (tickets !== 0 || spent + won === 0) return;
        const message = won > 0 ? words.wonWithoutTickets : words.spentWithoutTickets;
        context.addIssue({ code: 'custom', path: ['tickets'], message });
      })
  )
  .transform((figures) => ({ bought: figures.tickets > 0, ...figures }));

/**
 * Plain digits, because a phone's number pad could not put a comma back. Before the draw, a new log
 * is opened only by someone who has bought.
 */
export const getPurchaseTexts = (stored: IPurchase | null, isDrawn: boolean): TPurchaseTexts => {
  if (!stored?.bought) return { bought: !stored && !isDrawn, tickets: '', spent: '', won: '' };
  const { tickets, spent, won } = stored;
  return { bought: true, tickets: `${tickets}`, spent: `${spent}`, won: won === 0 ? '' : `${won}` };
};

/** Whether saving "not bought" over a purchase would erase anything. */
export const hasFigures = (stored: IPurchase | null): boolean =>
  stored !== null && stored.tickets + stored.spent + stored.won > 0;

/** The cost that follows from typed tickets, or the tickets from a typed cost. Null if none plainly does. */
export const getFollowingText = (typed: 'tickets' | 'spent', text: string): string | null => {
  const tickets = typed === 'tickets' ? parseWholeNumber(text) : parseWon(text) / TICKET_PRICE;
  if (!ticketsSchema.safeParse(tickets).success) return null;
  return `${typed === 'tickets' ? tickets * TICKET_PRICE : tickets}`;
};
