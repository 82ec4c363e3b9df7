import { useAtom } from 'jotai';

import { reminderFaultAtom } from '@/atoms/reminderFaultAtom';
import { reminderOnAtom } from '@/atoms/settingAtoms';
import type { TReminderFault } from '@/lib/types/IReminder';
import { syncReminders } from '@/operations/syncReminders';
import { useServices } from '@/providers/ServicesProvider';

interface IReminderToggle {
  isSupported: boolean;
  isOn: boolean;
  /** Why it is off although the diarist wants it. */
  fault: TReminderFault | null;
  /** Resolves with whether the reminder is now on. */
  handleToggle: (isOn: boolean) => Promise<boolean>;
}

const useReminderToggle = (): IReminderToggle => {
  const services = useServices();
  const [isWanted, setIsWanted] = useAtom(reminderOnAtom);
  const [fault, setFault] = useAtom(reminderFaultAtom);

  // The wish outlasts a refusal, so that allowing notifications later is all that it takes.
  const handleToggle = async (isOn: boolean): Promise<boolean> => {
    // Or the hint of a refusal would stand behind the system's question.
    setFault(null);
    // Queued ahead of the sync that the setting sets off, which would find no permission yet.
    const syncing = syncReminders(services, isOn);
    setIsWanted(isOn);
    const found = await syncing;
    setFault(found);
    return isOn && found === null;
  };

  return {
    isSupported: services.device.reminderScheduler.isSupported,
    isOn: isWanted && fault === null,
    fault: isWanted ? fault : null,
    handleToggle
  };
};

export default useReminderToggle;
