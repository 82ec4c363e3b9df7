import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { IMoment } from '@/lib/types/IMoment';
import { getLocalDate } from '@/utils/dateUtils';

import { useServices } from './ServicesProvider';

const CHECK_EVERY_MS = 1000;

const MomentContext = createContext<IMoment>({ instant: 0, zone: 'UTC' });
const TodayContext = createContext('');

const getMinuteKey = ({ instant, zone }: IMoment): string =>
  `${Math.floor(instant / 60_000)} ${zone}`;

/** The time for drawing, renewed each minute. Writes ask the device's clock themselves. */
export const useMoment = (): IMoment => use(MomentContext);

/** The local date. It draws again only at midnight or on a change of zone. */
export const useToday = (): string => use(TodayContext);

const ClockProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const { clock } = useServices().device;
  const [moment, setMoment] = useState(clock.getMoment);

  // Polling also notices a clock or zone that was changed by hand.
  useEffect(() => {
    const check = (): void => {
      const now = clock.getMoment();
      if (getMinuteKey(now) !== getMinuteKey(moment)) setMoment(now);
    };
    const timer = setInterval(check, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, moment]);

  return (
    <MomentContext value={moment}>
      <TodayContext value={getLocalDate(moment)}>{children}</TodayContext>
    </MomentContext>
  );
};

export default ClockProvider;
