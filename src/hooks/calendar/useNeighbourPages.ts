import { useDeferredValue, useEffect, useState } from 'react';

import useDaySlots from '@/hooks/week/useDaySlots';
import type { IPeriod } from '@/utils/calendarUtils';

/** Sooner than a thumb gets from the tab bar to a swipe. */
const HEAD_START_MS = 300;

/** Says which pages to draw: the one in view at once, and its neighbours after it. */
const useNeighbourPages = (page: number, { from, to }: IPeriod): ((other: number) => boolean) => {
  const isLoaded = useDaySlots(from, to) !== undefined;
  const [hasOpened, setHasOpened] = useState(false);
  const settledPage = useDeferredValue(page);

  // The first page's thumbnails would otherwise queue with two more months of them.
  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => setHasOpened(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (other) => other === page || (hasOpened && Math.abs(other - settledPage) <= 1);
};

export default useNeighbourPages;
