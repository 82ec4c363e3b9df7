import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { isFillable } from '@/utils/weekUtils';

/** Opens a day in the reader or the editor. For a locked one it returns why not, calling it `name`. */
const useDayOpener = (): ((slot: IDaySlot, name: string) => string | null) => {
  const router = useRouter();
  return ({ date, entry, access, hasDraft, isBeforeDiary }, name) => {
    if (!entry && !hasDraft && !isFillable(access)) {
      return WORDING.week.whyLocked[access === 'closed' && isBeforeDiary ? 'beforeDiary' : access](
        name
      );
    }
    router.navigate(entry ? 'Reader' : 'Editor', { date });
    return null;
  };
};

export default useDayOpener;
