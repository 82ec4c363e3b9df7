import { DateTime } from 'luxon';

/** A clock that stands still until it is set. Times are local, such as 2027-01-06T21:00. */
export const createFakeClock = (localTime = '2027-01-06T21:00', zone = 'Asia/Seoul') => {
  const moment = { instant: DateTime.fromISO(localTime, { zone }).toMillis(), zone };
  return {
    getMoment: () => ({ ...moment }),
    set: (time) => {
      moment.instant = DateTime.fromISO(time, { zone: moment.zone }).toMillis();
    },
    travelTo: (name) => {
      moment.zone = name;
    }
  };
};
