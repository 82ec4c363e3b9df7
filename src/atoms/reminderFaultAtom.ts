import { atom } from 'jotai';

import type { TReminderFault } from '@/lib/types/IReminder';

export const reminderFaultAtom = atom<TReminderFault | null>(null);
