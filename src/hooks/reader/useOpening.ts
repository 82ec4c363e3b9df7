import { useState } from 'react';

import type { TReadMode } from '@/lib/types/diary/TReadMode';
import type { IReaderDay } from '@/lib/types/reader/IReaderPage';
import { getWeekId } from '@/utils/dateUtils';

import useReaderWindow from './useReaderWindow';

interface IOpening {
  day: IReaderDay;
  mode: TReadMode;
}

/** The day that the reader opens on, as first read. Undefined while it loads, null if it is unwritten. */
const useOpening = (address: string): IOpening | null | undefined => {
  // The address follows the reading from here on.
  const [date] = useState(address);
  const loaded = useReaderWindow(getWeekId(date));
  const day = loaded?.pages.find((page) => page.day.date === date)?.day;
  const found = loaded && (day ? { day, mode: loaded.readModes[date] ?? 'swipe' } : null);

  const [opening, setOpening] = useState(found);
  if (opening === undefined && found !== undefined) setOpening(found);
  return opening;
};

export default useOpening;
