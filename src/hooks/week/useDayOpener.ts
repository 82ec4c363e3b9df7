import useRouter from '@/hooks/useRouter';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { formatLockReason } from '@/utils/week/lockReason';

/** Opens a day in the reader or the editor. For a locked one it returns why not, calling it `name`. */
const useDayOpener = (): ((slot: IDaySlot, name: string) => string | null) => {
  const router = useRouter();
  return (slot, name) => {
    const whyLocked = slot.entry || slot.hasDraft ? null : formatLockReason(slot, name);
    if (whyLocked === null) router.navigate(slot.entry ? 'Reader' : 'Editor', { date: slot.date });
    return whyLocked;
  };
};

export default useDayOpener;
