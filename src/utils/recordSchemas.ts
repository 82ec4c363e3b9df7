import { z } from 'zod';

import { HIGHEST_BALL } from '@/lib/constants/lottery';
import { MAX_AMOUNT, MAX_TICKETS } from '@/lib/constants/purchases';

// The rules of stored numbers, whether they are typed into a form or read from an archive.

export const ballSchema = z.int().min(1).max(HIGHEST_BALL);
export const ticketsSchema = z.int().min(0).max(MAX_TICKETS);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
