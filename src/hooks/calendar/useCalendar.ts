import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { reachedDateAtom } from '@/atoms/reachedDateAtom';
import useDayOpener from '@/hooks/week/useDayOpener';
import type { IDaySlot } from '@/lib/types/diary/IDaySlot';
import { useToday } from '@/providers/ClockProvider';
import { getPeriod, type IPeriod, isInPeriod, type TCalendarView } from '@/utils/calendarUtils';
import { isDate } from '@/utils/dateUtils';
import { formatMonthDay } from '@/utils/formatUtils';

/** Pages are counted from the one that holds `origin`. */
export interface ICalendarPlace {
  view: TCalendarView;
  origin: string;
  page: number;
}

/** A written day brings its own way into the reader. */
export type TPressDay = (slot: IDaySlot, openReader?: () => void) => void;

interface ICalendar {
  place: ICalendarPlace;
  period: IPeriod;
  /** Why the day that was last tapped did not open. */
  whyLocked: string | undefined;
  handlePressDay: TPressDay;
  handleStep: (pages: number) => void;
  handleChooseView: (view: TCalendarView) => void;
  handleOpenWeek: (weekId: string) => void;
  handleToday: () => void;
}

/** Each new `request` turns the calendar to its date, and a reader that it opened to the day reached. */
const useCalendar = (request: { date: string } | undefined): ICalendar => {
  const today = useToday();
  const navigation = useNavigation();
  const store = useStore();
  const openDay = useDayOpener();
  // A ref, so that the calendar is not drawn again while the reader opens.
  const opened = useRef<{ date: string; on: string; isInReader?: boolean } | null>(null);
  const [place, setPlace] = useState<ICalendarPlace>({ view: 'month', origin: today, page: 0 });
  const [heeded, setHeeded] = useState<{ today: string; request?: object }>({ today });
  const [refusal, setRefusal] = useState<{ why: string; place: ICalendarPlace } | null>(null);

  const period = getPeriod(place.view, place.origin, place.page);
  const showDate = (origin: string, view: TCalendarView = place.view): void =>
    setPlace({ view, origin, page: 0 });

  if (heeded.today !== today || heeded.request !== request) {
    setHeeded({ today, request });
    setRefusal(null);
    if (heeded.request !== request && request && isDate(request.date))
      showDate(request.date, 'month');
    // A calendar that was left on another page is being browsed, and stays.
    else if (heeded.today !== today && isInPeriod(heeded.today, period)) showDate(today);
  }

  const followReader = useEffectEvent((): void => {
    if (!opened.current?.isInReader) return;
    const date = store.get(reachedDateAtom) ?? opened.current.date;
    opened.current = { date, on: today };
    if (!isInPeriod(date, period)) showDate(date);
  });

  useEffect(() => navigation.addListener('focus', () => followReader()), [navigation]);

  const handlePressDay: TPressDay = (slot, openReader) => {
    const why = openReader ? null : openDay(slot, formatMonthDay(slot.date));
    setRefusal(why ? { why, place } : null);
    if (!why) opened.current = { date: slot.date, on: today, isInReader: !!openReader };
    store.set(reachedDateAtom, null);
    openReader?.();
  };

  const handleChooseView = (view: TCalendarView): void => {
    const lastOpened = opened.current?.on === today ? [opened.current.date] : [];
    const kept = [...lastOpened, place.origin, today].find((date) => isInPeriod(date, period));
    showDate(kept ?? period.from, view);
  };

  const handleOpenWeek = (weekId: string): void => {
    opened.current = null;
    // A month's first week may begin in the month before, which is not the one to return to.
    showDate(weekId < period.from ? period.from : weekId, 'week');
  };

  const handleToday = (): void => {
    opened.current = null;
    showDate(today);
  };

  return {
    place,
    period,
    whyLocked: refusal?.place === place ? refusal.why : undefined,
    handlePressDay,
    handleStep: (pages) => setPlace((current) => ({ ...current, page: current.page + pages })),
    handleChooseView,
    handleOpenWeek,
    handleToday
  };
};

export default useCalendar;
