import { QueryObserver, useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reminderFaultAtom } from '@/atoms/reminderFaultAtom';
import { getReminderFacts, syncReminders } from '@/operations/syncReminders';
import { useServices } from '@/providers/ServicesProvider';
import { watchSetting } from '@/storage/settingsStorage';
import { getLocalDate } from '@/utils/dateUtils';

const CHECK_CLOCK_EVERY_MS = 30_000;

/** Keeps the notifications up to date. It only subscribes, so it never redraws or fails its caller. */
const useReminderSync = (): void => {
  const services = useServices();
  const queryClient = useQueryClient();
  const setFault = useSetAtom(reminderFaultAtom);

  useEffect(() => {
    const { clock, reminderScheduler } = services.device;
    if (!reminderScheduler.isSupported) return;

    const getToday = (): string => getLocalDate(clock.getMoment());
    const getDayKey = (): string => `${getToday()} ${clock.getMoment().zone}`;
    let syncedDay = getDayKey();
    const sync = (): void => {
      syncedDay = getDayKey();
      void syncReminders(services).then(setFault);
    };

    // Read at launch and after every write, but it reports only a change.
    const facts = new QueryObserver(queryClient, {
      queryKey: ['diary', 'reminderFacts'],
      queryFn: () => services.database.read((sql) => getReminderFacts(sql, getToday())),
      notifyOnChangeProps: ['data', 'error'],
      gcTime: 0
    });
    const stopFacts = facts.subscribe(sync);
    const stopSetting = watchSetting('reminderOn', sync);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync());
    const timer = setInterval(() => getDayKey() !== syncedDay && sync(), CHECK_CLOCK_EVERY_MS);
    return () => {
      stopFacts();
      stopSetting();
      foreground.remove();
      clearInterval(timer);
    };
  }, [services, queryClient, setFault]);
};

export default useReminderSync;
