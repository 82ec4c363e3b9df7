import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

const REST_MS = 80;

/** Returns a function that runs a job once it has not been called for a moment. */
const useAfterRest = (): ((job: () => void) => void) => {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const frame = useRef(0);

  const cancel = useLatestCallback((): void => {
    clearTimeout(timer.current);
    cancelAnimationFrame(frame.current);
  });

  useEffect(() => cancel, [cancel]);

  return useLatestCallback((job) => {
    cancel();
    // Scroll events come with frames, so silence without a frame is only a busy thread.
    timer.current = setTimeout(() => (frame.current = requestAnimationFrame(job)), REST_MS);
  });
};

export default useAfterRest;
