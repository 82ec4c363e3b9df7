import { startTransition, useEffect, useState } from 'react';

import useDaySlots from '@/hooks/week/useDaySlots';
import type { IPeriod } from '@/utils/calendarUtils';

/** Longer than a page takes to slide in, and sooner than a thumb is back for the next. */
const HEAD_START_MS = 250;

/** Says which pages to draw: the one in view at once, and its neighbours after it has arrived. */
const useNeighbourPages = (page: number, { from, to }: IPeriod): ((other: number) => boolean) => {
  const isLoaded = useDaySlots(from, to) !== undefined;
  const [settled, setSettled] = useState({ first: page, last: page });

  useEffect(() => {
    if (!isLoaded) return;
    const settle = (): void => setSettled({ first: page - 1, last: page + 1 });
    const timer = setTimeout(() => startTransition(settle), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, page]);

  // Quick turns outrun the settled pages, and the page that slides out must stay drawn.
  return (other) => other >= Math.min(settled.first, page) && other <= Math.max(settled.last, page);
};

export default useNeighbourPages;
