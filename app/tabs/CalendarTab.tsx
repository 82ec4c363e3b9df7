import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import DaySheet from '@/components/calendar/DaySheet';
import MonthWeeks from '@/components/calendar/MonthWeeks';
import PeriodBar from '@/components/calendar/PeriodBar';
import ViewChoice from '@/components/calendar/ViewChoice';
import WeekLinks from '@/components/calendar/WeekLinks';
import TitleHeader from '@/components/headers/TitleHeader';
import ErrorNote from '@/components/text/ErrorNote';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import useCalendar from '@/hooks/calendar/useCalendar';
import useRouter from '@/hooks/useRouter';
import { WORDING } from '@/lib/constants/wording';
import type { TTabRoutes } from '@/lib/types/TRoutes';

const CalendarTab = ({ route }: BottomTabScreenProps<TTabRoutes, 'Calendar'>): ReactElement => {
  const router = useRouter();
  const calendar = useCalendar(route.params);
  const { place, period, handleStep } = calendar;
  return (
    <Screen isTab>
      <TitleHeader title={WORDING.common.tabs.Calendar}>
        <ViewChoice chosen={place.view} onChoose={calendar.handleChooseView} />
      </TitleHeader>
      <PeriodBar
        view={place.view}
        period={period}
        onStep={handleStep}
        onToday={calendar.handleToday}
        onFind={() => router.navigate('Find', { from: 'calendar' })}
      />
      <ScrollBody>
        <DaySheet place={place} onStep={handleStep} onPressDay={calendar.handlePressDay} />
        {place.view === 'week' ? (
          <WeekLinks weekId={period.from} />
        ) : (
          <MonthWeeks period={period} onOpenWeek={calendar.handleOpenWeek} />
        )}
      </ScrollBody>
      {/* Outside what scrolls, so that it is seen wherever the day lies. */}
      <ErrorNote
        message={calendar.whyLocked}
        className="border-t border-line bg-surface px-4 py-3"
      />
    </Screen>
  );
};

export default CalendarTab;
