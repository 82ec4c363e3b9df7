import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { TDevice } from '@/device/device';
import { openDiaryOnce, sweepLeftovers } from '@/operations/launch';
import type { IServices } from '@/operations/services';
import { getLocalDate, getWeekId } from '@/utils/dateUtils';

import { getDiaryQuery } from './useDiaryQuery';
import { getWeeksRead } from './week/useThisWeek';

// After the first screen is up, so that launch does not grow with the diary.
const SWEEP_DELAY_MS = 3000;

interface IOpenDiary {
  services: IServices;
  queryClient: QueryClient;
}

interface IOutcome {
  diary?: IOpenDiary;
  error?: unknown;
}

export interface ILaunch extends IOutcome {
  handleRetry: () => void;
}

// The data is local: it needs no network, and is stale only after one of the app's own writes.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  });

/** Reads the week too, so that the first screen is drawn once, and whole. */
const openAtThisWeek = async (device: TDevice): Promise<IOpenDiary> => {
  const opening = openDiaryOnce(device);
  const queryClient = createQueryClient();
  const weekId = getWeekId(getLocalDate(device.clock.getMoment()));
  const services = await opening;
  await queryClient.prefetchQuery(getDiaryQuery(services.database, ...getWeeksRead(weekId)));
  return { services, queryClient };
};

/** Opens the diary, behind the splash screen. */
const useLaunch = (device: TDevice): ILaunch => {
  const [outcome, setOutcome] = useState<IOutcome | null>(null);

  useEffect(() => {
    if (!outcome) {
      openAtThisWeek(device).then(
        (diary) => setOutcome({ diary }),
        (error) => setOutcome({ error })
      );
      return;
    }
    const { diary } = outcome;
    if (!diary) return;
    const timer = setTimeout(() => sweepLeftovers(diary.services), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, outcome]);

  return { ...outcome, handleRetry: () => setOutcome(null) };
};

export default useLaunch;
