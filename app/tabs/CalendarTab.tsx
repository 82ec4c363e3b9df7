import type { ReactElement } from 'react';

import DaySheet from '@/components/calendar/DaySheet';
import MonthWeeks from '@/components/calendar/MonthWeeks';
import PeriodBar from '@/components/calendar/PeriodBar';
import ViewChoice from '@/components/calendar/ViewChoice';
import WeekLinks from '@/components/calendar/WeekLinks';
import TitleHeader from '@/components/headers/TitleHeader';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useCalendar from '@/hooks/calendar/useCalendar';
import { WORDING } from '@/lib/constants/wording';

const CalendarTab = (): ReactElement => {
  const { place, period, handleTurnTo, handleChooseView, handleOpenWeek, handleToday } =
    useCalendar();
  return (
    <Screen isTab>
      <TitleHeader title={WORDING.common.tabs.Calendar}>
        <ViewChoice chosen={place.view} onChoose={handleChooseView} />
      </TitleHeader>
      <PeriodBar
        view={place.view}
        period={period}
        onStep={(pages) => handleTurnTo(place.page + pages)}
        onToday={handleToday}
      />
      <ScrollBody>
        <DaySheet place={place} period={period} onTurnTo={handleTurnTo} />
        {place.view === 'week' ? (
          <WeekLinks weekId={period.from} />
        ) : (
          <MonthWeeks period={period} onOpenWeek={handleOpenWeek} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default CalendarTab;
