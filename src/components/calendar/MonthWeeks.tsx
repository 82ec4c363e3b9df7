import type { ReactElement } from 'react';

import Glyph from '@/components/icons/Glyph';
import Row from '@/components/views/Row';
import TitledGroup from '@/components/views/TitledGroup';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { getPeriodWeekIds, type IPeriod } from '@/utils/calendarUtils';
import { formatWeekRange } from '@/utils/formatUtils';

interface IMonthWeeksProps {
  period: IPeriod;
  onOpenWeek: (weekId: string) => void;
}

/** Those of a month's weeks that have started. */
const MonthWeeks = ({ period, onOpenWeek }: IMonthWeeksProps): ReactElement | null => {
  const today = useToday();
  const weekIds = getPeriodWeekIds(period).filter((weekId) => weekId <= today);
  if (weekIds.length === 0) return null;
  return (
    <TitledGroup title={WORDING.calendar.weeks}>
      {weekIds.map((weekId) => (
        <Row
          key={weekId}
          testID={`calendar-week-${weekId}`}
          label={formatWeekRange(weekId)}
          onPress={() => onOpenWeek(weekId)}
        >
          <Glyph name="next" color="soft" />
        </Row>
      ))}
    </TitledGroup>
  );
};

export default MonthWeeks;
