import { ENGINE_ZONE } from '@/lib/constants/dates';

import type { IClock } from './IClock';

export const clock: IClock = {
  // A browser's own zone follows the device. With the offset, a change of zone is a change of name.
  getMoment: () => ({
    instant: Date.now(),
    zone: `${ENGINE_ZONE} ${new Date().getTimezoneOffset()}`
  })
};
