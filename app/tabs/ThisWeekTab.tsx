import type { ReactElement } from 'react';

import ExportNudge from '@/components/archive/ExportNudge';
import TitleHeader from '@/components/headers/TitleHeader';
import RowGroup from '@/components/views/RowGroup';
import Screen from '@/components/views/Screen';
import ScrollBody from '@/components/views/ScrollBody';
import LastWeek from '@/components/week/LastWeek';
import LineRow from '@/components/week/LineRow';
import StatusRow from '@/components/week/StatusRow';
import UnwrittenDayRow from '@/components/week/UnwrittenDayRow';
import WrittenDayRow from '@/components/week/WrittenDayRow';
import useThisWeek from '@/hooks/week/useThisWeek';
import { WORDING } from '@/lib/constants/wording';
import { useToday } from '@/providers/ClockProvider';
import { getDrawNumber } from '@/utils/drawUtils';
import { formatWeekRange } from '@/utils/formatUtils';

const ThisWeekTab = (): ReactElement => {
  const { weekId, weeks, slots } = useThisWeek();
  // On Sunday last week is only hours old, and on a small phone it would lie below six empty days.
  const isSunday = useToday() === weekId;
  return (
    <Screen isTab>
      <TitleHeader
        title={WORDING.week.title}
        subtitle={`${formatWeekRange(weekId)} · ${WORDING.common.draw(getDrawNumber(weekId))}`}
      />
      {weeks && (
        <ScrollBody>
          <RowGroup>
            <LineRow week={weeks.thisWeek} />
            <StatusRow weeks={weeks} />
          </RowGroup>
          {isSunday && <LastWeek weeks={weeks} />}
          <RowGroup>
            {slots.map((slot) =>
              slot.entry ? (
                <WrittenDayRow
                  key={slot.date}
                  entry={slot.entry}
                  note={slot.hasDraft ? WORDING.week.unsavedEdit : undefined}
                  testID={`slot-${slot.date}`}
                />
              ) : (
                <UnwrittenDayRow key={slot.date} slot={slot} />
              )
            )}
          </RowGroup>
          {!isSunday && <LastWeek weeks={weeks} />}
          <ExportNudge />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ThisWeekTab;
