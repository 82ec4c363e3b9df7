import { useEffect } from 'react';

import { dayMarker } from '@/device/dayMarker/dayMarker';

import useDayCount from './useDayCount';

/** Call it only past the welcome, which reads what an earlier phone left there. */
const useDayMarker = (): void => {
  const days = useDayCount();

  useEffect(() => {
    if (days !== undefined) dayMarker.set(days);
  }, [days]);
};

export default useDayMarker;
