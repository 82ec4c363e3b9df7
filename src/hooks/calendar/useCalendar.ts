import { useState } from 'react';

import { useToday } from '@/providers/ClockProvider';
import { getPeriod, type IPeriod, isInPeriod, type TCalendarView } from '@/utils/calendarUtils';

/** Pages are counted from the one that holds `origin`. */
export interface ICalendarPlace {
  view: TCalendarView;
  origin: string;
  page: number;
}

interface ICalendar {
  place: ICalendarPlace;
  period: IPeriod;
  handleTurnTo: (page: number) => void;
  handleChooseView: (view: TCalendarView) => void;
  handleOpenWeek: (weekId: string) => void;
  handleToday: () => void;
}

const useCalendar = (): ICalendar => {
  const today = useToday();
  const [place, setPlace] = useState<ICalendarPlace>({ view: 'month', origin: today, page: 0 });

  const period = getPeriod(place.view, place.origin, place.page);
  // What a change of view keeps in sight.
  const focus = [place.origin, today].find((date) => isInPeriod(date, period)) ?? period.from;

  return {
    place,
    period,
    handleTurnTo: (page) => setPlace((current) => ({ ...current, page })),
    handleChooseView: (view) => setPlace({ view, origin: focus, page: 0 }),
    // A month's first week may begin in the month before, which is not the one to return to.
    handleOpenWeek: (weekId) =>
      setPlace({ view: 'week', origin: weekId < period.from ? period.from : weekId, page: 0 }),
    handleToday: () => setPlace({ view: place.view, origin: today, page: 0 })
  };
};

export default useCalendar;
