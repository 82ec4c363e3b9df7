import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { logFailure } from '@/device/log';
import type { TNoticeTap } from '@/device/reminderScheduler/IReminderScheduler';
import useRouter from '@/hooks/useRouter';
import { useServices } from '@/providers/ServicesProvider';
import { getEntry } from '@/storage/entriesStorage';
import { getLocalDate, getWeekId } from '@/utils/dateUtils';
import { isLastNight } from '@/utils/weekUtils';

import useReminderSync from './useReminderSync';

/** Schedules the notifications and follows a tap on one. Call it once, around the screens. */
const useReminders = (): void => {
  const { database, device } = useServices();
  const router = useRouter();
  useReminderSync();

  useEffect(() => {
    const open = async (tap: TNoticeTap): Promise<void> => {
      if (tap.kind === 'envelope') {
        return router.navigate('Envelope', { weekId: getWeekId(tap.date) });
      }
      const moment = device.clock.getMoment();
      const date = isLastNight(tap.date, moment) ? tap.date : getLocalDate(moment);
      const entry = await database.read((sql) => getEntry(sql, date));
      // Outside the stack's screens the router has no `push`.
      if (entry) router.dispatch(StackActions.push('Reader', { date }));
      else router.navigate('Editor', { date });
    };
    return device.reminderScheduler.watchTaps((tap) => {
      open(tap).catch((error) => logFailure('Following a notification', error));
    });
  }, [database, device, router]);
};

export default useReminders;
