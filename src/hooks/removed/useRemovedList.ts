import { useEffect } from 'react';

import useDiaryMutation from '@/hooks/useDiaryMutation';
import useDiaryQuery from '@/hooks/useDiaryQuery';
import type { IRemovedSummary } from '@/lib/types/diary/IRemoved';
import { storeJournal } from '@/operations/autosave';
import { eraseExpired } from '@/operations/eraseRemoved';
import { tidyUp } from '@/operations/housekeeping';
import { useMoment } from '@/providers/ClockProvider';
import { getRemovedSummaries } from '@/storage/removedStorage';
import { getDaysLeft } from '@/utils/removal/removedUtils';

/** Recently removed, the last first. Undefined while it loads. */
const useRemovedList = (): IRemovedSummary[] | undefined => {
  const { instant } = useMoment();
  // Autosave adds to it and refreshes no query, so none is kept.
  const items = useDiaryQuery(['removed'], getRemovedSummaries, { gcTime: 0 });
  // A kill may have left wiped text in the journal, and the app may have been running for days.
  const { mutate: catchUp } = useDiaryMutation(async (services) => {
    await tidyUp(() => storeJournal(services));
    await tidyUp(() => eraseExpired(services));
  });

  useEffect(() => catchUp(), [catchUp]);

  return items?.filter((item) => getDaysLeft(item, instant) > 0);
};

export default useRemovedList;
