import { useEffect, useRef } from 'react';

import useRouter from '@/hooks/useRouter';

// Changing the address draws the whole navigator, so it waits until reading has paused.
const PAUSE_MS = 1000;

/** Returns the function to call with the day in view, on every move. A reload then opens that day. */
const useFollowingAddress = (firstDate: string): ((date: string) => void) => {
  const router = useRouter();
  const shown = useRef(firstDate);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  return (date) => {
    clearTimeout(timer.current);
    if (date === shown.current) return;
    timer.current = setTimeout(() => {
      shown.current = date;
      router.setParams({ date });
    }, PAUSE_MS);
  };
};

export default useFollowingAddress;
