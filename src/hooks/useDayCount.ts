import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { getDayCount } from '@/storage/dayCount';

import { getDiaryQuery } from './useDiaryQuery';

/** How many days are written. Undefined while it loads, or if it fails: no screen depends on it. */
const useDayCount = (): number | undefined =>
  useQuery(getDiaryQuery(useServices().database, ['dayCount'], getDayCount)).data;

export default useDayCount;
