import type { IClock } from './IClock';

let known = { offset: NaN, zone: '' };

export const clock: IClock = {
  getMoment: () => {
    const now = new Date();
    // Asking for the zone's name takes long enough to drop a frame; its offset is free.
    if (now.getTimezoneOffset() !== known.offset) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      known = { offset: now.getTimezoneOffset(), zone: timeZone };
    }
    return { instant: now.getTime(), zone: known.zone };
  }
};
