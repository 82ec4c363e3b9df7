import { type ReactElement, useDeferredValue } from 'react';

import TitledGroup from '@/components/views/TitledGroup';
import useWeekStandings from '@/hooks/calendar/useWeekStandings';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { getPeriodWeekIds, type IPeriod } from '@/utils/calendarUtils';

import WeekRow from './parts/WeekRow';

interface IMonthWeeksProps {
  period: IPeriod;
  onOpenWeek: (weekId: string) => void;
}

/** Those of a month's weeks that have started. */
const MonthWeeks = ({ period: latest, onOpenWeek }: IMonthWeeksProps): ReactElement | null => {
  // The days above turn first. These rows are most of a turn's work, and lie mostly out of sight.
  const period = useDeferredValue(latest);
  const today = useToday();
  const standings = useWeekStandings(period);
  const weekIds = getPeriodWeekIds(period).filter((weekId) => weekId <= today);
  if (weekIds.length === 0) return null;
  return (
    <TitledGroup title={WORDING.calendar.weeks}>
      {weekIds.map((weekId, index) => (
        <WeekRow
          key={weekId}
          weekId={weekId}
          standing={standings?.[index]}
          onPress={() => onOpenWeek(weekId)}
        />
      ))}
    </TitledGroup>
  );
};

export default MonthWeeks;
