import useRouter from '@/hooks/useRouter';
import type { IRecentWeeks } from '@/lib/types/diary/IRecentWeeks';
import type { THomeStatus, THomeTarget } from '@/lib/types/diary/THomeStatus';
import { useMoment } from '@/providers/ClockProvider';
import { formatHomeStatus, type IStatusWords } from '@/utils/week/formatHomeStatus';
import { getHomeStatus } from '@/utils/week/homeStatus';
import { createWeek } from '@/utils/weekUtils';

import useDeliveryRecord from './useDeliveryRecord';

interface IHomeStatus extends IStatusWords {
  status: THomeStatus;
  handleFollow: (target: THomeTarget) => void;
}

/** The one part of This Week that follows the minutes. */
const useHomeStatus = (weeks: IRecentWeeks): IHomeStatus => {
  const router = useRouter();
  const moment = useMoment();

  const { thisWeek, lastWeek } = weeks;
  const status = getHomeStatus(weeks, moment);

  useDeliveryRecord(createWeek(thisWeek.id, thisWeek.balls, thisWeek.deliveredAt, moment));
  useDeliveryRecord(createWeek(lastWeek.id, lastWeek.balls, lastWeek.deliveredAt, moment));

  const handleFollow = (target: THomeTarget): void =>
    target.screen === 'Editor'
      ? router.navigate(target.screen, { date: target.date })
      : router.navigate(target.screen, { weekId: target.weekId });

  return { status, ...formatHomeStatus(status, weeks, moment), handleFollow };
};

export default useHomeStatus;
