import { useStore } from 'jotai';

import { deletedDaysAtom } from '@/atoms/deletedDaysAtom';
import { deleteEntry, forgetDay, type IDeletedDay, restoreDay } from '@/operations/deleteEntry';
import { useServices } from '@/providers/ServicesProvider';
import type { TKeptAs } from '@/utils/writingUtils';

interface IDeletedDays {
  remove: (date: string) => Promise<void>;
  restore: (day: IDeletedDay) => Promise<TKeptAs>;
  /** Ends the Undo of some days, or of all. */
  forget: (days?: IDeletedDay[]) => Promise<void>;
}

/** Deleting, and its Undo, which outlives the screen that deleted. */
const useDeletedDays = (): IDeletedDays => {
  const services = useServices();
  const store = useStore();

  const withdraw = (days: IDeletedDay[]): void =>
    store.set(deletedDaysAtom, (offered) => offered.filter((day) => !days.includes(day)));

  return {
    remove: async (date) => {
      const day = await deleteEntry(services, date, store.get(deletedDaysAtom));
      if (day) store.set(deletedDaysAtom, (offered) => [...offered, day]);
    },
    restore: async (day) => {
      const keptAs = await restoreDay(services, day);
      withdraw([day]);
      return keptAs;
    },
    forget: async (chosen) => {
      const days = chosen ?? store.get(deletedDaysAtom);
      withdraw(days);
      for (const day of days) await forgetDay(day);
    }
  };
};

export default useDeletedDays;
